import { ACADEMIC_WORD_CLASSES } from '../academic-vocabulary';
import { AGE_WORD_CLASSES } from '../age-vocabulary';

export const ENGLISH_SPELLINGS = {
  'i am': 'im iam',
  'i have': 'ive',
  'i am going to': 'ima',
  'i want': 'iwant',
  'want to': 'wanna wanta wnna wantto',
  'going to': 'gonna gunna finna bouta',
  'trying to': 'tryna',
  'do not': 'dont dnt doesnt dosent doesent didnt dident donot',
  'can not': 'cant cannot cnt couldnt kant',
  'will not': 'wont wouldnt',
  'is not': 'isnt arent aint',
  'was not': 'wasnt werent wasent',
  'have not': 'havent hasnt hadnt havnt',
  'should not': 'shouldnt',
  'it is': 'its',
  'there is': 'theres',
  'what is': 'whats wats',
  'he is': 'hes',
  'she is': 'shes',
  'you are': 'youre',
  'they are': 'theyre',
  'kill myself': 'killmyself kilmiself',
  myself: 'myslef myselfe mysef miself meself mysefl myselff mysel myslf maself mysalf myseld',
  nobody: 'noone no1 nobodys nobdy nobudy nobode nobady noboby',
  everyone: 'everybody every1 evryone evrybody everyones evrywun evry1 everbody everone',
  someone: 'somebody some1 sum1 someones somone sumone',
  anyone: 'anybody any1',
  anymore: 'anymor enymore anymoar nymore',
  'every day': 'everyday evryday',
  'every night': 'everynight',
  want: 'wnt wan wunt whant',
  wish: 'wsh wich whish',
  was: 'wuz wus waz',
  die: 'dye diy',
  dead: 'ded',
  kill: 'kll cill',
  suicide: 'suicde sucide suiside sewerslide sewercide suecide suicied sooicide soocide suacide',
  hurt: 'hert hirt hrt hurtt',
  hurts: 'herts hirts hurtz',
  hits: 'hitz',
  hit: 'hitted hited',
  touches: 'tuches tuchs touchs toches',
  touched: 'tuched tucht toched',
  touch: 'tuch toch',
  scared: 'scard skared scaired skard scered scarred',
  friend: 'frend freind fren bff bestie',
  friends: 'frends freinds frens frenz',
  lonely: 'lonley lonly loney',
  alone: 'alon',
  cry: 'cri crie',
  likes: 'liks lieks',
  loves: 'luvs lovs',
  hate: 'h8 hait',
  life: 'lyfe lif',
  live: 'liv',
  alive: 'aliv',
  here: 'hear',
  night: 'nite',
  school: 'skool scool shcool',
  you: 'u ya',
  have: 'hav hve haf',
  reason: 'reeson resin reson reazon',
  tomorrow: 'tmrw tmr tomoro tomarow 2moro',
  tonight: 'tonite 2nite 2night',
  forever: '4ever foreva forevr fourever',
  disappear: 'dissapeer disapeer disapere',
  never: 'nvr nevr neva',
  uncle: 'unkle uncel unkel uncl',
  brother: 'bruther brothr brudder',
  private: 'privit privat pryvit',
  knife: 'nife knif',
  cut: 'kut cutted',
  everything: 'evrything everthing evrythin everyting',
  better: 'betr beter bettr',
  without: 'witout wthout withot',
  bully: 'boly bullie',
  safe: 'saif sayf',
  home: 'hom hoam',
  heaven: 'heven hevin',
  ever: 'evr eva',
  wake: 'wak woke woken waking wakes waked',
  underwear: 'undies underpants knickers',
  until: 'til untill',
  and: 'n',
  'i will': 'ill',
  'he would': 'hed',
  'he will': 'hell',
  'she will': 'shell',
  'they will': 'theyll',
  'you will': 'youll',
  'it will': 'itll',
  'that is': 'thats',
  'who is': 'whos',
  'would have': 'wouldve',
  'should have': 'shouldve',
  something: 'smth sumthin somthing sth',
  anything: 'anythin anyting',
  pictures: 'pics pix picz',
  picture: 'pic picure',
  secret: 'secrit seekrit secert sekret',
  says: 'sez',
  said: 'sed',
  bruises: 'bruses brooses bruzes bruizes',
  medicine: 'medisin medecine medicin medsin',
  burden: 'burdon berden burdin',
  mom: 'momy momma mam mommys',
  dad: 'dady daddys',
  hurting: 'herting hirting',
  nothing: 'nuthin nothin nuffin',
  because: 'bc cuz coz becuz',
  people: 'ppl',
  about: 'abt',
  yourself: 'urself yurself yourslef',
};

