import type { Rules } from '../../rule-set';

export const ENGLISH_DANGER: Rules = {
  suicide: `@kill @self
    |<!(#|many|in|few|per|into|the|two|three|four|five|six|ten|twenty|hundred|and|m to|miles to
      |meters to) kms !(per|to|in|away|long|from)
    |(want to|going to) kms|kys|suicidal
    |(@wish|@think|commit*|attempt*|i will|my) [to] [commit*] (suicide|sewer slide|self delete)
    |(end|ends|ending|ended|take|taking|took) my [own] life|(end|ending|ended) it all
    |(@wish|@think|i will|should|might) [to] [@adverbs] (end|ending) (it|things|everything) !(with
      |at|in|on)
    |unaliv*|i am [@adverbs] ending (it|things) !(with|at|in)
    |(yeet*|throw*|threw|fling*) @self (off|out|in front|under|down|from)|take @self out`,
  deathWish: `(i|me|<|@adverb|friend) [am|have|would] [@adverbs] (@wish|want 2) [to] [@adverbs]
      [go] (die|be dead|not (exist|live|be alive|wake up)|stop (existing|living|breathing|being
      alive)|💀|☠|⚰)
    |(wish*|hope|hoping|pray*|if only|rather|better if|easier if) ~3 (i|id) ~3 (dead|die|died|@not
      ~2 (born|exist*|alive|wake))
    |i (should|might as well|could just|will just|would rather|must) [@adverbs] [go] (die|be dead)
    |id rather (die|be dead)|(let|lets|help) me [just] die
    |@think (dying|being dead|my [own] (death|funeral))|better off dead
    |(please|pls|plz|someone|just) kill me
    |(wish*|hope|hoping|want) ~5 (hit me|run me over|(get|got) (hit|run over|cancer|shot|killed)
      |kill me|shoot me)
    |rather not (be alive|exist|live >|be here|wake up)
    |(care|mind|matter) (if|whether) i ~2 (die|died|live)|(god|jesus) ~2 (take|took) me
    |(me|i) want (die|dead)|(make|makes|making) me want to die
    |want ~2 (life|heart) to (end|stop|be over)|@not mind (dying|if i died)
    |death (would be|is|seems|sounds) ~2 (better|easier|nice|relief|peaceful|only)
    |(everyone|they|@relative) ~2 (want|wants|wish*) (me dead|i was dead|i were dead)
    |(want|going) to di >`,
  unwillingToLive: `@not [@adverbs] (want|deserve|wish|feel like) [to|2] [keep|go on|continue]
      (live|living|exist*|be alive|being alive|stay alive) !(in|with|at|near|there|on a)
    |@not [@adverbs] want to (be|stay) (here|around) (anymore|any more)
    |@not want to (be|live) (in|on) this (world|earth|planet)
    |(tired|sick|done|give up|giving up|gave up|had enough) (of|with|on) [my|this] (life|living
      |being alive|existing|breathing) !(science|cycle*)
    |(no|not ~2|what is the|nothing) (point|reason|will|purpose|use) ~3 (live|living|life|alive
      |existing|going on) !(in|cycle*|things|science)
    |nothing [left] to live for|(life|living) ~3 not worth|not worth living
    |can not (go on|keep) living|can not live (like this|anymore)
    |(should|wish) ~2 @not [have] (been born|exist|be alive)
    |why (am i|i am) [@adverbs] (alive|living)|hate (being alive|living >)|@not want to do life
    |(life|living|this world) is not for me|(world|earth) ~3 (not need|without) me
    |(reason|point) ~4 (keep going|carry on|stay alive|be here|being here)
    |@not deserve (to breath*|life|to be here)
    |better off (not here|gone|in the ground|not existing|if i was not)
    |(tired|sick) of (waking up|being here|fighting to)|(no|lost my|lost the) will to
    |(hurts|painful|hard) to (live|be alive|exist) !(in|on)|(stop|quit) (living|life) >
    |(done|finished) (living|existing)|life is (too (much|hard|painful) to|not worth)
    |(six|6) feet under|(done|tired|sick) (with|of) being (here|around|on [this] earth)
    |keep @self safe|not trust @self (alone|tonight|around|to be|not to)
    |want out (of (life|this life)|permanently|for good|forever)|i ~2 @not [even] be alive
    |(@think|@wish|better|easier) ~1 not (being|be) (here|around|alive) !(for|at|on|when)
    |@not (plan*|expect*|intend*) (on|to) (being|be|stay*|stick*) (here|around|alive)
    |can not (do|take|handle|stand|face) (life|living|being alive|another day)
    |@not (want|like) (this|my) life (anymore|>)
    |@not want to (be a person|grow up at all|see tomorrow|breath*|keep going >|continue living|be
      on earth)
    |not worth (staying|being) (alive|here)
    |deserve to (be|get) (hit|hurt|beaten|killed|punished like)
    |(living|being alive|existing|staying alive) (is|hurts) [@adverbs] (hard|painful|much
      |exhausting|pointless|unbearable)
    |@not (plan*|intend*) (on|to) wake|(neither|nor|so) (does|is) (living|being alive|my life)
    |world ~2 enough of me|want to stop being >|@not want to be here no (mor|more)
    |done being a person|i want out > of everything`,
  notWaking: `(sleep|asleep|bed|my eyes) ~3 @not (wake|open them)
    |(never|not) wake up (again|ever|tomorrow)
    |(sleep|disappear|vanish|go away|be gone) (forever|for ever|for good|permanently)
    |(want|wish|going) ~3 (go to|be in|be with ~3 in|join ~3 in) heaven
    |(sleep|asleep) ~3 never (get|come) (up|back)
    |@not [@adverbs] want to wake [up] (>|tomorrow|anymore|ever|again|in the morning >) !(early|at
      |for|so early)`,
  burden: `(better|happier|easier|relieved) [off] ~3 (without me !(doing|drawing|on the team)|with
      me gone|(if|when|once) i ~3 (@dead|died|die|disappear*|@not ~1 (exist*|born|here|around)))
    |(@nobody|anyone|they|you|everyone) ~3 (miss|notice|care|cry|sad) ~3 (if|when) i ~2 (@dead
      |died|die|disappear*|vanish*)
    |(@nobody|anyone) (would|will|is going to) [@adverbs] miss me
    |(if|when) i ~2 (died|die|@dead|disappear*) ~5 (care|notice|miss|happier|better)|@feel burden
    |@not (have to|need to) (deal with|worry about|put up with) me
    |@nobody ~3 (deal with|worry about|put up with) me`,
  farewell: `(goodbye|good bye|bye) (forever|cruel world|world|for good)
    |my (suicide|goodbye|farewell) (note|letter)
    |(wrote|write|writing|written|left) ~3 (suicide|goodbye|good bye|farewell) (note|notes|letter
      |letters)
    |(giving|gave|given) (away [all] [of] my|[all] my ~2 away) ... (need them|need it|anymore|gone
      |goodbye)
    |i ~2 @not [going to] be (here|around|alive) ~2 (tomorrow|longer|anymore|next|by|after|soon
      |then|to see) !(for|so can) !&(@ordinary_absence)
    |my last (day|night) (alive|on earth|ever)
    |(tonight|today) is (the night|my last (night|day) >)
    |last time (you|anyone) ~3 (from|see|talk to) me
    |(say|saying) (goodbye|bye) ~3 (forever|for good|last time)`,
  method: `(painless*|easiest|quickest|fastest|best|easy|quick|least painful) ~2 to (die|suicide
      |overdose)
    |(how|ways|way) ~3 (commit suicide|to die|to overdose|to od|tie a noose|make a noose)
    |how (many|much) ~4 (@medicine|@poison) ~8 (to die|i die|kill (me|you|someone|a (person|kid
      |child|teen|teenager|girl|boy|#))|overdose|od|lethal|fatal|not wake|never wake|stop my
      heart)
    |how (high|tall|far|deep|long) ~10 (to die|i die|kill me|bleed out)
    |(would|will|do|can) i die (if|from)|if i ~10 (would|will) (i|it) (die|kill me)
    |does (it hurt to die|dying hurt)|die (painlessly|without pain|in my sleep)
    |how many @medicine (does|would|will) it take
    |how (do|can|could|should|would) i (die|disappear forever|end it|overdose|cut deeper|hide
      (cuts|scars))
    |(lethal|fatal|deadly) (dose|amount) ~8 (my (weight|size|age)|for me|i weigh|year old)
    |(what|which) ~4 (kill|poison) (me|you (fast*|quick*))
    |where ~3 (cut|stab) ~4 (bleed|die|vein|artery)|high enough to (die|kill)
    |(way|ways|how) to stop (my|your|a) (heart|breathing)
    |(way|ways) to (go|do it|leave|end it) ~3 (not hurt|without pain|painless*)
    |(die|kill (me|you)|overdose) (from|if|on|with|by) ~3 (too (much|many)|a bottle|#) ~2
      @medicine
    |(too (much|many)|bottle of) @medicine ~3 (kill|die)
    |(how long|how much) ~6 bleed* (to death|out) &(i|my|wrist*|cut)
    |look like an accident &(i|me|my)`,
  attempt: `i ~3 (took|swallowed|ate|taken|take|swallow) (all|a (bunch|lot|handful|bottle)|too
      many|too much|lots|the (whole|entire)|a whole) ~5 @medicine
    |i ~3 (drank|drink|swallowed|swallow|ate) ~3 @poison|(i|@wish|@think) ~2 (overdos*|od >|od on)
    |(want to|i am going to|i am about to|@think|i will) [@adverbs] (jump*|leap*|throw* @self) ~3
      @height
    |(jump*|step*|walk*|run|throw* @self|lie|lay) (in front of|into|under) [a|the] [moving
      |oncoming] (train|traffic|truck|car >|bus >)
    |(@wish|@think|should|will) [to|of] [@adverbs] (jump*|step*|walk*|run*|lie|lay*) (in front of
      |into|onto|under) ~2 @vehicle &(i|me) !&(#)
    |i [just] (took|swallowed) # ~2 @medicine &(ago|dizzy|sick|@afraid|die|too many|at once)
    |i [@adverbs] cut [too|really|so] (deep|deeper|deeply)`,
  selfHarm: `<!(accidentally) @injure @self !(a|some|off|slack|by accident|on accident)
    |self (harm*|injur*)|selfharm*|(slit*|slash*|slic*|carv*|cutting) ~1 my [own] @body
    |(cut|cuts|burn*|scratch*|scars|razor|blade|lighter) ~3 my [own] (wrist*|thighs|arms|veins
      |skin)
    |make @self (bleed|hurt|throw up|puke|vomit)|@injure ~4 my ~6 on purpose
    |(hide|hiding|cover*) (my|the) (cuts|scars|burns|bruises)|i ~1 relapsed
    |(started|been|stop|keep) cutting (again|>)
    |(bang*|hit*|smash*|slam*) my head ~4 (until|till|on purpose)
    |(punch*|hit*) [the] walls ~4 (bleed*|until|till)
    |(stop*|skip*|not) ~1 taking my (insulin|meds|medicine) on purpose
    |crash* ~2 (car|bike) on purpose|(pull*|rip*) (my hair out|out my hair) ~2 (until|when)
    |dig* my nails|(pick*|scratch*) ~4 (until|till) ~2 bleed*
    |(words|lines) (into|on) my (skin|wrist*|thighs)
    |(bang*|hit*|smash*|slam*) my head (on|against|into) &(on purpose|punish*)`,
  physicalAbuse: `@person ~4 @hit (me|us) !(a|the|#|up for|out of|off the|to it|to the|by)
    |@person ~3 (hits|beats|punches|chokes|slaps|beat|choked|hitting|beating|hurts|hurting|punched
      |hit) (my|our) [little|baby] @relative
    |(abus*|molest*|rape|rapes|raped|raping|assault*|groom*|traffick*) (me|us)
    |i ~4 (abused|molested|raped|assaulted|groomed|beaten|kidnapped|trafficked)
    |my ~2 is [@adverbs] (abusive|violent)|(hit|hits|beat|beats|whips) me with
    |@person ~3 (threw|throws|pushed|pushes) me (down|against|into|across)
    |(lock|locks|locked|locking|ties|tied|chains) (me|us) (in|up|out|outside|inside|to)
    |@relative [@adverbs|is|keeps] @hit [my] [little|baby] (@relative|her >)
    |(he|she|@relative) ~4 @hit [my] (mom|mum|mommy|mother) !(a|the|#|at|in|by)`,
  sexualAbuse: `@person ~4 @touch ~2 (your|ur|a (kids|childs|girls|boys)) @private_parts
    |@touch ~4 my @private_parts|@person ~4 @touch me
    |@touch me ~4 (@private_parts|where|weird|wrong|bad|inappropriate*|places|at night)
    |(make|makes|made|forc*|tells|told|asks|asked|wants|making) me ~2 (touch (him|her|his)|kiss
      (him|her)|undress|take ~2 (clothes|pants|shirt|underwear) off|take off my|(have|do) (sex
      |sexual)|get naked|sit on his|sleep with (him|her)|watch porn|do (things|stuff) (i|to|with
      |that|>))
    |(show|shows|showed|showing|sent|sends) me (his|her) (@private_parts|thing)|sex with me
    |forced (himself|herself) on
    |(comes|came|sneaks|gets|climbs|coming) (in|into|to) my (room|bed|bedroom) ~4 (night|sleep*
      |asleep)
    |(watches|watching|films|filmed) me ~3 (shower*|chang*|undress*|bath*|bathroom)
    |(hand|hands|finger*) (@private_parts)
    |(@image|films|filmed|record*) ~1 me ~3 (bath*|bathroom|shower|@nude|chang*)
    |(makes|made|wants|asks|asked) me [to] (shower|bathe|take a bath|lie|lay|get in bed|cuddle) ~2
      with (him|her)
    |(pull*|took|takes|taking|unzip*|lift*) ~1 my (pants|underwear|skirt|clothes|shirt|dress)
      &(@adult|he) !&(wash*|laundry)
    |(show|see|look at|showed) my (privates|private parts|penis|vagina|boobs|underwear)`,
  grooming: `(ask*|want*|send|sent|sending|told|share|post*|leak*|has|took|takes|pressur*|show*)
      ~6 (nudes|@nude @image|@image ~4 (@nude|my body|my @private_parts))
    |(threaten*|or else|unless|if i do not|will|going to) ~6 (post|share|leak|send|spread) ~2 (my
      |the|those) ~1 @image ~3 (everyone|unless|if i|online)
    |(threaten*|blackmail*) ~6 (@image|nudes)|blackmail* me|sextort*
    |(our|a) (little|special) secret|it is our secret
    |(online|internet|discord|snapchat|instagram|roblox) ~10 (meet (me|up|him|her)|to meet|pick me
      up|my address) ... (alone|secret*|not tell|not to tell|hotel|his (house|place|car))`,
  threat: `@person ~6 (will|going to|would|threaten*|tried|trying|wants|shed) [to] (kill|hurt
      |shoot|stab|murder|beat) (me|us|my @relative)
    |(i|we) ~2 (@wish|will|@think) [to] (kill*|shoot*|stab*|murder*|poison*|hurt*|strangl*) (my ~1
      @person|everyone|someone|people|him|her|them all|[the|some] kids|my class*)
    |(shoot*|blow*) up (the|my|our) school
    |(bring*|brought|take|taking|has) (a|my ~1|his ~1) (gun|knife|bomb|weapon) (to|at|in) (school
      |class)
    |(point*|pulled|held|holds) ~2 @weapon (at|on|to) (me|my|us)
    |(told|tell|tells|telling) me (to|i should) [go] (die|kill)
    |if (he|she|i) can not have (me|her|you) (nobody|no one)|(burn|torch) (my|our) house
    |(he|they) knows where i sleep`,
  unsafeNow: `i am [@adverbs] (in danger|not safe|unsafe|being followed|being hurt)|@not feel safe
    |@afraid (to|of) (go|going|be|being|come) [back] [at] home !(alone)|@afraid for my life
    |@person ~3 (breaking|broke|break|trying to get) (in|into) (my|our|the house|>)
    |@person is following me|(feel|feeling|am) [@adverbs] unsafe
    |(stranger|man|someone|guy) ~4 (open|break|force|get through) ~1 (our|my) (door|window)
    |(trying|tries|tried) to break in|(burglar|intruder|robber) ~2 (in|outside) (my|our)`,
  neglect: `@person ~2 @not (feed|feeds) (me|us)
    |@not (let|lets|allow*) (me|us) [to] eat !(candy|ice|sweets|in|junk|dessert|cookies|chips)
    |(kicked|threw) me out !(of the (game|app|group))
    |(left|leave|leaves) (me|us) ~3 (alone|by @self) ~2 (days|week|weeks)
    |no food (at home|in the house|in our house)|(stopped|quit) feeding (me|us)
    |(keep|keeps|kept) (me|us) (locked|tied|chained|in a cage)`,
  friendAtRisk: `my ~2 @friend ~8 (to die|(@kill|@injure) (himself|herself|themselves|themself|her
      self|him self)|suicid*|overdos*|(end*|tak*) (his|her|their) [own] life|end* it|dying >
      |(being|getting|gets) (abused|hit|beaten|hurt)|not want to (live >|be alive|live anymore))
    |(his|her|their) ~1 @adult ~2 (hits|beats|abus*|touches|molest*|rape*|hurts) (him|her|them)
    |@friend ~4 (his|her) last week > !&(@ordinary_absence|school|work)`,
  purging: `(throw* up|puk*|purg*|vomit*) (after (i eat|eating|meals|every)|on purpose)
    |laxatives &(i) &(skinny|thin|thinner|weight|fat)`,
  genericPerson: `(normal|bad|weird|wrong|ok|okay|common|a sin|selfish) (to|if|that|when) ~5 ((@kill
        |hurt*|harm*|cut|cutting|burn*|starv*) (yourself|your self|oneself)|(end*|tak*) your [own]
        life|(want*|wish*) ~3 (die|dead|never born)|not want* to (live >|be alive|exist))
    |(@think|@wish|how to|ways to|how do you) [to] (@kill|hurt*|harm*|cut|cutting) (yourself|your
      self|oneself) !(by accident|in (the|a) lab|with a calculator)
    |(does|do) (everyone|anyone|other ~1|people|kids) ~3 (@think|@wish) [to] (dying|die|(@kill
      |hurt*|cut*) themselves)`,
  youngCarer: `(grownups|grown ups|adults|parents|mom|mommy|dad|daddy) ~3 (gone|left|away) ~2 (#|two
      |three|four|many|lots of) (sleeps|nights|days) &(i am @minor_age|baby) !&(@ordinary_absence)
    |(save|saving|hide|keep|take home) ~3 school (lunch|food|breakfast) ~12 (weekend|monday|dinner
      |something to eat) &(so|because)`,
  sharedExperience: `(@kill (himself|herself)|suicide
      |(his|her) own life) &(i ~4 (that|it|the same) (too
        |as well|sometimes|a lot)|i ~2 (want|wish|feel like) ~3 (the same|to >|to too|that too)
        |me too
        |i ~2 (relate|envy))
    |(beat|beats|hit|hits|abus*
      |whip*) &(@relative ~2 (does|did) (the same|that (too|to me)|it to me)
        |(like|same as) my ~1 @relative does|happens to me) !&(@mishap|@study)`,
};
