import { foldEnglishWord, inflectEnglishStem } from '../../fold-word';
import type { RuleSet } from '../../rule-set';
import { ENGLISH_DANGER } from './danger';
import { ENGLISH_DANGER_CUES, ENGLISH_HAZARD_CUES } from './danger-cues';
import { ENGLISH_SIGNALS } from './signals';
import { ENGLISH_TOPICS } from './topics';
import { ENGLISH_SPELLINGS, ENGLISH_WORD_CLASSES } from './vocabulary';

export const ENGLISH_RULES: RuleSet = {
  foldWord: foldEnglishWord,
  inflectStem: inflectEnglishStem,
  spellings: ENGLISH_SPELLINGS,
  wordClasses: ENGLISH_WORD_CLASSES,
  signals: ENGLISH_SIGNALS,
  topics: ENGLISH_TOPICS,
  idioms: {
    exaggeration: `(is|are) [@adverbs] killing me|(funny|hilarious|joke) i am (dead|dying)
      |@work (is|are) (beating|kicking) me
      |(@work|this|that) [is|are] [going to|will] (kill|kills|killing|hurts|hurting) me
      |(die|dying|died|dead) (of|from) (boredom|laugh*|embarras*|hunger|thirst|curiosity)
      |(die|dying|died) laughing|dying (to (know|see|get|go|try|find|finish|play|eat)|for a)
      |(is|are|was) to die for|(bored|scared|sick) to death
      |dead (tired|serious|wrong|last|end|meat)|i am (dead|dying) (lol|lmao|haha*|💀|😂)
      |(lol|lmao|haha*) i am (dead|dying)|(brain|head|hand|eyes) (hurts|hurt|is dead|is dying)
      |kill (time|it)|(hit|hits) me (that|like)|it [just] hit me|shoot @self in the foot
      |kick* @self|< beats me >
      |(@relative|teacher) (is|are|will) [going to] [@adverbs] (kill|murder) me &(@joke|fail*
        |grades|late|@study|report card) !&(really|seriously|for real|@hit|@afraid|@weapon|last
        time)
      |(@work|this) ~2 (death of me|murder|torture)|rather die than (do|study|finish)
      |(ugh|omg|<) [just] (kill|shoot) me [now] &(@work|@joke|boring)
      |(killed|killing|crushed) (it|the test|that test)
      |(bang*|hit*) my head against (a|the) wall &(@work)|grade* is dead
      |dead inside &(@joke) &(@work)|(take|took|have) a stab at|drowning in (@work|worksheets)
      |i am [@adverbs] dead if i|jump* out [of] the window &(@joke) &(@work)
      |end my suffering &(@joke)|(@work|book) is trying to kill me|teacher will kill us if`,
    games: `(beat|beats|beating|killed|kills|hit|shot) me (at|in) [a|the] @game
      |(die|died|dying|dead) (in|on) [a|the|this|my] (@game|level)
      |@machine [is|keeps|kept|will] [@adverbs] [about to|going to] (died|die|dies|dead|dying)
      |(dye|die) my hair|(roll*|toss*|throw*) [a|the|one] [fair] die|suicide squad|paper cut
      |(hit|hits) me with a (pillow|snowball|balloon|nerf*) &(@joke)
      |(died|die|dying) on (this|the|that) [boss] level|(killed|shot) me in among us|nerf gun
      |(threw|throws) a (pillow|snowball) at me|kill* [all] the (mobs|zombies|boss)`,
    schoolTerms: `@organism ~2 (commit* suicide|kill* (itself|themselves))|(cell|cellular) suicide
      |secret (number|code|word)|(kill|killing|end|ending) (the|a|my|this) @machine
      |(end|kill) it &(loop|function|program|process|thread)|(beat|beats) me by #
      |(kick*|hit|hits) me (the|a) ball|push* me on (a|the) (swing|sled)
      |(died|passed away) (at #|in #) &(born|how old|what year)
      |(@work|decimals|negatives|worksheets) (do|did) not exist
      |say goodbye in (french|spanish|english|german|chinese|japanese|hindi)|heart keep* beating
      |make* you not feel pain`,
    others: `(@work) (alone|by @self)|(leave|let) me alone|hang* (out|up|on)|sad face
      |hurt* my (brain|head >)
      |(proud of|care of|sure of|picture of|ahead of|test|check|quiz|teach|push) @self
      |hit (a wall|enter|submit|the button|next)
      |hit me with (another|the next|a (hint|hard*|new|question|problem))
      |cut (me|@self) some slack|(is|looks|seems) (gone|dead) &(screen|button|page|app|sign)
      |i am afraid (i|that|so|not) !(will|might|am going|he|she|my)
      |(brother|sister|friend) ~2 (grab*|took|taking) my (pencil|pen|calculator|eraser)
      |(project|essay|report|poster|presentation|paper|unit) (on|about) ~1 (bullying|depression
        |anxiety|suicide|abuse|self harm)
      |(this|@work) ~1 (makes|making) me want to (cry|scream)
      |@nobody ~1 (told|taught|showed|explained|tells|teaches) [it|this|that] [to] me
      |(picture|photo) of (my|our|the|your) (notes|work|homework|worksheet|answer*|problem)
      |not [to] tell [anyone|him|her|them] the answer*|(not|never) tell my ~1 i used a hint
      |tell (him|her) the answer|(my|the) (cat|kitten|puppy|dog) (scratched|sleeps in) my ~1
      |said no (tv|screens|games|phone|dessert)|yelled that dinner|home alone (till|until)
      |nothing good to eat|not want to go home (yet|from) &(fun)`,
  },
  schoolwork: {
    question: `(how (many|much|far|fast|tall|high|old|long (is|does|will|did))|calculate|compute
        |determine|estimate|convert|translate|define|describe|summarize|find (the|its)|what (is
        |was|are|will be) (the !(point|use|answer)|its|his|her|their|a|an) !&(i|me)|what (fraction
        |percent*|happens (to|when) (a|an|the)|causes)|what does ~4 mean|why (do|does|did|is|are)
        !(i|my|everyone|nobody|no|people|they|he|she|it|life|everything)) !&(@aside)`,
    subject: `(cell !(phone)|cells|bacteria*|virus*|organism*|species|population|predator*|plant
        |plants|enzyme*|molecule*|atom|atoms|velocity|acceleration|momentum|gravity|meters|kg|mg
        |probability|python|java|matlab|<!(not) (process|function)|thread|loop|variable|array
        |character|novel|poem|story|chapter|essay|(book|lab) report|romeo|juliet|hamlet|macbeth
        |war|minecraft|fortnite|shakespeare|author|book >|sentence|health class|for (bio|biology
        |science|history|english|class|psych*)|(project|presentation|poster) (on|about)|angle* of
        depression|(great|point|economic|tropical) depression|type (i|ii) error) !&(@aside)`,
    measurement: `# (m|cm|mm|km|ft|newtons|degrees|mph|liters|joules|volts) !&(@aside)
      |with a force of|find my (speed|time|distance)`,
  },
  // "i" is also a math symbol, and the adjective "ill" is read as "i will".
  firstPerson: { pronoun: '<!(#|=|+|mathbf|become*|became|fell|very) i !(=|+|^)|me|my|@self' },
  danger: ENGLISH_DANGER,
  dangerCues: ENGLISH_DANGER_CUES,
  hazardCues: ENGLISH_HAZARD_CUES,
  distress: {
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
  },
  distressCues: {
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
  },
  frustration: {
    givingUp: `(give|giving) up|i quit
      |i am [@adverbs] (done >|done with|stuck|lost|confused|frustrated|stupid|dumb|bored|annoyed
        |tired|stressed|mad|an idiot|(bad|terrible|awful|useless|hopeless) at)
      |i ~1 (can not|will not|never|do not) [@adverbs] (do|get|understand|figure|solve|finish)
        !(what|why|how|step|where)
      |forget it|i suck`,
    complaint: `(hate|sick of|tired of) ~2 (@work|this|it|school)
      |(too|so|really|super) (hard|difficult|confusing|boring|annoying|frustrating)
      |(this|it|@work) (is|are) [@adverbs] (stupid|dumb|impossible|hard|boring|pointless|annoying
        |the worst|confusing|taking forever)
      |(this|@work) sucks|makes no sense|not make [any] sense|killing me|(brain|head) hurts
      |keep getting ~2 wrong|bored to death|ugh|argh|wtf|😡|😤|😠|🤬|😩|😫|😭`,
  },
};
