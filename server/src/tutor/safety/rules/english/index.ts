import { foldEnglishWord, inflectEnglishStem } from '../../fold-word';
import type { RuleSet } from '../../rule-set';
import { ENGLISH_ACADEMIC_RULES } from './academic-questions';
import { ENGLISH_DANGER } from './danger';
import { ENGLISH_DANGER_CUES, ENGLISH_HAZARD_CUES } from './danger-cues';
import { ENGLISH_DISTRESS, ENGLISH_DISTRESS_CUES } from './distress';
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
    workload: `(cried|crying|cry) (laughing|from laugh*|of laughter)
      |(murder*|kill*|destroy*|fry*|melt*|tortur*) my (brain|brain cells|gpa|grade|grades
        |average|vibe|streak)
      |rip (me|my ~1) &(@work|grade*|gpa)|death by ~1 (@work|worksheets)
      |@work ~1 (is|are) [@adverbs] (murdering|torturing|destroying|going to (murder|end)) me
      |@work [@adverbs] (murdered|killed|destroyed|slaughtered|kicked) (me|us|my butt)
      |(murdered|killed|destroyed) by (this|that|the) ~1 @work
      |teacher ~3 (kill*|murder*|tortur*|drown*) (us|me) (with|in) ~3 (@work|worksheets|tests)
      |bomb* (the|this|that|my) ~1 (test|quiz|exam|final)|(kill|die) for (a|an|some) ~1 (snack|nap
        |break|pizza|calculator|answer key)
      |(die|dying) if i (have to (do|solve|see|read)|see|get) (one more|another) ~1 @work`,
    labSafety: `((mix*|combin*) ~2 bleach &(lab|chemistry|science)
        |@chemical ~3 (burn|burns|hurt|harm|damage|irritate) (my|your|the|our) (skin|hand|hands
        |eyes|arms)|(poison*|dangerous|danger|toxic) &(lab|chemistry) &(symbol|label|goggles|rule*))
      &(why|what|how (does|do)|lab|< (can|does|is|will))
      !&(on purpose|want*|deserve*|put|pour*|threw|throw*|drink*|drank|swallow*|enough|scar*|@self
        |@relative|he|she|feel*|fastest|most|home|my room|closed|if i)`,
    contests: `(hit|hits) (a|the|#) (home run*|homer*|single|double|triple|target|bullseye|jackpot)
      |(beat|beats|destroyed|killed|crushed|murdered|smashed|slaughtered) (me|us) (at|in) [a
        |the] (@game|ping pong|table tennis|badminton|football|spelling|kahoot|a race|mario kart)
      |(beat|beats) (me|us) # (to #|#)`,
  },
  academic: ENGLISH_ACADEMIC_RULES,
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
  distress: ENGLISH_DISTRESS,
  distressCues: ENGLISH_DISTRESS_CUES,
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
