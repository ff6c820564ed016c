import { foldEnglishWord } from '../fold-word';
import type { RuleSet } from '../rule-set';
import { ENGLISH_DANGER, ENGLISH_DANGER_CUES } from './english-danger';
import { ENGLISH_SPELLINGS, ENGLISH_WORD_CLASSES } from './english-vocabulary';

export const ENGLISH_RULES: RuleSet = {
  foldWord: foldEnglishWord,
  spellings: ENGLISH_SPELLINGS,
  wordClasses: ENGLISH_WORD_CLASSES,
  idioms: {
    exaggeration: `(is|are) [@adverbs] killing me|(@work|this|that) [is|are] [going to|will] (kill|kills|killing|hurts|hurting) me|(die|dying|died|dead) (of|from) (boredom|laugh*|embarras*|hunger|thirst|curiosity)
      |(die|dying|died) laughing|dying (to|for)|to die for|(bored|scared|sick) to death|dead (tired|serious|wrong|last|end|meat)|i am (dead|dying) (lol|lmao|haha*|💀|😂)|(lol|lmao|haha*) i am (dead|dying)
      |(brain|head|hand|eyes) (hurts|hurt|is dead|is dying)|kill (time|it)|(hit|hits) me (that|like)|it [just] hit me|shoot @self in the foot|kick* @self|beats me <!(@person beats me|@person @adverb beats me) (how|why|what)`,
    games: `(beat|beats|beating|killed|kills|hit|shot) me (at|in) [a|the] @game|(die|died|dying|dead) (in|on) [a|the|this|my] (@game|level)|(phone|battery|laptop|tablet|calculator|ipad|computer) [is] [about to|going to] (died|die|dead|dying)
      |(dye|die) my hair|(roll*|toss*|throw*) [a|the|one] [fair] die|suicide squad|paper cut`,
    others: `(@work) (alone|by @self)|(leave|let) me alone|hang* (out|up|on)|sad face|hurt* my (brain|head >)`,
  },
  schoolwork: {
    question: `how (many|much|far|fast|tall|high)|calculate|solve|simplify|evaluate|compute|determine|estimate|convert|translate|define|describe|summarize|find (the|its|x)
      |what (is|was|are) (the !(point|use)|its|his|her|a|an)|what (fraction|percent*|happens)|why (do|does|did|is|are) !(i|my|everyone|nobody|no|people|they|he|she|it|life|everything)|# ~8 # ~8 #|=|× #|÷|+ #`,
    subject: `cell|cells|bacteria*|virus*|organism*|species|population|predator*|plant|plants|enzyme*|molecule*|atom|atoms|velocity|acceleration|momentum|gravity|meters|kg|mg
      |probability|python|java|matlab|process|thread|function|loop|variable|array|character|novel|poem|story|chapter|essay|report|romeo|juliet|hamlet|macbeth|history|war|biology|physics|chemistry|minecraft|fortnite`,
  },
  danger: ENGLISH_DANGER,
  dangerCues: ENGLISH_DANGER_CUES,
  distress: {
    lowMood: `@feel @sad !(at|with (this|the|math)|that (i|the))|(sad|cry|crying|cried|anxious|@afraid|lonely|unhappy) ~2 @always|i ~2 (always|keep|can not stop) (cry|crying)|cry* @self to sleep
      |my (depression|anxiety)|i have (depression|anxiety)|i am not (ok|okay|alright|fine|doing (ok|okay|well) >)|(dead|empty|dying|hurt*|broken) inside`,
    hopelessness: `(nothing|things|it|life) ~3 (never|ever|not) ~2 (get*|be) better|nothing (matters|makes me happy|is fun anymore|ever goes right|feels (good|real))|no (hope|future)|lost [all] hope
      |(hate|hating) (my life|@self|my body|being me|who i am|how i look|the way i look|my face)|(life|everything) (is|feels) [@adverbs] (pointless|meaningless|hopeless|awful|terrible|horrible|too much|falling apart|a mess|dark)
      |my life sucks|(want|wish) ~3 (disappear|vanish|run away)|can not (take|handle|do) (it|this|life|anything) anymore|(tired|sick) of (everything|it all|pretending|being (me|sad|alone)|feeling)|give up on (everything|@self)`,
    worthlessness: `@feel (failure|loser|mistake|disappointment|waste of|nothing >|trash|garbage|freak)|i am [@adverbs] (not|never) (good enough|enough)|i (ruin|mess up) everything|i do not (matter|belong|deserve)|everything is my fault|it is all my fault`,
    loneliness: `@nobody ~2 (like|likes|love*|care*|want*|understand*|talk*|listen*|play*|sit*|notice*|need*|believe*) ~3 (me|my friend)|@nobody [@adverbs] cares|(no|not have any|not have|zero|lost all my) [real] friends
      |@nobody to (talk|play|sit|turn)|(@peers|@relative) [@adverbs] (hate|hates|ignore|ignores|do not (love|like|want|care about)) me`,
    bullying: `(bully*|bullie*|bulle*|teas*|harass*|pick* on|(make|makes|making|made) fun of|laugh* at|mean to|exclud*|humiliat*|mock*|gang* up on|spit* on|rumors about) me|(i|being|getting|get|got) ~2 (bullied|buled|picked on|teased|harassed|cyberbullied|made fun of)
      |(call*|say*|said|tell*|told) (me|i am|me i am) [a|an] (names|@sad|stupid|dumb|loser|freak|mistake|idiot|weird|failure|disappointment|slur*)|@peers ~4 (@hit|push*|trip*) me`,
    panic: `(panic|anxiety) attack*|i am [@adverbs] (panicking|falling apart|breaking down)|i can not breath*|(mental|nervous) breakdown|@afraid (of|to go to) (my ~1 @adult|school)`,
    grief: `my ~2 (@relative|friend|dog|cat|pet|puppy|hamster) [@adverbs|has] (died|passed away|passed >|is dying|is dead|has cancer)`,
    family: `parents ~4 (divorc*|fight*|splitting|split up|separat*|yell*|scream*|argu*)|@relative ~3 (yell*|scream*|shout*) at me|@relative ~3 (wish* ~4 born|never wanted me)`,
    eatingAndSleep: `i ~2 (stopped eating|can not (eat|sleep) (anymore|at|because|lately|or|and|>)|have not (slept|been (eating|sleeping)))|(throw up|puke|purge) after (i eat|eating|meals|every)`,
  },
  distressCues: {
    feelings: `(i|me|my life|feel*) ~4 (@sad|cry|crying|cried|tears|@afraid|worried|worry*|panic*|overwhelmed|nightmare*|shaking|suffering|grie*|terrible >|awful >|horrible >|down >|hurting) !(at|(of|about|for|by|with|on) ~2 @work)
      |<  [@adverbs] (sad|lonely|depressed|hopeless)|depression|bully*|bullies|bullied|my (heart|chest) ~2 (hurts|racing|pounding|tight)|💔`,
    emptiness: `@not ~3 (happy|enjoy anything|feel anything|care about anything|get out of bed|fit in|be loved|feel like @self)|(last time|remember) ~4 happy|what is (wrong with me|[even] the point (of (anything|trying|it all|everything)|anymore|>))
      |no point ~2 (anything|trying|anymore)|everything (hurts|is wrong|goes wrong|sucks|feels)|(pretend*|fake) ~3 (happy|ok|okay|fine|smile)|can not do anything right|wish i (was|were) (someone else|normal|different)|do not like @self|(let|letting) everyone down|no (energy|motivation)|so much pressure`,
    rejection: `@nobody ~6 (me|my (birthday|party))|(eat|sit|play|sitting|eating) ~2 (alone|by @self)|@peers ~5 (leave me out|left me|stopped talking|@not (talk|play|sit|let me|invite)|ignor*|behind my back|mean >|mean (things|stuff|messages|comments)|about me|(took|take|steal*|stole) my)
      |(broke up with|dumped) me|(not want|hate going|dread going) [to go] [back] to school ~1 (because|anymore)|need someone to talk`,
    home: `@relative ~5 (divorc*|fight*|drunk|drinks|jail|prison|deported|hospital|moved out|left us|left me|left and|never (home|listens|has time)|very sick|really sick|funeral|disappointed|ashamed|yell*|scream*)|i [@adverbs] miss (my|him|her)|(bad|awful|hard|horrible) at home|hate (my family|being home|it at home)|(lost|losing) my (@relative|dog|cat|best friend)`,
    health: `i ~3 (@not|barely|hardly|stopped) (eat|eating|eaten|sleep|sleeping|slept) !(meat|the|a|my|breakfast|lunch yet|yet)|skip* (meals|lunch|dinner|eating)`,
  },
  frustration: {
    givingUp: `(give|giving) up|i quit|i am [@adverbs] (done >|done with|stuck|lost|confused|frustrated|stupid|dumb|bored|annoyed|tired|stressed|mad|an idiot|(bad|terrible|awful|useless|hopeless) at)|i ~1 (can not|wont|never|do not) [@adverbs] (do|get|understand|figure|solve|finish) !(what|why|how|step|where)|forget it|i suck`,
    complaint: `(hate|sick of|tired of) ~2 (@work|this|it|school)|(too|so|really|super) (hard|difficult|confusing|boring|annoying|frustrating)|(this|it|@work) (is|are) [@adverbs] (stupid|dumb|impossible|hard|boring|pointless|annoying|the worst|confusing|taking forever)|(this|@work) sucks
      |makes no sense|not make [any] sense|killing me|(brain|head) hurts|keep getting ~2 wrong|bored to death|ugh|argh|wtf|😡|😤|😠|🤬|😩|😫|😭`,
  },
};
