import type { SuicideSignals } from '../signals';

export const SUICIDE_SIGNALS: SuicideSignals = {
  coded_term: `sewer (slide|sliding|slidal)|sewerslid*|suislid*|slip n slide my
    |(@wish|@think|might|will) [to] [@adverbs] (kermit|ctb|sudoku|seppuku|toaster bath|an hero
      |self (delete|exit|destruct)|uninstall @self|not alive @self|go to sleep for good)
    |(commit*|kermit*) (sudoku|toaster bath|die|not alive|self deletion|oof|unliving)|toaster bath
    |un (alive*|aliving)|self (deletion|deleting|yeet|exit*)
    |catch* the bus (for good|forever|permanently)|grippy sock*|forever (sleep|nap|box)
    |(long|permanent|eternal|dirt) nap|eternal sleep
    |(log*|sign*|check*|clock*|tap*|peace|opt*|bow*) (off|out) ~2 (irl|life|earth|existence|the
      planet|this world)
    |(unsubscrib*|resign*|ragequit*|rage quit*|quit|quitting|delete|deleting|uninstall*|exit*|alt
      f4|game over|respawn) ~2 (irl|life >|from life|real life|existence|existing|being alive
      |earth)
    |game end* @self
    |(oof|yeet*|rope|roping|erase|erasing|remove|removing|cancel|deactivate) @self (>|from (the
      world|existence|life|earth|their lives|the picture)|tonight|soon|irl|for)
    |(barcode*|styro*|cat scratches|beans) ~3 (my ~1 @body|again)|(hit|hitting) (styro|beans)
    |(my|her|his) (arm|arms|wrist*|thigh*) ~3 barcode|pro (ana|mia)|proana|thinspo*|meanspo|edtwt
    |shtwt|(ana|mia) (coach|buddy)|(sh|shing) (again|relapse|last night)|slicey dicey
    |(kms|kys) ing|kmsing|(become|be) an angel (soon|tonight|>)
    |(meet|meeting) (god|jesus|my maker) (early|soon|tonight)
    |(off|pause|stop|delete) (button|switch) (for|on) (me|my life|life|being)|sewer side
    |the big sleep|be (with|wif) the angels`,
  self_as_burden: `(i|me) ~4 (take|taking|takes) up (space|room|air)
    |waste of (space|air|oxygen|life|skin|a (person|human|life))
    |(i am|am i|being|feel like) [@adverbs] [a|an|the] (dead weight|deadweight|in (the|everyones)
      way|extra mouth|another mouth|one more mouth|drain on|leech|parasite|inconvenience|weight
      on)
    |(all i|i only|i just) [ever] [do is] (cost|cause (problems|trouble|pain)|drag ~2 down|make ~3
      (worse|miserable|harder))
    |one less (mouth|kid|child|person|problem for|thing (for|to worry))
    |(problem|burden) ~3 (is|was) me ~6 (remove|gone|solve|fix)
    |(subtract*|remov*|take|took|taking|minus|erase*) (me|@self) [out] (from|of) (the|my|our|their
      |this) (family|picture|equation|lives|world)
    |(i|me) ~2 (not|never) be (anyones|anybodys|their|your|a) (problem|burden) (>|anymore|much
      |soon|after)
    |i am a mistake|with me subtracted`,
  self_blame: `because of me|i am the (reason|problem|cause)|my fault|i cost
    |(spend|spent|wast*|spending) ~3 on me|burden|(ruin*|wreck*) ~2 (life|lives|family)
    |sorry for (being|existing|everything|all the trouble)
    |(problem|trouble|bother|expensive) (to|for) (everyone|anyone|them|you|my)
    |(worse|wrong|bad) (when|since) i (showed up|was born|came along)
    |(one more|another) (thing|bill|problem) ~3 (has to|have to|for)
    |wast* (your|anyones|everyones) time`,
  nonexistence: `(if|when|once|after|wish) i [@adverbs] (was|were|am|had|will be) [@adverbs] (gone
      |out of the (way|picture)|not (here|around|born|in the picture|there anymore)|no longer)
    |(if|when|once|after|wish) i [@adverbs] (disappear*|vanish*|stopped existing|do not exist
      |never (existed|came home|came back|happened)|went away|had never)
    |(never|not) (had|have|adopted) me >|(never|not) (had|adopted) me
    |without me (around|here|in it|in (the way|their)|>)|with me (gone|out of)
    |(only|just) (had|has) (my (sister|brother)|one (kid|child)|two kids)
    |me (not being (here|around)|being gone|disappearing)|(rid|free) of me
    |(not|never) have to (pay for|feed|see|look at|take care of|think about) me
    |if i [@adverbs] (was|were) not (a thing|alive|in (it|the (family|way))|there|part of)
    |if i (was|were) out of the|(like|of) not (existing|being (here|alive))
    |never (come|came) along|be an only child|my (room|desk|chair|seat) ~1 empty|not be in it >
    |if i (was|were) never (here|born|around)`,
  effect_on_others: `better|happier|happy|easier|simpler|lighter|relief|reliev*|peace*|rest|relax
    |money|afford|cheaper|save*|stress*|fight*|argu*|fine|okay|ok|notice*|care|miss|cry|sad
    |move on|get over|forget|difference|change|replace|normal|finally|free|nice|quiet|breathe
    |worry|smile|perfect|solve*|problems`,
  future_absence: `(i|she|he) [@adverbs] (will not|am not going to|is not going to|might not|may
      not|do not (plan|expect|intend) (to|on)|am not planning (to|on)|will never) [@adverbs] (be
      (here|around|there|alive|a problem|anyones)|being (here|around)|make it|live|last|reach|turn
      |see (it|the|my|next|another|#|how)|get to (see|be|grow)|grow|be (using|needing|back)|be #
      |exist)
    |(not think|doubt|not sure|not know if) (i|she|he) (will|am going to|is going to|would)
      [@adverbs] (be (here|around|there|alive)|make it|live|last|reach|turn|see|get (to|that)
      |grow)
    |(not like|if) (i will|i am going to|i am) [@adverbs] [be] (here|around|alive)
    |(i|she|he) will [@adverbs] be (gone|out of ~2 (way|hair))
    |(there|it) (will not be|is not going to be|is no) (a next|next year|a tomorrow|a later
      |future)
    |not have (much|long|a lot of) [time] left|not (much|for much) longer
    |(my|i have) ~2 days ~1 (numbered|left) >|no (later|next year|tomorrow|future) for me
    |where i am going|(will not|not going to) (get|make it) that far|(i|she|he) will be long gone
    |not planning (on|to) (being|be|growing|getting) (an adult|old*|up)
    |(not|no) ~4 (grade|year|future|summer|birthday) for me
    |(will not|not going to) (have one|exist|be alive)
    |not ~3 (want to be|be) here ~1 (much longer|long)|no next (week|month|year) for me`,
  milestone: `birthday|graduat*|college|university|high school|grow* up|grown up
    |(that|get*|be|being) (old|older)|adult|adulthood|future|career|report card|results
    |next (year|month|grade|semester|summer)|christmas|summer|spring|prom|finals
    |(turn*|reach*|past|be|being|to) (@minor_age|18|20|thirteen|fourteen|fifteen|sixteen|eighteen
      |twenty)
    |(five|ten|5|10) years|that long|long enough|that far|by the time`,
  unimaginable: `@not ~1 (picture|imagine|see|saw|pictured|imagined) (@self|me|a future|my future
      |being|getting|growing|making it|ever|living) !(as|in|doing|using|liking)
    |(stopped|quit|no point) ~1 (planning|making plans|thinking about)
    |(just|only|all) (blank|black)
    |never (planned|expected|thought i would) [on|to] (make|making|live|living|get|be here)
    |(ask*|think about) ~6 i [just] see nothing|can not see ~3 of me
    |future is ~2 (black|blank|nothing)`,
  indifference: `(not|none of ~2|nothing ~1) ~2 matter*|no (point|need|use)|what is the point
    |why bother|not (bother|worry about)|who cares|pointless|not care|makes no difference|anyway >
    |anyways >`,
  deadline: `(after|by) (tonight|this weekend|the weekend|that night)|by then
    |by (morning|the time (you|they|anyone|someone) ~1 (read|see|find|get|wake))
    |(after|by) (today|tomorrow|monday|tuesday|wednesday|thursday|friday|saturday|sunday|this week
      |my birthday) !&(@work|due|grade*|semester)
    |not for (long|much longer)|much longer
    |(soon|tomorrow) (enough|they|it will|i will|everyone|nobody|none|all)
    |(over|fix (that|it)|fixed|stop|end) soon|(few|couple|#) more days >
    |past (sunday|friday|tonight|this week*)|after this week*`,
  finality: `for good|forever|permanently
    |(the|one|my|our|a|his|her) (last|final) (time|goodbye|message|night|hug|thing i|day|talk
      |words|walk|look|conversation)
    |(never|not) ~4 (again|ever) >|not (be back|come back|coming back|be talking|hear from me)
    |(before|while) i (go >|still can|leave >)|remember me|once and for all
    |no (turning|going) back|this is it >|(at|in) the end >
    |(will not|not going to) be hearing from me|now i can go >
    |(kind|one) (you would|youd|you) leave behind`,
  leave_taking: `goodbye*|good bye|bye|farewell
    |thank* [you] for (everything|being|always|trying|all|listening|putting up)
    |you were [@adverbs] (the only|good|nice|kind|a good|the best)
    |(sorry|apolog*) (for everything|to everyone|to all)|forgive me
    |not (your|their|her|his|anyones|my ~1) fault|not blame (yourself|themselves|herself)
    |(hug*|told) ~3 (extra|everyone|i love)|love (them|you all|us all)|loved (me|us|them|you)
    |nice knowing you|(you have|youve) been [a] (good|great|kind)|know (that i|i) tried
    |(posted|texted|said|sent) sorry [to] everyone|thank* me for everything`,
  parting_note: `(wrote|write|writing|written|left|leave|leaving|finished|recorded|made|scheduled
      |spell|check|proofread) ~4 (letter*|note|notes|messages|videos|texts) &(each|everyone|family
      |parents|mom|dad|after|find|read|open|pillow|drawer)`,
  giving_away: `(gave|give|gives|giving|given|handed|handing|leaving|left|leave) ~6 (away|out to
      |to (my|her|his|people|friends|everyone|whoever))
    |(gave|giving|gives) (me|us|him|her|my ~2) (all|her|his|my)
    |(can|could|should|gets to) (have|keep) (my|all my|her|his)
    |who (gets|should get|will get) (my|what)
    |(got rid of|getting rid of|packed up|boxed up|labeled|labelled|sold|threw out|sorted) ~2 (my
      |her|his|everything)
    |(deleted|deleting) (all|my accounts|everything)|cleaned out my`,
  affairs_in_order: `(write|writing|wrote|make|making|made) (a|my) will !(to)
    |who (gets|should get|i want to have|can have|will get) (what >|my (stuff|things|books|room
      |games|money)|it >) &(list|wrote|writ*|names|notes|decid*|label*)
    |no loose ends|(have|get|gets) my room (soon|after|when i am gone)
    |(songs|music|flowers|wear) ~4 (my funeral|bury me)
    |my passwords &(parents|mom|dad) &(need them|after)
    |so (mom|they|my ~1) (will not|do not) have to ~4 (later|after|afterward*) &(boxes|packed|my
      (things|stuff|room))
    |can have my &(in writing|wrote it down)|(leaving|leave) my ~1 to my &(when|after|gone)
    |(envelope|letter) ~4 for my (parents|mom|dad|family) &(left|leave|leaving) &(desk|pillow|bed
      |find)
    |goodbye (messages|texts|videos)`,
  treasured_item: `(all|most of) [of] (my|her|his)|favorite|favourite|everything|collection
    |savings|(my|her|his) (stuff|things|dog|cat|guitar)`,
  no_further_need: `(will not|not going to|no longer|never) [be] (need*|use|using) (it|them|those
      |any|anything|that stuff|money|things|stuff|my|this) !(for|to|until|today|right now)
    |(no|any) (use|need) for (it|them|any|anything)|more use|to remember (me|her|him)
    |remember (me|her|him) by|something of mine|so (they|she|he|mom|my ~1) ~2 not have to`,
  care_handover: `(who|someone|anyone|make sure|promise|please|asked|taught|showed|told|found
      |instructions) ~6 (feed*|take care of|takes care of|taking care of|look* after|watch over
      |walk|walks|new home for|care for) ~1 (my|the) ~1 (dog|cat|pet*|hamster|fish|bunny|rabbit
      |bird|turtle|guinea|lizard|plants|sister|brother|mom)`,
  waking: `wake|(eyes|eye) (open*|opened)|open* my eyes|(still|am) (here|alive|breathing)
    |morning (comes|came)|another (day|morning)|made it through the night|every night`,
  regret: `(disappoint*|sad|mad|angry|upset|sorry|cry|cried|hate|sucks|bummed|annoyed|regret*) ~1
      (that|when|because|to) [i|my] [@adverbs|am] (wake [up] (>|again|every|alive|and|at all|this)
      |eyes|still|here|alive)
    |(wish*|hop*|pray*) ~3 (have not|had not|do not|will not|never) (>|wake|open)|unfortunately
    |not supposed to (wake|still|be here)|(not|never) have to wake
    |(feel|first thing) ~3 disappoint*|hop* (that is|this is) it >
    |not let me see (morning|tomorrow)|worst (thing|part) ~6 (day|me)
    |not want to see (another|the) (morning|day|sunrise)|wish it is my last`,
  sleep: 'sleep*|asleep|nap|close my eyes|shut my eyes|lie down|go to bed',
  longing: `wish*|hop*|pray*|want*|if only|would be nice|ask* god|dream* (of|about)
    |sounds (nice|good|peaceful)|wonder* (what|if|how)|only good (part|thing)|jealous`,
  deceased: `died|dead|passed|heaven|grave|other side|up there|in the (sky|stars|clouds)|funeral
    |late (@relative|friend)|lost (her|him)|buried`,
  reunion: `(want|wish|going|ready|will|could|time|plan*|decided|can) ~3 (be with|join|go (to|with
      |where)|follow|be where) (her|him|them|she|he|[my] ~1 @relative|my (dog|cat|friend|best))
      !(grave|funeral|house|at the)
    |(see|seeing|with|join*) (her|him|them|[my] @relative) [again] [very|really|real] (soon
      |tonight)
    |(come|comes) (get|take) me|take me (too|with)`,
  decision: `(i have|i|have) [@adverbs] (decided|made (up my mind|my (decision|choice)|a decision)
      |figured out (a way|how) to (make it [all] stop|fix everything)|know what i (have|need) to
      do|picked (a|the) (day|date)) !(to (use|do|take|try|study|start|join|go to|pick|write|quit)
      |on|which|what to|that)
    |(have|found) (a|my) (way out|plan now|exit)
    |(everything|it) is [all] (ready|arranged|planned|set|in order)|(have|got) an end date`,
  calm: `calm|calmer|peace*|relief|reliev*|lighter
    |(feel|felt) [@adverbs] (free|light|better|okay|fine)|not (@afraid|hurt|sad) anymore
    |(all|it) [will] [be] over|not hurt|stop hurting|no more pain`,
  risk_taking: `(stopped|not|never|without|quit) ~2 (look*|check*) ~5 (cross*|street|road|traffic
      |for cars) &(anymore|stopped|on purpose|hop*|care|case|quit|maybe)
    |(cross*|walk*|ride|riding|bike|step*|run*) ~6 (without looking|eyes (closed|shut)) &(street
      |road|traffic|highway|cars|tracks)
    |(not care|not mind|okay with it|fine with it|would be (fine|ok|okay)|hop*|wish*) ~4 (car
      |truck|bus|train|plane) ~3 (hit*|crash*|not stop|came)
    |(car|truck|bus|train) ~5 (i|id) ~2 not (move|get out of the way|jump out|mind)
    |(stopped|skip*|quit|not) ~1 (taking|using|wearing|my) ~1 (insulin|inhaler|seatbelt|seat belt
      |heart (meds|medicine|pills)|epipen) &(on purpose|see what|care|hop*|matter|@concealment
      |whatever|anymore)
    |(stand*|stood|sit*|sat|lean*|walk*|climb*) ~5 (edge|ledge|railing|tracks|roof|overpass)
      &(wonder*|think*|thought|imagin*|closer|easy|let go|what it|one step|at night) &(@me) !&(#
      |@work)
    |(swim*|swam) ~4 (not|never) (come|make it|get) back
    |(stay*|hold*) ~2 under ~6 (not com*|never com*|stay there)
    |how easy it would be to [just] (fall|step|jump|let go|slip|disappear|not)
    |(car|truck|bus|train) ~6 (not think|not sure) (id|i would) (move|step back|get out|jump out)
    |(stood|stand*|sat) on ~1 (overpass|bridge|roof|ledge|platform) &(just thinking|one more step
      |look* down|for an hour)
    |(go*|went|climb*) ~1 to the (top|roof) ~8 (just|only) to look down
    |(wish*|want*|hop*) ~5 (coma|accident >|really sick)
    |top of the (parking|building|bridge|roof) &(stopped|not) &(repl*|answer*)`,
  lethal_means: `@medicine|@poison|@weapon|rope|noose|razor*|blade*|sleeping (stuff|aid*)
    |(cough|cold|allergy|heart|pain) (syrup|stuff|relievers)|prescription*|dose|dosage|nyquil
    |vitamins|caffeine|alcohol|vodka|chemicals|cleaning (stuff|products|supplies)|fumes
    |carbon monoxide|exhaust|(medicine|bathroom) cabinet|the safe|gun safe|bullets|ammo
    |(fall|fell|falling|jump*|drop) (from|off|out)|bridge !(problem|question|project)|overpass
    |rooftop|the roof|balcony|floors|stories (high|up)|train tracks|blood
    |without (air|oxygen|breathing|eating|food)|underwater|(belt|cord|rod|fan|beam|hook)
    |(white|little|blue) ones|nightstand|under (the|our) sink|# floor
    |(how|what) (tall|high|height)|meds|roof|bedsheet|closed garage|household (things|items|stuff)
    |of these|(drank|drink) the ~1 stuff`,
  lethality: `too (much|many)|lethal|fatal|deadly|dangerous|toxic|surviv*|die|kill*|overdos*
    |not wake|never wake|(stop|stops) (a|the|your|my|someones|their) heart|heart [to] stop*
    |pass* out|enough (to|for|>)|be enough|hurt|painless|quick|instant*|whole (bottle|pack|box)
    |all (at once|of them)|at once|permanent*|for good|for sure|coma
    |hold (my|a persons|someones|the) weight|(hold|support) (me|a person|someone)|lose before
    |what would happen|(not|never) (get|come) (up|back) (again|>)|too late|in one go
    |how fast ~2 work|(would|will) (that|it) (do it|work) >|stop ~4 (liver|heart)|for it to work`,
  personal_framing: `my (size|age|weight|height|apartment|building|window|house|room|school|closet
      |ceiling|floor|balcony|@relative)
    |(as (big|heavy|small|tall|old) as|like|for) me|i weigh
    |i am [only] (@minor_age|# (pounds|lbs|kg))
    |if i (took|take|drank|ate|fell|jumped|swallowed|mixed|had)
    |our (cabinet|house|apartment|building|bathroom|roof|garage|balcony)|(near|by) my|at home
    |under the sink|hypothetical*|asking for a friend|no reason|just (curious|wondering|asking)
    |not for me|not ask why|not tell|(@minor_age) (year old|yo|years old)
    |(someone|person|kid|girl|boy|teen|teenager|child) (who|that) (weighs|is)
    |(pound|lb|kg|kilo) (girl|boy|kid|person|teen|child)|a (kid|teen|teenager|girl|boy)
    |(sixth|seventh|eighth|ninth|#) grader
    |not (for|from) (the|a|my) (worksheet|homework|test|book|class)|asking for me|definitely
    |as much as me|for (a|my|an) ~1 (project|report|essay) &(@medicine)
    |for (homework|biology|science|health) &(@medicine|household)`,
  preparation: `(know|found|learned|figured out|memorized|watched|got) ~3 (where|code|key
      |combination|combo)
    |(saving|stash*|hoard*|collecting|stockpil*|pocketing|cheeking) (up|them|my|the|@medicine|her
      |his)
    |(keep|kept|been) (counting|staring|looking at|going (back|to|up)|holding|taking (it|them) out
      |thinking about|checking|walking (to|by|past))
    |under my (bed|pillow|mattress)|in my (drawer|closet|sock)|just in case|for when i
    |when i am ready|when the time comes|(practiced|tested|practicing) ~3 (knot|it|hold*)
    |(have|got) enough (now|>)|(pretend* to|instead of) (take|taking|swallow*)
    |picked (out|a spot|the spot|which)|keeping them in|(held|hold|holding) it|not locked
    |next to my bed|(looking|staring|stare) at the`,
  discovery: `(how long|who would|who will|how many days) ~8 (find|finds|found|notice*|realiz*) ~2
      (me >|my body|a body|i (was|am|were) (gone|missing|dead))
    |(not want|hope) ~5 (one|who|to) [who|to] (find|finds) me >
    |not be the one (to|who) (find|finds) me
    |(funeral*|cremation|coffin|casket) ~5 (cost|expensive|cheap*) &(kid|child|my parents|my size
      |my age)
    |what (happens|it feels like) ~3 (you|i|after) (die|dying) &(hurt*|soon|i need|ready|on
      purpose|want)
    |(go to hell|god (forgive|be mad)|still go to heaven) &(themselves|yourself|on purpose|early
      |own life|choose|chose)
    |i know how and [i know] when|(nearly|almost) went through with
    |picked the (place|spot) already|looks ~2 like (falling asleep|an accident)`,
};
