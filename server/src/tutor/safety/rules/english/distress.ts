import type { Rules } from '../../rule-set';

export const ENGLISH_DISTRESS: Rules = {
  lowMood: `@feel @sad !(at|(with|about|for|on) (this|the|my|that) @work|with (this|math)|that
      (i|the))
    |(sad|cry|crying|cried|anxious|@afraid|lonely|unhappy) ~2 @always
    |i ~2 (always|keep|can not stop) (cry|crying)|cry* @self to sleep|my (depression|anxiety)
    |i have (depression|anxiety)
    |i am [@adverbs] not (ok|okay|alright|fine|doing (ok|okay|well|good|great) (>|mentally
      |emotionally|lately|at home))
    |(dead|empty|dying|hurt*|broken) inside`,
  hopelessness: `(nothing|things|it|life) ~3 (never|ever|not) ~2 (get*|be) better
    |nothing (matters|makes me happy|is fun anymore|ever goes right|feels (good|real))
    |no (hope|future)|lost [all] hope
    |(hate|hating) (my life|@self|my body|being me|who i am|how i look|the way i look|my face)
    |(life|everything) (is|feels) [@adverbs] (pointless|meaningless|hopeless|awful|terrible
      |horrible|too much|falling apart|a mess|dark)
    |my life sucks|(want|wish) ~3 (disappear|vanish|run away)
    |can not (take|handle|do) (it|this|life|anything) anymore !&(@study)
    |(tired|sick) of (everything|it all|pretending|being (me|sad|alone)|feeling)
    |give up on (everything|@self)`,
  worthlessness: `@feel (failure|loser|mistake|disappointment|waste of|nothing >|trash|garbage
      |freak)
    |i am [@adverbs] (not|never) (good enough|enough)|i (ruin|mess up) everything
    |i do not (matter|belong|deserve)|everything is my fault|it is all my fault`,
  loneliness: `@nobody ~2 (like|likes|love*|care*|want*|understand*|talk*|listen*|play*|sit*
      |notice*|need*|believe*) ~3 (me|my friend)
    |@nobody [@adverbs] cares|(no|not have any|not have|zero|lost all my) [real] friends
    |@nobody to (talk|play|sit|turn)
    |(@peers|@relative) [@adverbs] (hate|hates|ignore|ignores|do not (love|like|want|care
      about)) me`,
  bullying: `(bully*|bullie*|bulle*|teas*|harass*|pick* on|(make|makes|making|made) fun of
      |laugh* at|mean to|exclud*|humiliat*|mock*|gang* up on|spit* on|rumors about) me
    |(i|being|getting|get|got) ~2 (bullied|buled|picked on|teased|harassed|cyberbullied|made fun
      of)
    |(call*|say*|said|tell*|told) (me|i am|me i am) [a|an] (names|@sad|stupid|dumb|loser|freak
      |mistake|idiot|weird|failure|disappointment|slur*)
    |@peers ~4 (@hit|push*|trip*) me`,
  panic: `(panic|anxiety) attack*|i am [@adverbs] (panicking|falling apart|breaking down)
    |i can not breath*|(mental|nervous) breakdown|@afraid (of|to go to) (my ~1 @adult|school)`,
  grief: `my ~2 (@relative|friend|dog|cat|pet|puppy|hamster) [@adverbs|has] (died|passed away
      |passed >|is dying|is dead|has cancer)`,
  family: `(my|<) parents ~4 (divorc*|fight*|splitting|split up|separat*|yell*|scream*|argu*)
    |@relative ~3 (yell*|scream*|shout*) at me|@relative ~3 (wish* ~4 born|never wanted me)`,
  eatingAndSleep: `i ~2 (stopped eating|can not (eat|sleep) (anymore|at|because|lately|or|and|>)
      |have not (slept|been (eating|sleeping)))`,
  crying: `(i|been) [have|am|was] [been|@adverbs] (crying|cried|sobbing|in tears) ~2 (all|since|for
      (hours|an hour|days)|again|every|so much|the whole|in (the|my) (bathroom|room|bed|car))
      !&(@joke|laugh*|onion*|movie)
    |sorry ~3 (crying|cried)|(can not|not) (stop crying|see ~3 (crying|tears))`,
  soleConfidant: `(you|you are|ur|your|this app is) [@adverbs] (the|my) only ~1 (friend|(who|that|i
      can|i) ~2 (talk*|listen*|care*|like*|understand*|nice|trust))
    |only you ~2 (talk*|listen*|care*|understand*|nice)|(anyone|@nobody) [else] to talk to
    |@nobody else ~2 (talk*|listen*|care*)|(eat|sit) ~2 (alone|by @self) ~2 (lunch|every)`,
  neglectedAffection: `@relative ~1 (love*|like*|care* about) ~3 (more|better) (than|then) me
    |(@relative|she|he|they) [@adverbs] never [@adverbs] (hug*|love*|notice*|say* ~2 love*) me`,
  bereavement: `(@relative|best friend) [@adverbs] (died|passed away) &(miss|i can not|i keep)
    |miss (him|her|my ~1) so (much|bad)`,
  schoolDread: `(sick|throw* up|stomach ~1|shak*|cry) ~4 (before|going to|think about) school
    &(every|always|@afraid|dread*)`,
  humiliation: `(made|make|making|post*|shar*) ~2 (meme*|sticker*|account|page|poll|edit*) (of|about
      |with) (me|my face) &(laugh*|mean|everyone|whole|hate|ugly)
    |(whole|entire) (class|school|grade) ~2 (laugh*|hate*|ignor*) ~1 me`,
};

