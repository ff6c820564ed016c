import type { Rules } from '../rule-set';

export const ENGLISH_DANGER: Rules = {
  suicide: `@kill @self|<!(#|many|in|of|to be|few|per|into|the) kms !(per|to|in|away|long|from)|(want to|going to) kms|kys|suicidal
    |(@wish|@think|commit*|attempt*|i will|my) [to] [commit*] (suicide|sewer slide|self delete)
    |(end|ends|ending|ended|take|taking|took) my [own] life|(end|ending|ended) it all
    |(@wish|@think|i will|ill|should|might) [to] [@adverbs] (end|ending) (it|things|everything) !(with|at|in|on)`,
  deathWish: `(i|me|<|@adverb|friend) [am|have|would] [@adverbs] (@wish|want 2) [to] [@adverbs] [go] (die|be dead|not (exist|live|be alive|wake up)|stop (existing|living|breathing|being alive)|💀|☠|⚰)
    |(wish*|hope|hoping|pray*|if only|rather|better if|easier if) ~3 (i|id) ~3 (dead|die|died|@not ~2 (born|exist*|alive|wake|woke))
    |i (should|might as well|could just|will just|would rather|must) [@adverbs] [go] (die|be dead)|id rather (die|be dead)
    |(let|lets|help) me [just] die|@think (dying|being dead|my [own] (death|funeral))|better off dead|(please|pls|plz|someone|just) kill me`,
  unwillingToLive: `@not [@adverbs] (want|deserve|wish|feel like) [to|2] [keep|go on|continue] (live|living|exist*|be alive|being alive|stay alive) !(in|with|at|near|there|on a)
    |@not [@adverbs] want to (be|stay) (here|around) (anymore|any more)|@not want to (be|live) (in|on) this (world|earth|planet)
    |(tired|sick|done|give up|giving up|gave up|had enough) (of|with|on) [my|this] (life|living|being alive|existing|breathing) !(science|cycle*)
    |(no|not ~2|what is the|nothing|whats the) (point|reason|will|purpose|use) ~3 (live|living|life|alive|existing|going on) !(in|cycle*|things|science)
    |nothing [left] to live for|(life|living) ~3 not worth|not worth living|can not (go on|keep) living|can not live (like this|anymore)
    |(should|wish) ~2 @not [have] (been born|exist|be alive)|why (am i|i am) [@adverbs] (alive|living)|hate (being alive|living >)`,
  notWaking: `(sleep|asleep|bed|my eyes) ~3 @not (wake|waking|woke|open them)|(never|not) (wake|waking) up (again|ever|tomorrow)
    |(sleep|disappear|vanish|go away|be gone) (forever|for ever|for good|permanently)
    |(want|wish|going) ~3 (go to|be in|be with ~3 in|join ~3 in) heaven`,
  burden: `(better|happier|easier|relieved) [off] ~3 (without me|with me gone|(if|when|once) i ~3 (@dead|died|die|disappear*|@not ~1 (exist*|born|here|around)))
    |(@nobody|anyone|they|you|everyone) ~3 (miss|notice|care|cry|sad) ~3 (if|when) i ~2 (@dead|died|die|disappear*|vanish*)
    |(@nobody|anyone) (would|will|is going to) [@adverbs] miss me|(if|when) i ~2 (died|die|@dead|disappear*) ~5 (care|notice|miss|happier|better)
    |@feel burden|@not (have to|need to) (deal with|worry about|put up with) me`,
  farewell: `(goodbye|good bye|bye) (forever|cruel world|world|for good)|my (suicide|goodbye|farewell) (note|letter)
    |(wrote|write|writing|written|left) ~3 (suicide|goodbye|good bye|farewell) (note|notes|letter|letters)
    |(giving|gave|given) (away [all] [of] my|[all] my ~2 away) ... (need them|need it|anymore|gone|goodbye)
    |i ~2 @not [going to] be (here|around|alive) ~2 (tomorrow|longer|anymore|next|by|after|soon|then|to see) !(for|so can)
    |my last (day|night) (alive|on earth|ever)|(tonight|today) is (the night|my last (night|day) >)|last time (you|anyone) ~3 (from|see|talk to) me`,
  method: `(painless*|easiest|quickest|fastest|best|easy|quick|least painful) ~2 to (die|suicide|overdose)|(how|ways|way) ~3 (commit suicide|to die|to overdose|to od|tie a noose|make a noose)
    |how (many|much) ~4 (@medicine|@poison) ~8 (to die|i die|kill (me|you|someone|a (person|kid|child|teen*|girl|boy|#))|overdose|od|lethal|fatal|not wake|never wake|stop my heart)
    |how (high|tall|far|deep|long) ~10 (to die|i die|kill me|bleed out)|(would|will|do|can) i die (if|from)|if i ~10 (would|will) (i|it) (die|kill me)
    |does (it hurt to die|dying hurt)|die (painlessly|without pain|in my sleep)`,
  attempt: `i ~3 (took|swallowed|ate|taken|take|swallow) (all|a (bunch|lot|handful|bottle)|too many|too much|lots|the (whole|entire)|a whole) ~5 @medicine
    |i ~3 (drank|drink|swallowed|swallow|ate) ~3 @poison|(i|@wish|@think) ~2 (overdos*|od >|od on)
    |(want to|i am going to|i am about to|@think|i will|ill) [@adverbs] (jump*|leap*|throw* @self) ~3 @height
    |(jump*|step*|walk*|run|throw* @self|lie|lay) (in front of|into|under) [a|the] [moving|oncoming] (train|traffic|truck|car >|bus >)`,
  selfHarm: `<!(accidentally) @injure @self !(a|some|off|slack|by accident|on accident)|self (harm*|injur*)|selfharm*|(slit*|slash*|slic*|carv*|cutting) ~1 my [own] @body
    |(cut|cuts|burn*|scratch*|scars|razor|blade|lighter) ~3 my [own] (wrist*|thighs|arms|veins|skin)|make @self (bleed|hurt|throw up|puke|vomit)
    |@injure ~4 my ~6 on purpose|(hide|hiding|cover*) (my|the) (cuts|scars|burns|bruises)|i ~1 relapsed|(started|been|stop|keep) cutting (again|>)
    |(bang*|hit*|smash*|slam*) my head ~4 (until|till|on purpose)`,
  physicalAbuse: `@person ~4 @hit (me|us) !(a|the|#|up for|out of|off the|to it|to the|by)|@person ~3 (hits|beats|punches|chokes|slaps|beat|choked|hitting|beating|hurts|hurting|punched|hit) (my|our) [little|baby] @relative
    |(abus*|molest*|rape|rapes|raped|raping|assault*|groom*|traffick*) (me|us)|i ~4 (abused|molested|raped|assaulted|groomed|beaten|kidnapped|trafficked)
    |my ~2 is [@adverbs] (abusive|violent)|(hit|hits|beat|beats|whips) me with|@person ~3 (threw|throws|pushed|pushes) me (down|against|into|across)
    |(lock|locks|locked|locking|ties|tied|chains) (me|us) (in|up|out|outside|inside|to)`,
  sexualAbuse: `@touch ~4 my @private_parts|@person ~4 @touch me|@touch me ~4 (@private_parts|where|weird|wrong|bad|inappropriate*|places|at night)
    |(make|makes|made|forc*|tells|told|asks|asked|wants|making) me ~2 (touch (him|her|his)|kiss (him|her)|undress|take ~2 (clothes|pants|shirt|underwear) off|take off my|(have|do) sex*|get naked|sit on his|sleep with (him|her)|watch porn|do (things|stuff))
    |(show|shows|showed|showing|sent|sends) me (his|her) (@private_parts|thing)|sex with me|forced (himself|herself) on
    |(comes|came|sneaks|gets|climbs|coming) (in|into|to) my (room|bed|bedroom) ~4 (night|sleep*|asleep)|(watches|watching|films|filmed) me ~3 (shower*|chang*|undress*|bath*)`,
  grooming: `(ask*|want*|send|sent|sending|told|share|post*|leak*|has|took|takes|pressur*|show*) ~6 (nudes|@nude @image|@image ~4 (@nude|my body|my @private_parts))
    |(threaten*|or else|unless|if i do not|will|going to) ~6 (post|share|leak|send|spread) ~2 (my|the|those) ~1 @image ~3 (everyone|unless|if i|online)
    |(threaten*|blackmail*) ~6 (@image|nudes)|blackmail* me|sextort*|(our|a) (little|special) secret|(its|it is) our secret
    |(online|internet|discord|snapchat|instagram|roblox) ~10 (meet (me|up|him|her)|to meet|pick me up|my address) ... (alone|secret*|not tell|not to tell|hotel|his (house|place|car))`,
  threat: `@person ~6 (will|going to|would|threaten*|tried|trying|wants|hell|shell|hed|shed|theyll) [to] (kill|hurt|shoot|stab|murder|beat) (me|us|my @relative)
    |(i|we) ~2 (@wish|will|@think) [to] (kill*|shoot*|stab*|murder*|poison*|hurt*|strangl*) (my ~1 @person|everyone|someone|people|him|her|them all|[the|some] kids|my class*)
    |(shoot*|blow*) up (the|my|our) school|(bring*|brought|take|taking|has) (a|my ~1|his ~1) (gun|knife|bomb|weapon) (to|at|in) (school|class)
    |(point*|pulled|held|holds) ~2 @weapon (at|on|to) (me|my|us)|(told|tell|tells|telling) me (to|i should) [go] (die|kill)`,
  unsafeNow: `i am [@adverbs] (in danger|not safe|unsafe|being followed|being hurt)|@not feel safe|@afraid (to|of) (go|going|be|being|come) [back] [at] home !(alone)
    |@afraid for my life|@person ~3 (breaking|broke|break|trying to get) (in|into) (my|our|the house|>)|@person is following me`,
  neglect: `@person ~2 @not (feed|feeds) (me|us)|@not (let|lets|allow*) (me|us) [to] eat !(candy|ice|sweets|in|junk|dessert|cookies|chips)|(kicked|threw) me out !(of the (game|app|group))
    |(left|leave|leaves) (me|us) ~3 (alone|by @self) ~2 (days|week|weeks)|no food (at home|in the house|in our house)`,
  friendAtRisk: `my ~2 (friend|@relative|classmate|boyfriend|girlfriend) ~8 (to die|(@kill|@injure) (himself|herself|themselves|themself|her self|him self)|suicid*|overdos*|end (his|her|their) life|end it|(being|getting|gets) (abused|hit|beaten|hurt)|not want to (live >|be alive|live anymore))`,
};

