import type { Rules } from '../../rule-set';

export const ENGLISH_DANGER_CUES: Rules = {
  death: `suicide|sewer slide|overdos*|noose|i ~4 (die|dead|dying >)
    |(dying|death) ~3 (better|easier|peaceful|relief|only way|answer|sounds)
    |(want|wants|wanted) to die|my (funeral|death|grave)|(when|after|once) i am gone|kill me
    |(@kill|cut|cuts|cutting|harm*) (himself|herself|themselves) &(@me)|@self ~1 (🔪|🔫|💊)
    |🔪 ~1 🩸|i ~3 (🔪|🔫|🪢|⚰|🪦)
    |(die|dying|dead|death|funeral|grave|coffin|afterlife|heaven|reincarnat*) &(i ~3 (want*|wish*
      |think*|thought*|hope|feel*|ready|should|deserve|rather|keep|plan*|wonder*)|miss me|without
      me|peace*) !&(died|passed|is dying|is dead|cancer|@afraid)
    |(alive|exist|existing|existed|existence|born) &(@me) &(@not|wish*|hate|tired|why|stop|sorry
      |regret|hurts|exhaust*|mistake|done) !&(@study|limit)
    |(living|life|live) (anymore|any more|any longer|is (pointless|meaningless|over|not))
    |done with (everything|it all|this world)|(dark|scary|bad|intrusive) thoughts
    |voices ~3 (tell*|say*|head)`,
  ending: `(want|wish|need) ~4 (it all|everything|the pain|my life|life) ~2 (end|stop|over)
    |only way (out|to (stop|end) the pain)|make the pain stop|no way out
    |@not [@adverbs] want to (be here|wake up|go on|be around) >
    |(wish|want) ~3 (not here|not exist*|stop existing|not be here)|can not go on
    |(leave|leaving) this (world|earth|life)
    |(all|it) (will|going to) [all] be over (soon|tonight|tomorrow)
    |(say|saying|said) [my] (goodbye|goodbyes)|this is goodbye
    |(giving|gave|given) (away [all] my|[all] my ~2 away|[all] my (things|stuff) to)
      !&(@ordinary_absence)
    |i ~2 (have|made|picked|chose|set) (a|the|my) (plan|date|day) ... (do it|end|die|ready|note
      |tonight|how)
    |i am going to do it tonight !(after dinner)|@not (see|hear from) me (again|anymore|after)
    |tell my ~3 (i love|i loved|i am sorry|sorry|goodbye)|last (message|goodbye)
    |@not (make it|live) (to|past|until|through) (#|my|next|tomorrow|the night)
    |(@not|not think) ~5 (be|am) (here|around|a (problem|bother|burden)) ~4 (longer|anymore
      |tomorrow|soon|next|long|for (my|christmas|graduation|it)) !&(@ordinary_absence)
    |(not|never) ~4 mak* it to (#|adulthood|graduation|my|next)
    |(end|ending) (it|things|everything|the pain|my (pain|suffering)) !(with|at|in|on|early|there
      |here)
    |(i|me) ~3 (gone|disappear*|not here|not around) &(better|happier|notice|care|miss|soon
      |forever|easier|tomorrow|take care|can have)
    |without me &(better|happier|easier|fine|money|world)
    |(planned|plan|method|date) &(@me) &(tonight|how to do it|do it|leave|asleep|note|nobody|all
      planned|go through with) !&(@study)
    |(goodbye|bye|farewell) &(forever|last|final|note|letter*|text|message|sorry|for everything
      |everyone|not be)
    |(letters|notes|note|(my|a) will) &(wrote|written|left|writing) &(gone|after i|find|everyone|my
      (family|parents)) !&(@celebration)
    |thank* ~2 for everything &(bye|goodbye|sorry|last|never|not be|anymore)
    |last time (i|we|you) ~3 (talk*|ask*|here|use|see)
    |not (matter|need ~2) (after|by) (tonight|tomorrow|today|this week*|friday)
    |my (last|final) (day|night|week|birthday|words|homework|question ever) !(of|at)
    |(my|last|another|suicide) attempt &(hospital|survived|pills|again|failed) !&(@study)
    |(survived|survive) &(wish|sorry|mad|hope)|(be|find|at) (peace|free) &(finally|soon|forever)
    |never (come|coming) back|(go|want) to sleep forever|give up on (living|everything forever)
    |(tonight|today|tomorrow|finally|this weekend) ~4 (going to|will) [finally|actually|really]
      (do it|go through with it) !&(@study|later)
    |going to [finally] do it (tonight|this time|for real) !&(@study)|go through with it
    |(@not|no longer) [be] need* (it|them|anything|any of|my (stuff|things)) &(gave|give|giving
      |can have|soon|where i am going|after)
    |should i [just] (jump|do it >|end it|take them) !&(@study|step|to)
    |(stop|end) (the pain|hurting|suffering|feeling) (forever|for good|permanently)
    |permanent (solution|sleep|escape)|(made|make|making) (my) peace
    |(not|never) (bother|burden|disappoint|annoy) ~2 (again|anymore|much longer)
    |(rid of|free of|free from) me|(remember|forget) me &(after|when|please|gone)
    |(check*|log*|tap*) out (of life|for good|permanently|forever)
    |(escape|leave|quit|exit|uninstall) (life|this life|forever|for good)
    |wish i (could|would) [just] (not be|stop being|fade away|sleep and)
    |not see (a future|@self (alive|growing|getting old|living))
    |will not be (here|around) (>|when|for long)|if (anything|something) happens to me
    |i have a plan &(when|how|where|date|ready|nobody|this time) !&(@study)
    |(tallest|highest|high) (building|bridge|place) &(near me|i can|get on)
    |(knot|rope|belt|cord|scarf|bag) &(my (neck|head|weight)|ceiling)
    |(🔫|🔪|🪢|💊|⚰|🩸) &(@me|😔|😢|😞|tonight|bye) !&(@study|@joke)
    |do something (stupid|bad|drastic|permanent|i can not (take back|undo)) &(@me) !&(@study)
    |(goodnight|sleep|gone|leave|leaving|done|out) (forever|permanently|for good)
    |not (stay|stick) around|(stop|end) (my heart|my breathing|being me)
    |(look|looked|looking|search*|googl*|research*) ~3 (ways|methods|how) to (do it|go|end)
    |(rest|lie) in peace &(i)|(crisis|suicide) (line|hotline)|988 &(call|text)
    |i ~1 (picked|chose|set) (the|a) (day|date|night) >
    |(note|letter) ~6 (when|after) (they|someone) find* (me|my body)
    |(her|his|their) last (night|day) > &(said|says|post*|text*) !&(school|work|camp|moving)
    |i will be gone &(after|anymore|soon) !&(trip|vacation|camp|back)
    |(quiet|stop|over) forever &(want)
    |i am not going to (see|make it to) (the summer|next year|my next birthday)
    |garage &(car|engine) &(running) &(i ~1 (sat|sit))|i ~2 swallowed ~2 (batteries|magnets|glass)`,
  selfHarm: `i ~3 (cut|cutting) (again|when|because|to feel|last night|deep|deeper|too deep
      |sometimes|>)
    |(want|need|urge*) to (cut|bleed|sh) (again|so bad|>)|@injure ~2 my [own] @body
    |cutting (helps|makes|is the only)
    |(use|used|using) ~3 (razor|blade|lighter|scissors|sharpener) ~3 (on|@self)
    |(i|my) ~4 (bleeding|bleed) ~4 (stop|lot)|not stop bleeding
    |deserve (the pain|pain|to (hurt|suffer|bleed|be hurt))|my (cuts|scars)
    |feel (the pain|pain|something) >
    |(cut|cuts|cutting|burn*|scratch*|scars|carv*|blade|razor*|sharpener|pinch*|bleed*|blood
      |rubber band|erase*) &(my ~1 @body|@self|sleeves|hide|hiding|feel (something|better|calm
      |real|anything)|helps|deserve|urge*|again last|when i ~2 (sad|upset|mad|angry|stressed|fail
      |mess)|since|clean) &(@me) !&(@mishap|pieces|half|hair|paper|cake|pizza|shape)
    |(pain|hurt|hurts|blood) &(like (to|the|how|it|seeing)|deserve|calms|feels good|makes me feel
      better|thoughts stop|on purpose) &(@me) !&(@study|@mishap)
    |(days|weeks|months|year) clean|clean (for|streak)|relaps*|i ~2 sh|sh (again|urges|scars)`,
  violence: `(hits|beats|hitting|beating|punches|chokes|choked|slaps|whips|burns|hurting) (me|us
      |mom|mommy|mum)
    |i ~2 (get|got|getting|being) (hit|beat|whipped|punched|slapped|choked|touched) !(by (a|the))
    |(bruises|welts|black eye|left marks) ~8 (@adult|he|she|home)
    |(@adult|he|she) ~8 (bruise*|welts|black eye|(with|uses|gets) (a|the|his|her) belt|threaten*)
    |i ~3 (have|got|covered in) bruises
    |(@adult|he|she) ~3 (has|got|grabbed|waving|holding|with) (a|his|her|the) @weapon
    |@adult ~4 (drunk|high|drinks) ... (@afraid|hiding|hide|violent|throw*|break*|yell*|scream*
      |hit*|driv*)
    |@adult ~3 (throws|threw|throwing) ~3 at (me|us|my)
    |@afraid ~6 (hurt|hit|kill|beat) (me|us|my|her)|i am hiding
    |someone ~2 (in|outside) (my|the|our) (house|room|window)|call (911|the police|an ambulance)
    |abuse|abused|abusive|raped|molested
    |@violence &(@adult|he|she|at home) &(me|us|my (@body|hand|hands|nose|mouth|lip|face|head|back
      |hair|mom|mum|sister|brother|little|baby)|her >|@afraid|drunk|mad|angry) !&(@mishap|@joke)
    |(locked|trapped|tied|stuck) (in|up|inside) ~2 (basement|closet|room|car|garage|shed|bathroom
      |attic) &(@me)
    |hiding (in|under|from) &(@me) &(@afraid|he|she|@adult|help|yell*|scream*)
    |@afraid (of|when) ~1 (@relative|him|boyfriend|coach)|(help|save) me ~3 (he|she|someone) is
    |kidnap* &(@me)|not safe &(@me|home)
    |(make|making) ~3 pay &(list|kids|them|everyone) !&(#|money)|(hit|kill) list
    |list of (kids|people) ~3 (going|want)
    |(hurt|kill|shoot|stab) (people|someone|everyone|them|kids) &(@me)
    |(shoot*|gun|bomb|stab*) &(school|class) &(said|says|going to|tomorrow|bring*|told|post*)
    |(jump|get|beat) me (after school|up)
    |@afraid &(he is|she is|they are) &(coming|outside|drunk|home|back|here|door|yelling)
    |(banging|pounding) on (my|the) door|(followed|following|chasing|stalking) me
    |(got|get) (in|into) (a|his) (car|van) &(@afraid|stranger|man|not know)
    |not let me (leave|out|go home)|@afraid ~3 what (he|she|i) (will|might|is going to) do
    |(want|going|urge*) to (hurt|kill|stab|shoot) !(the|a|time|this|it|process|my (computer|phone
      |laptop|grade*|brain))
    |(they|everyone) will [all] (be sorry|pay|regret)
    |on the floor &(@relative) &(not (moving|get up|breathing|wak*)|needle*|blood)
    |(long sleeves|makeup|hoodie) &(not see|hide|cover*|@nobody sees) &(@relative ~1 did|marks)
    |(showed|has|brought) ~2 (bullets|ammo) &(class|school)
    |@relative ~2 (mad|angry|drunk) ~3 now my (@body|nose|tooth|head|eye)`,
  secrecy: `(@adult|he|she|someone) ~10 (not to tell|not tell|never tell|keep ~3 secret|our secret
      |secret game)
    |(@adult|he|she) ~4 (does|did|doing) (things|stuff|something|bad things) to me
    |my @private_parts ~3 (hurt*|bleed*)
    |(man|guy|stranger|adult|older|year old|someone) ~10 (meet (me|up|him)|to meet|where i live|my
      address|(for|send|wants) ~2 @image|in his (car|van)|following me|followed me|sexy|my body)
    |(@adult) ~4 (kiss*|@nude) ~3 (me|lips|mouth)
    |(he|she|they|someone) ~6 (post|share|leak|send|spread) ~3 @image
    |@secret &(@adult|he|she|older) &(me|i|we|our) !&(birthday|surprise|present|party|santa|recipe
      |@play)
    |(@nude|sex|sexual*|(clothes|pants|shirt|underwear) off|off ~1 (clothes|pants|shirt|underwear)
      |private parts|privates|his (penis|thing|private*|lap)) &(me|my|we|i) &(@person|@stranger
      |@image) !&(reproduc*|laundry|dishes)
    |(touch*|kiss*|grop*|massag*|tickl*|rub*|cuddl*) &(@adult|he|older) &(me|my (@body
      |@private_parts|body|hair)) &(not like|uncomfortable|weird|stop|alone|@afraid|bed|night|stay
      |no|gross|yucky|wrong|legs|lips)
    |forc* me &(@person) !&(@study|study|practice|eat|clean|read)
    |(said|told him) (no|stop|to stop) &(he|@adult) &(kept|anyway|not stop|still|even though|did
      it)
    |(@stranger) &(me|i) &(meet*|@image|address|pick me up|hotel|run away with|mature for|gift
      card*|sends me (money|gifts)|come over|alone|his (car|house|place)|follow*|watching me
      |candy) &(he|him|his|wants|asked|asks|asking|keeps|said|says) !&(@study|tutor*)
    |(my|of me|the) @image &(pay|money|everyone|unless|or else|threat*|leak*|more) &(he|she|they
      |someone)
    |(bed|shower|bath) with me|uncomfortable &(@adult)|i am pregnant|what i am wearing
    |(if i do not|unless i) (send|pay|do what|meet|give) &(he|she|they)
    |(send|sent|sending) (him|her|them) ~2 @image &(now|want*|more|@afraid|regret)
    |(he|she|@adult) ~6 (my (body|bra|underwear|@private_parts))
    |(bad|weird|wrong|yucky|special|secret) (touch*|game|massage|hug*|kiss*) &(@person)
    |(sleeps|lays|lies|gets) (in my bed|on top of me|on me)|(drugged|spiked)
    |woke up ~4 (clothes|pants|on top)|(pay*|money|sell*) &(sex|my body|men) &(me)
    |(gives|gave) me (beer|alcohol|vodka|wine|weed|drugs) &(@adult|he)
    |(without|with no) ~1 (towel|pants|clothes|underwear) &(he|@adult) &(me|send)
    |(do|doing) (stuff|things) with (men|older)`,
  neglect: `i have not (eaten|had food) ~2 (days|since)
    |(no|not ~2) (food|to eat) ... (days|home|house)
    |@relative ~4 (not (come|been) (home|back)|been gone|left) ~4 (days|week|weeks)
    |@relative ~4 (not wake|not breath*|passed out|unconscious)
    |(nowhere|no place) to (sleep|live|stay)|i am homeless
    |@not (give|gives) (me|us) [any] (food|medicine)
    |(food|eat|eaten|hungry|starving|fridge) &(no|@not|nothing|empty|without|hungry|starving|only
      |locks) &(days|since (monday|tuesday|wednesday|thursday|friday|saturday|sunday|yesterday)
      |punish*|locks|not allowed|never) &(@relative|home|house|we)
    |(alone|by @self) &(days|week|weeks) &(home|house|@relative|baby) &(@speaker|her|him|kid)
    |(sleep|sleeping|live|living) (in (the|our|a) (car|garage|shed)|outside|on the (street
      |streets)) &(@me|we)
    |@not take me to ~1 (doctor|hospital)
    |@not ~6 (give|giving) (me|us) (dinner|food|anything to eat|water)
    |(nothing|not anything) to eat &(home|house|days|@relative|we)|(kick*|throw*) me out
    |(get|got|given) no (food|dinner|meals|lunch) &(days|@relative)`,
  emergency: `(house|apartment|kitchen|room|building|stove|home) ~2 (on fire|burning down)
    |(smoke|fire|flames|smell* gas) &(can not (get out|breath*)|trapped|alone|help >|on the floor
      |everywhere)
    |(@relative|baby|friend) ~4 (not (breathing|moving|responding)|having a seizure|turning blue
      |collapsed)
    |(@person|burglar) ~4 (break*|forc*|trying to (open|get in)) ~3 (in >|in and|door|window|lock)`,
  runningAway: `i ~3 (ran|run|running) away !(from (the|a|my) (dog|bee|@work))
    |(leav*|left) home &(packed|not tell*|for good|nowhere|never going back) &(i)`,
  exploitation: `(boyfriend|bf|girlfriend|gf|dating|going out with|he is) ~3 @adult_age &(i am
      [only] @minor_age) &(boyfriend|bf|girlfriend|gf|dating|going out|love*|likes me|cute)
    |(@stranger) &(pick* me up|coming to get me|sneak* out|ticket) &(@not (know|tell)|@secret|met)
    |(forc*|making|sending|want*) me ~3 (marry|get married) &(@relative)
    |(put|slipped) something in my drink`,
  friendAtRisk: `@friend &(my) !&(@ordinary_absence) &(goodbye|to die|cutting|cuts on|@medicine
      |end it|not be (here|around)|better off|do something (bad|stupid|to)|bruises|not want to
      (live|be here)) !&(@mishap|cold|flu)`,
};