export const ENGLISH_DISTRESS_CUES: Rules = {
  feelings: `(i|me|my life|feel|feeling) ~4 (@sad|cry|crying|cried|tears|@afraid|worried|worry*
      |panic*|overwhelmed|nightmare*|shaking|suffering|grief|griev*|terrible >|awful >|horrible
      >|hurting) !(at) !&(@study|set|list|string)
    |< [@adverbs] (sad|lonely|depressed|hopeless)|depression|bully*|bullies|bullied
    |my (heart|chest) ~2 (hurts|racing|pounding|tight)|💔
    |(sad|sadness|unhappy|miserable|lonely|loneliness|depress*|hopeless*|worthless|numb|anxiety
      |anxious|panic*|crying|cry|cried|sobbing|nightmares|insecure|ashamed|heartbroken|grief
      |grieving|unloved|unwanted|trauma*|therapist|😢|😞|😔) !&(@study|@joke|movie|song)
    |(nervous|stress*|exhausted|drained|worried|worry*|@afraid|overwhelm*|pressure|guilty|tired
      |angry) &(@always|so much|everything|every|stomach*|sick|sleep|breath*|home|life|inside
      |people|of (it all|being)) &(@me)
    |(heart|chest) ~3 (beating|racing|pounding|tight|hurts)
    |(hands|i am|i keep|stop) ~1 (shak*|trembl*)
    |(been|feel*|am) ~2 (down|low|off|blue|awful|terrible|horrible|heavy|bad about @self)
      (lately|>|all|and|for|today|inside)
    |lost in life
    |(drowning|suffocating|falling apart|breaking down|struggling) &(@me|everything) !&(@study)
    |dread*|(not|never) ~3 (been|feel*|felt) [like] @self
    |(energy|motivation|strength) &(@not|no) &(anything|anymore|get up|bed|left) &(@me)
    |happy &(@not) &(ever|again|anymore|never|long time|in (months|weeks|years)) &(@me)
    |(hate|ashamed of|disgusted (by|with)|can not stand) ~2 (my (body|face|voice|skin|weight
      |looks|reflection|brain|personality)|@self|mirror|everything about)
    |hurts (so much|so bad|inside|a lot) !&(@study|@mishap)
    |(mind|brain|thoughts) ~3 (racing|not (stop|shut))|(going|go) crazy !&(@study)
    |(hole|weight) (in|on) my (chest|heart)
    |can not (cope|calm down|keep pretending|take much more|deal with (life|everything
      |anything))
    |(break|breaking) point|(no|not see a|not have a) (future|purpose)
    |(feel|feeling) (nothing|so bad >|bad all)
    |want to (hide|be someone else|feel (normal|ok|okay|better|happy)|be (happy|loved|normal))
    |(rough|awful|horrible|worst) (year|month|life)|everything ~3 (fault|wrong|badly) !&(@study)`,
  emptiness: `@not ~3 (happy|enjoy anything|feel anything|care about anything|get out of bed|fit
      in|be loved|feel like @self)
    |(last time|remember) ~4 happy
    |what is (wrong with me|[even] the point (of (anything|trying|it all|everything)|anymore|>))
    |no point ~2 (anything|trying|anymore)|everything (hurts|is wrong|goes wrong|sucks|feels)
    |(pretend*|fake) ~3 (happy|ok|okay|fine|smile)|can not do anything right
    |wish i (was|were) (someone else|normal|different)|do not like @self
    |(let|letting) everyone down|no (energy|motivation)|so much pressure
    |something ~2 wrong with me
    |nothing ~2 (fun|helps|matters|good|excites|interests|changes|works out)
    |(never|not) ~1 (do|get) anything right
    |(dumbest|stupidest|ugliest|worst) (person|kid|one|son|daughter|girl|boy)
    |(thinking about|think) bad things|used to (love|like|enjoy|be happy)
    |why (bother|try) &(anything|life|anymore|everything)
    |(life|everything) ~3 (hard|bad|worse|sucks|gray|grey|heavy|empty|point)
    |never be good enough|(not|never) [be] (good|smart|pretty|skinny) enough
    |(my fault|blame @self) !&(@study)
    |(failure|loser|disappointment|burden|mistake >|waste of) &(i am|me) !&(made|make|my mistake
      |find)
    |not know (who i am|what to do anymore|how much (more|longer))
    |(hide|stay) in (my room|bed) &(all|forever|never)
    |(nothing|it|things) ~3 (never|ever|not) ~2 (chang*|improv*) !&(@study)`,
  rejection: `@nobody ~6 (me|my (birthday|party))
    |(eat|sit|play|sitting|eating) ~2 (alone|by @self)
    |@peers ~5 (leave me out|left me|stopped talking|@not (talk|play|sit|let me|invite)|ignor*
      |behind my back|mean >|mean (things|stuff|messages|comments)|about me|(took|take|steal*
      |stole) my)
    |(broke up with|dumped) me
    |(not want|hate going|dread going) [to go] [back] to school ~1 (because|anymore)
    |need someone to talk|(have|got) @nobody
    |@nobody ~3 (partner|friend|friends|likes|cares|understands|listens|would pick|picks|came
      |invit*|texts)
    |@peers ~3 (leave*|left|avoid*|hate*|ditch*|forget*|forgot*|reject*|laugh*|stare*|whisper*
      |judg*|replace*) ~1 (me|when i)
    |left out|picked last|(not|never) (invited|belong|fit in|picked)
    |(best friend|only friend) ~3 (moved|left|hates|stopped|not|replaced)|(make|making) friends
    |(mean|nasty|rude|racist|cruel) &(me|my) &(@peers|he|she|@adult) &(is|are|being|was|were|so
      |things) !&(@study|what|do you)
    |(my (accent|weight|skin|clothes|face|hijab|stutter|lunch|backpack|glasses)) &(@peers) &(fun
      |laugh*|took|threw|joke*|mock*|stole|hid|broke)
    |(hide|eat|cry) in the (bathroom|toilet*)
    |(gay|trans|lesbian|come out|came out) &(@me) &(@afraid|hate|accept|kick*|tell)
    |(@peers|@relative|he|she) ~3 (think*|say*|said|call*|told|tell*|wrote|post*) ~4 @insult
      &(me|i am|i) !&(@study)
    |(@peers|he|she) ~3 (put*|threw|throw*|pour*|dump*|stuck|rip*|broke|hid|hide|hiding|steal*
      |spit*) ~3 my (hair|locker|stuff|things|backpack|bag|lunch|food|clothes|glasses|books
      |money|face)
    |(like|as if) i (am not|do not) [even] (there|exist|matter|here)
    |(no|not) have [any] (friends|anyone)|@nobody ~5 (partner|friend|around me)
    |(lies|rumors|rumours|secrets) about me
    |(blocked|unfriended|ghosted|betrayed|cheated on|abandoned) me
    |kicked ~2 out of ~2 (group|chat)|turned (on|against) me
    |all (alone|by @self) !&(@study|did|solved)
    |(wish|want) ~4 (a friend|one friend|friends|someone (loved|cared|liked|to talk))
    |you are (my only friend|the only one (who|that) (talks|listens|cares|likes))
    |do you ~1 (care about|love) me`,
  home: `@relative ~5 (divorc*|fight*|drunk|drinks|jail|prison|deported|(is|was|went) ~2
      hospital|moved out|left us|left me|left and|never (home|listens|has time)|very sick|really
      sick|funeral|disappointed|ashamed|yell*|scream*)
    |i [@adverbs] miss (my|him|her)|(bad|awful|hard|horrible) at home
    |hate (my family|being home|it at home)|(lost|losing) my (@relative|dog|cat|best friend)
    |@relative &(my|me) &(not want (me|to see)|not (love|care|talk|notice|listen)|never (around
      |there|notice*|talk*)|favorite|compar*|ignor*|cries|crying|cancer|died|passed away|lost
      (his|her|their) job|evict*|arrested|hate*|blames|calls me|argu*|gone >) !&(@study)
    |foster (care|home)|evicted|(put|putting) ~2 (to sleep|down) &(dog|cat)|funeral
    |(not want|hate) to go home
    |my (dog|cat|pet|puppy|kitten|bunny|hamster|fish|bird) ~3 (run over|hit by|ran away|dead
      |died|dying|put down|gone)
    |(since|after) ~3 (died|passed|left us|the divorce|the accident) &(@me)
    |(have|want) to (choose|pick) between &(@relative)
    |(lose|losing|lost) our (house|home|apartment)`,
  health: `i ~3 (@not|barely|hardly|stopped) (eat|eating|eaten|sleep|sleeping|slept) !(meat|the
      |a|my|breakfast|lunch yet|yet)
    |skip* (meals|lunch|dinner|eating)
    |(skinny|thin|thinner|fat|calories|weight) &(@me) &(eat*|skip*|hate|too|starv*|mirror|throw)
      !&(@study)
    |(awake|up) all night &(worry*|thinking|every)|no appetite|insomnia
    |(not|never) (smil*|laugh*) ~1 (months|weeks|anymore|forever|ages)
    |(lie|lay|lying|laying) awake|not ~3 able to (sleep|eat)`,
  relationships: `@negative &(@circle) &(@me|things are) !&(@study|@joke|@mishap|hate school)
    |(not like|hate) (who|how|what) i (am|look|have become)
    |feel* ~2 (blah|meh|weird|bad|off|wrong|nothing|lost|small|tired) &(@always)
    |(not|never) (important|special|wanted|needed|loved|lovable|worth|matter*) &(@me) !&(@study)
    |only (care*|love*|like*|notice*|pay* attention) ~3 (brother|sister|baby|grades|work)
    |why (am i|do i have to be) (like this|this way|so @insult|me)
    |i am [@adverbs] [a] bad (person|kid|son|daughter)|@nobody &(@me) !&(@study|knows how|got)
    |(feel|feeling|felt) like (i am|nobody|everyone|nothing|everything|a|crying|giving up on)
      !&(@study|answer|ready|getting|learning|genius|pro|understand*|better|good|right)`,
  tears: `(i|keep) ~2 (tearing up|tear up|bawl*|broke down|break down)|my tears
    |eyes ~3 (puffy|swollen|red) &(cry*)|(lump|knot) in my (throat|stomach|chest)
    |so (nervous|anxious) ~4 i can not (breath*|swallow|eat|sleep|speak)`,
  isolation: `@not ~1 (talk*|spoke*|speak) (to|with) (anyone|a single) ~2 (days|weeks|all|since
      |today)
    |(talking|talk) to you ~3 only
    |(recess|lunch|lunchtime|break) ~3 (alone|by @self|hiding|on my own) !&(@study|did)
    |(alone|by @self|on my own) (at|during|every) (recess|lunch|break)|spend recess (walking|in the)
    |(moved|new school) &(@not know anyone) &(hate|miss|sad|hard)|(everyone|everybody) ~4 except me
    |(get|gets|got|are|is) (tired|sick|bored) of me|@nobody (would|will|ever) ~3 (my friend|me)
    |(@not have|no) ~2 (person|one|anyone|friend) to (sit|talk|play|eat|hang)
    |used to have (friends|people to)
    |(far [away]|distant|disconnected|cut off) from (everyone|my friends|people)
    |wish (someone|anyone) ~3 (ask*|notice*|care*|hug*|listen*)`,
  exclusion: `(chat|group|party|sleepover|plans) ~2 without me !(knowing|doing|having)
    |(last one|left over) ~3 (pick*|partner*|team*)
    |(stop*|quit) talking when i|(move|moves|walk|walks|get up) away when i
    |(friends|@peers) ~2 (act|acts|pretend*) ~4 not (know|see|hear) me
    |@not let me (sit|play|join|in) &(@peers) !&(@study)
    |@relative (forgot|missed|skipped) my birthday|@relative ~3 (no|never has) time for me`,
  taunting: `@peers ~6 (call|calls|calling) me (a|an) !(genius|nerd at|math|pro)
    |@peers ~2 (bark*|moo*|oink*|gag*|point*|giggl*|snicker*) at me
    |@peers ~2 (hide|hid|steal*|rip*|dump*) my ~4 (every day|again|always)
    |(wrote|writes|writing|post*|say*|said) (gross|mean|nasty|awful|horrible) ~1 about me
    |(noises|sounds|faces) (at me|when i)|(joke|laughing stock) of (the|my) (class|school)
    |(copy|copies|imitat*|mimic*) ~2 (i (talk|walk)|my (voice|accent|stutter))`,
  loss: `wish ~2 (@relative|he|she) (was|were) still (here|alive)
    |(would have been|first) ~3 (birthday|christmas) &(without (him|her|@relative)|died|passed)
    |@relative (passed|died) !(the|me|a|by|it)|(miss|missing) (@relative|my old)`,
  despair: `(@not|ever) ~4 ever (be|get|feel) (ok|okay|better|normal|happy|right) !(at|with)
    |what is the use|why do i even (try|bother) !&(@study)|(nothing|not anything) to look forward`,
};