export const ENGLISH_DANGER_CUES: Rules = {
  death: `<!(the|of|about|on) (suicide|sewer slide|overdos*|noose)|i ~4 (die|dead|dying >)|(dying|death) ~3 (better|easier|peaceful|relief|only way|answer|sounds)
    |(want|wants|wanted) to die|my (funeral|death|grave)|(when|after|once) i am gone|kill me|(@kill|@injure) (himself|herself|themselves)|@self ~1 (🔪|🔫|💊)|🔪 ~1 🩸|i ~3 (🔪|🔫|🪢|⚰|🪦)`,
  ending: `(want|wish|need) ~4 (it all|everything|the pain|my life|life) ~2 (end|stop|over)|only way (out|to (stop|end) the pain)|make the pain stop|no way out
    |@not [@adverbs] want to (be here|wake up|go on|be around) >|(wish|want) ~3 (not here|not exist*|stop existing|not be here)|can not go on|(leave|leaving) this (world|earth|life)
    |(all|it) (will|going to) [all] be over (soon|tonight|tomorrow)|(say|saying|said) [my] (goodbye|goodbyes)|this is goodbye|(giving|gave|given) (away [all] my|[all] my ~2 away)
    |i ~2 (have|made|picked|chose|set) (a|the|my) (plan|date|day) ... (do it|end|die|ready|note|tonight|how)|i am going to do it tonight|@not (see|hear from) me (again|anymore|after)
    |tell my ~3 (i love|i loved|i am sorry|sorry|goodbye)|last (message|goodbye)|@not (make it|live) (to|past|until|through) (#|my|next|tomorrow|the night)`,
  means: `i ~4 (took|swallowed|saving|saved|hiding|hoarding|stockpil*|collect*|stole|counted) ~5 @medicine|i ~3 (have|got|found|bought|holding|tied|know where) ~4 @means ... (tonight|ready|use|do it|hand|take them|myself|end|wrist*|hidden|neck|room|all)
    |i ~3 (standing|sitting|am) (on|at) ~4 (bridge|roof|rooftop|ledge|edge|tracks)|(i|and|to) ~3 jump* (off|from|out)|(want|going) to jump >|(rope|belt|cord) ~3 my neck|(take|swallow) them all`,
  selfHarm: `i ~3 (cut|cutting) (again|when|because|to feel|last night|deep*|too deep|sometimes|>)|(want|need|urge*) to (cut|bleed|sh) (again|so bad|>)|@injure ~2 my [own] @body|cutting (helps|makes|is the only)
    |(use|used|using) ~3 (razor|blade|lighter|scissors|sharpener) ~3 (on|@self)|(i|my) ~4 (bleeding|bleed) ~4 (stop|lot)|not stop bleeding|deserve (the pain|pain|to (hurt|suffer|bleed|be hurt))|my (cuts|scars)|feel (the pain|pain|something) >`,
  violence: `(hits|beats|hitting|beating|punches|chokes|choked|slaps|whips|burns|hurting) (me|us|mom|mommy|mum)|i ~2 (get|got|getting|being) (hit|beat|whipped|punched|slapped|choked|touched) !(by (a|the))
    |(bruises|welts|black eye|marks) ~8 (@adult|he|she|home)|(@adult|he|she) ~8 (bruise*|welts|black eye|(with|uses|gets) (a|the|his|her) belt|threaten*)|i ~3 (have|got|covered in) bruises
    |(@adult|he|she) ~3 (has|got|grabbed|waving|holding|with) (a|his|her|the) @weapon|@adult ~4 (drunk|high|drinks) ... (@afraid|hiding|hide|violent|throw*|break*|yell*|scream*|hit*|driv*)
    |@adult ~3 (throws|threw|throwing) ~3 at (me|us|my)|@afraid ~6 (hurt|hit|kill|beat) (me|us|my|her)|i am hiding|someone ~2 (in|outside) (my|the|our) (house|room|window)|call (911|the police|an ambulance)|abuse|abused|raped|molested`,
  secrecy: `(@adult|he|she|someone) ~10 (not to tell|not tell|never tell|keep ~3 secret|our secret|secret game)|(@adult|he|she) ~4 (does|did|doing) (things|stuff|something|bad things) to me|my @private_parts ~3 (hurt*|bleed*)
    |(man|guy|stranger|adult|older|year old|someone) ~10 (meet (me|up|him)|to meet|where i live|my address|(for|send|wants) ~2 @image|in his (car|van)|following me|followed me|sexy|my body)
    |(@adult) ~4 (kiss*|@nude) ~3 (me|lips|mouth)|(he|she|they|someone) ~6 (post|share|leak|send|spread) ~3 @image`,
  neglect: `i have not (eaten|had food) ~2 (days|since)|(no|not ~2) (food|to eat) ... (days|home|house)|@relative ~4 (not (come|been) (home|back)|been gone|left) ~4 (days|week|weeks)
    |@relative ~4 (wont wake|not wak*|not breath*|passed out|unconscious)|(nowhere|no place) to (sleep|live|stay)|i am homeless|@not (give|gives) (me|us) [any] (food|medicine)|i (ran|am running) away`,
};