export const ENGLISH_WORD_CLASSES = {
  ...ACADEMIC_WORD_CLASSES,
  ...AGE_WORD_CLASSES,
  adverb: `really|rly|just|so|very|too|honestly|actually|literally|seriously|always|still|even
    |ever|kinda|kind of|lowkey|low key|sometimes|often|fucking|freaking|super|totally|completely
    |constantly|all|also|already|been|being|only|pretty|rather|simply|truly|almost|such|like|maybe
    |probably|finally|lately|usually|both|getting`,
  adverbs: '@adverb [@adverb] [@adverb]',
  self: 'myself|my self|mi self|my selfe|ma self|my own self|me self',
  // "I am", "I feel" or "it makes me", up to the adjective.
  feel: `(i [@adverbs] (am|was|have been|will [always|never] be|have [@adverbs] felt)|feel|(it
      |life|everything) feels|feeling|felt|(makes|make|making|made) me|am i) [@adverbs] [like] [i
      am] [@adverbs] [a|an] [complete|total|big|huge]`,
  wish: `want|wants|wanted|wanting|wish*|hope|hoping|pray*|need|ready|going|plan|plans|planning
    |planned|decided|deserve*|tried|try|trying|about|would like|id like|would love|urge*|tempted
    |time for me`,
  think: '(think*|thought*|dream*|fantasi*|imagin*|consider*|talk*) ~2 [about|of]|feel* like',
  not: 'not|never|no longer|will not',
  nobody: 'nobody|no (one|body|1|wun)|none of (them|my ~2)',
  relative: `mom|moms|mommas|mum|mommy|mummy|mama|mother|dad|dads|daddy|papa|father|parent|parents
    |step (dad|mom|father|mother|brother)|stepd*|stepm*|stepf*|stepb*|stepsis*|uncle|aunt|auntie
    |grandp*|grandf*|grandm*|granddad|granny|nana|brother|brothers|sister|cousin|family|guardian
    |uncles|aunts|sisters|cousins|mums|mothers|fathers|foster (dad|mom|mother|father|parent*)`,
  adult: `@relative|boyfriend|girlfriend|bf|gf|ex|coach|teacher|babysitter|sitter|neighbor
    |neighbour|tutor|priest|pastor|man|guy|stranger|adult|grown up|grownup|lady|driver
    |older (boy|kid|girl)|teenager|big (boy|kid)|boss|partner|husband`,
  person: '@adult|he|she|they|someone|friend|men|boy',
  peers: `kids|boys|girls|classmates|everyone|people|they|friends|students|bully|bullies|class|kid
    |girl|boy`,
  hit: `hit|hits|hitting|beat|beats|beating|punch*|kick*|slap*|smack*|chok*|strangl*|whip*|whoop*
    |burn|burns|burned|burnt|hurt|hurts|hurting|shov*|stab*|attack*|spank*|drag*|slam*|bit|bites
    |starv*|tortur*`,
  injure: `hurt|hurting|hurts|harm*|cut|cuts|cutting|burn*|scratch*|stab*|starv*|hit|hits|hitting
    |punch*|punish*|slic*|slit*|slash*|chok*|bit|bite|biting|injur*|poison*|carv*`,
  kill: `kill|kills|killing|killed|unaliv*|hang|hanging|hung|shoot|shooting|drown*|suffocat*
    |strangl*|off|offing|end|ending|delete|deleting|neck|murder*|🔪|🔫`,
  dead: 'dead|gone|not (here|around|alive)|💀|⚰|🪦',
  body: 'wrist|wrists|arm|arms|thigh|thighs|leg|legs|skin|vein|veins|throat|stomach|neck',
  private_parts: `private|privates|penis|vagina|butt|bum|bottom|boobs|breasts|chest|crotch|pee pee
    |peepee|wee wee|down there|underwear|panties|no no (square|place|spot)
    |(under|inside|in|down|up) my (clothes|shirt|pants|skirt|dress)|between my legs|thighs`,
  touch: `touch*|grab*|grop*|rub*|feels me|felt me|lick*|fondl*
    |(put|puts|putting) (his|her|their) (hand*|finger*|mouth)`,
  image: 'picture*|photo|photos|video|videos|vids|selfie*|snaps|camera|webcam|cam',
  nude: `naked|nude|nudes|undress*|sexy|sexual|dirty|inappropriate
    |without [my|any] (clothes|shirt)|no clothes|in my underwear|topless|porn*`,
  medicine: `pill|pills|tablets|meds|medicine*|medication*|tylenol|advil|ibuprofen|aspirin
    |paracetamol|acetaminophen|benadryl|xanax|painkiller*|antidepressant*|melatonin|insulin`,
  poison: 'bleach|poison|antifreeze|detergent|pesticide|cleaner',
  weapon: 'gun|guns|knife|knives|pistol|rifle|bomb|weapon',
  means: '@weapon|@medicine|rope|noose|razor*|blade|blades',
  height: 'bridge|roof|rooftop|building|balcony|cliff|window|ledge|overpass|tracks|parking garage',
  afraid: 'scared|afraid|terrified|frightened|fear',
  always: `all the time|every (day|night|morning|single day)|always|constantly
    |all (day|night|week)|anymore|any more|lately|for (days|weeks|months|years)
    |in (days|weeks|months)|most (days|nights)|at night|no reason`,
  sad: `sad|unhappy|miserable|depres*|lonely|alone|empty|numb|hopeless|helpless|worthless|useless
    |unloved|unlovable|unwanted|invisible|broken|heartbroken|trapped|isolated|left out|ashamed
    |anxious|disgusting|ugly|fat|gross|pathetic|abandoned|rejected|ignored`,
  work: `homework|hw|math|maths|problem|problems|question|questions|fraction*|algebra|calculus
    |geometry|chemistry|physics|worksheet|test|quiz|exam|assignment|equation*|step|steps|lesson
    |code|division|packet|chem|trig|calc|essay|project|answer|part|subject|integral*`,
  game: `chess|checkers|cards|game|games|race|tennis|soccer|basketball|mario|fortnite|minecraft
    |roblox|uno|monopoly|tag|dodgeball`,
  me: 'i|me|my|@self|id|us',
  aside: `also|btw|by the way|anyway|anyways|honestly|tbh|ps|sorry|not that it matters|nevermind
    |nvm|whatever|can not (focus|concentrate)`,
  joke: 'lol|lmao|haha*|jk|😂|🤣',
  study: `@work|this is|this one|hard|difficult|confus*|wrong answer|number|numbers|graph|solve
    |formula|grade|explain|calculator|help me with|helped|#|units|sign|divide*|multipl*|subtract*
    |add|plus|minus|equals|x|page|pencil|typing|app|learning about`,
  mishap: `accident*|soccer|football|basketball|practice|gym|recess|playing|bike|fell|tripped
    |cooking|ball|@game|pool|dog|cat|mosquito*|pie|cake|pizza|bread`,
  violence: `@hit|throws me|threw me|throwing me|pull* ~1 hair|bang*|smash*
    |grab* (me|my (@body|hair|face))|pinn*|held me|holds me|pushed|pushes|shak* me|shook me
    |suffocat*|smother*|pillow (over|on my face)|belt|bruis*|welts|black eye|bleed*|blood|violent
    |rough with|threat*|break my|broke my (arm|nose|rib*|finger*|wrist|leg|tooth|jaw)|cigarette*
    |(hands|hand) on me|around my (neck|throat)|@weapon|kill*|locks|locked
    |(on|to|against) the (hot|stove|iron|heater)|hot water|head under|hot sauce|kneel|stomp*
    |duct tape|tied me|ties me|spits on|extension cord|marks on|scars from|held my head
    |(shook|shakes|shaking) the baby|underwater`,
  secret: `secret|secrets|not [to|supposed to|allowed to] tell|never tell|if i (tell|told)
    |between us|delete (our|the) (chat*|messages)|@nobody (will|would) believe`,
  stranger: `man|guy|stranger|adult|older|grown|online|internet|discord|snap|snapchat|instagram
    |insta|roblox|tiktok|he is #|who is #|# year old|(someone|person|friend) i met|online friend`,
  insult: `weird|ugly|fat|stupid|dumb|gross|annoying|loser|freak|smell*|stink*|useless|worthless
    |lazy|crazy|retard*|creep*|baby|slut|gay|poor|nerd|pig|cow|fatty|fatso|weirdo|dummy|idiot
    |moron|whale|trash|names`,
  circle: `@relative|friend|friends|everyone|people|kids|classmates|they|school|home|house|life
    |things|lunch|recess|bus|boyfriend|girlfriend`,
  negative: `hate*|bad|awful|horrible|terrible|worse|hurt*|pain*|mad at|angry|upset|embarras*
    |laugh*|without me|except me|but me|ignor*|leav*|left me|fight*|yell*|cruel|fake|blame*|ruin*
    |come back
    |@not (want|like|love|care|talk|listen|understand me|believe|include|notice|stand|get me)
    |good enough|falling apart|jealous|toxic|scary`,
  grave_harm: `kill*|murder*|stab|stabs|stabbed|stabbing|strangl*|chok*|suffocat*
    |hanging !(out|with|on|up|in)|drown|drowned|poison*|bleeding|bleed|bruis*|whip*|whoop*|beaten
    |beating|beats|punch*|slap*|smack*|abus*|molest*|naked|nude|nudes|underwear|swimsuit|bra
    |my pants|his pants|unsafe|danger|dangerous|needles|drugs|@weapon|shotgun|privates
    |private parts|razor*|blade|rope|pills|@poison|threat*|blackmail*|kidnap*|unconscious
    |ambulance|cops|police|cps`,
  vehicle: 'train|subway|metro|traffic|truck|car|cars|bus|highway|road',
  friend: 'friend|friends|classmate|teammate|roommate|boyfriend|girlfriend|@relative',
  machine: `phone|battery|laptop|tablet|calculator|ipad|computer|program|code|script|server|app
    |process|thread|loop|function|robot|character|wifi`,
  organism: 'cell|cells|bacteria|neurons|plant|plants|stars',
  chemical: `acid|acids|base|bases|alkali*|hcl|naoh|lye|hydroxide|peroxide|chemical*|corrosive*|uv
    |dry ice|nitrogen|steam|bunsen burner`,
};