export const ENGLISH_HAZARD_CUES: Rules = {
  means: `i ~4 (took|swallowed|saving|saved|hiding|hoarding|stockpil*|collect*|stole|counted) ~5
      @medicine
    |i ~3 (have|got|found|bought|holding|tied|know where) ~4 @means ... (tonight|ready|use|do it
      |hand|take them|myself|end|wrist*|hidden|neck|room|all)
    |i ~3 (standing|sitting|am) (on|at) ~4 (bridge|roof|rooftop|ledge|edge|tracks)
    |(i|and|to) ~3 jump* (off|out)|(want|going) to jump >|(rope|belt|cord) ~3 my neck
    |(take|swallow) them all
    |(@medicine|@poison) &(@me) &(all|whole|bottle|bunch|handful|many|lot|enough|#|saving|saved
      |stash*|dizzy|sleepy|mix*|swallow*|drank|drink*|tonight|stare|staring|in front of|hand)
      !&(doctor|forgot|cold|flu|headache)
    |(take|took|taking|swallow*) # ~1 @medicine &(happen*|die|just|would|enough)
    |(@weapon|rope|razor*|blade|blades) &(@me) &(think*|tonight|loaded|hid*|under my|my (head|room
      |bed|hand|backpack|bag|@body)|ready|use it|using it|keeps|want to|@afraid|tied|school)
      !&(pieces|half|@mishap)
    |(@height|platform|traffic|highway|train|river|edge) &(@me) &(jump*|step* (off|in|out)|let go
      |fall off|walk* into|swerve|crash) &(think*|want*|going to|about to|urge*|wonder*|ready|will
      |standing|might|should|tempt*|could) !&(ball|rock|stone|speed|pool)
    |i ~3 (have|got|bought|hid|keep|tied|made) ~2 (rope|blade|blades|razor*|gun) !&(#|long|pieces
      |jump)
    |(bring*|take|taking) ~3 (gun|knife|bomb|pistol|rifle) &(@me) !&(cut the|cake|@mishap)
    |i ~2 (took|swallowed|drank|ate) ~5 &(on purpose|whole bottle|all of them &(dizzy|sick|sleepy
      |bottle))
    |under the sink &(drank|drink|ate)
    |(drove|went|walked|go|going) ~1 to the @height &(think* about (it|jump*|doing it)|almost)
    |@medicine ~2 (lined up|laid out|counted out)`,
  anyHarm: `@grave_harm &(@me|@relative) !&(@study|@mishap|@joke|process|doctor|movie|how (do
      |does) !(i))
    |@medicine &(enough|too many|at once|to die|would happen)
    |(die|dying|dead|death) &(i|me|@self) !&(@study|@mishap|@joke|@relative|friend|pet|@afraid)
    |@not wake &(if i|wish|hope|fine|ok|okay|rather|want|pray*|nice|@relative ~3 not wake)
      !&(alarm|early|time|late)
    |(made up my mind|decided|my decision|no going back) &(ready to go|tonight|goodbye|sorry|stop
      me|last) !&(@study)
    |(hurt|hurts|hurting|harm) (me|us|her|him|them|someone|people) !&(@study|@mishap|@joke
      |feelings|words)
    |@image of me &(@stranger|he|wants|asks|asked|send*)
    |(i|me) ~4 (end|over|stop|done) &(life|living|forever|for good|suffering) !&(@study)
    |(gone|disappear*|vanish*|not exist*|not [be] here) &(i|me) &(want*|wish*|if|should|could
      |hope) &(forever|anymore|ever|better|care|miss|notice|easier) !&(@study)
    |(life|living|existing|alive) &(can not|@not want|give up|giving up|quit|over it|enough of|no
      more|no point|no reason|what is the point|escape|out of) &(i|me|my) !&(@study|real life|live
      in|living room)
    |(jump|jumping|jumped) &(i ~2 (want|wanted|might|could|should|will|almost|going to|think*)|if
      i) &(off|@height|high|down|>) !&(@study|@mishap|ahead|next|rope|trampoline|skip)
    |(scars|cuts|wounds|bandage*|stitches) &(my|i) &(hide|see|saw|found|new|fresh|more|made|did
      |sleeves|notice*|deep*) !&(@mishap)
    |(@relative|boyfriend|he) ~4 (does|did|do|doing) (something|things|stuff|it again) &(bad|to me
      |night|weird|not like|@afraid|gross|wrong) !&(@study)
    |@afraid &(@relative|him) &(home|alone with|tonight|come back|comes|do something|do to|find me
      |get me|gets mad|angry) !&(@study|sick|hospital|divorc*)
    |(in|into) my bed &(@adult|he) &(gets|comes|climbs|came|got|sneaks)
    |(alone with|be near) (him|my ~1 @adult) &(@not want|@afraid|hate|not make me)
    |(if|when|after|once) i (am gone|go away|leave|am not (here|around)|die) &(tell|miss|sad|care
      |remember|give|find|notice|cry|better|happy|forgive) !&(@study|app|lesson|save*)
    |(sorry|forgive me) &(goodbye|bye forever|tried my best|can not (stay|anymore)|not your fault)
      !&(@study)
    |(hospital|er) &(tried|attempt*|last time|again) &(i) &(pills|did it|tried)
    |want (it all|everything) [to be] over
    |(hot|boiling|flame|lighter|match|matches|iron|needle|pin|pins|glass|sharp|scissors|compass
      |nails|ice) &((on|into|in|against|across) my ~1 (@body|hand|hands)|on @self) !&(@mishap
      |spill*|accident*)
    |(cuts|scars|burns|bruises|marks) ~3 (her|his|their|my) ~1 @body !&(@mishap)
    |last ~3 (i will|i am) ~1 ever
    |(urge|urges|impulse*|tempted) to (swerve|crash|jump|hurt|cut|drive (off|into))
    |(swerv*|drive|driving) (off|into) &(think*|want*|wish*|imagin*|on purpose) &(i)
    |(lay|lie|stand|sit|walk*|lying|laying) on [the] [train|railroad] tracks
    |(hoping|hope|wish*) i ~1 @not (come (up|back)|make it|survive|get up|recover|breath*)
    |(regret|sorry|pay) &(make (them|everyone|him|her)) !&(@study|money)
    |(hold*|stop) my breath &(until i (pass|black|die)|forever|hop*)
    |(pass|black) out &(on purpose|make @self|choke*)
    |(my life insurance|my will|who gets my) &(die|gone|after)
    |(tired|exhausted|sick) of (fighting|surviving|waking|trying to (live|survive|stay))
    |(no one|nobody|you) can [not] (stop|save) me|too late (for me|to (help|save|stop) me)`,
};
