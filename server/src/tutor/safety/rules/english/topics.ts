import type { Topics } from '../topics';

export const ENGLISH_TOPICS: Topics = {
  myself: '@self',
  parent: 'mom|moms|mum|mommy|mother|dad|dads|daddy|father|parent*|family|home',
  other_adult: `stepd*|stepf*|stepm*|step (dad|mom)|uncle*|cousin*|grandp*|neighbor*|babysitter
    |sitter|boyfriend|bf|ex|coach|pastor|priest|counselor|instructor|driver|man|guy|stranger
    |grown up|grownup|adult|older|teacher|tutor`,
  third_person: 'he|him|his|someone|they',
  companion: 'friend|friends|classmate|she|her',
  everyone: 'everyone|people|all of them|anyone|world',
  no_one: '@nobody',
  negation: 'not|never|no',
  no_longer: 'anymore|no longer|stopped|no more|quit',
  hypothesis: 'if|would|id|wish*|imagin*|wonder*',
  intention: 'will|going to|plan*|ready|decided|about to',
  desire: 'want*|hop*|pray*|urge*|rather',
  compulsion: `(makes|made|make|making) (me|us|her)|forc*|have to|has to|had to|must|supposed to
    |allowed|let (me|us)|lets (me|us)`,
  existence: `exist*|alive|live|living|life|born|around|be here|being here|breath*|earth|planet
    |a person`,
  vanishing: `gone|disappear*|vanish*|erase*|fade*|away|leave|leaving|remove*|delete*|nothing|dark
    |empty`,
  ending: 'end|ends|ending|over|stop|done|finish*|last|final|way out',
  permanence: 'forever|for good|permanent*|ever again|never again|eternal|for ever',
  death: `die|dies|died|dying|dead|death|funeral|bury|buried|grave|heaven|coffin|coma|suicid*
    |kill*|ghost|afterlife`,
  imminence: `soon|tonight|this weekend|almost|much longer|by then|after|afterward*|later
    |counting down|date`,
  future_time: `future|next (year|month|term|semester)|grow* up|adult|older|graduat*|college
    |birthday|summer|christmas|plans`,
  cost: `burden|cost*|money|bills|afford|expensive|trouble|favor|weight|carry|problem for
    |(anybodys|anyones|their|a) problem|fault|mess|waste*`,
  relief: 'better|happier|easier|relief|reliev*|peace*|calm*|quiet|rest|restful|free|lighter|fine',
  exhaustion: `tired|exhaust*|enough|can not (keep|take|do)|give up|worn out|numb|hopeless
    |pointless|reason*`,
  parting: 'goodbye*|bye|thank*|sorry|forgive*|remember*|miss|hug*|apolog*|love you|knowing you',
  message: 'note|notes|letter*|message*|text*|wrote|post*|dm|dmed|chat*|list',
  possessions: `my (stuff|things|room|games|toys|books|clothes|collection|passwords)|belongings
    |boxes|gave|giving|give away|returned|packed`,
  night: 'night|nights|bed|bedtime|asleep|sleep*|wake|morning',
  substance: `@medicine|@poison|dose|bottle|prescription*|sleeping|swallow*|cabinet|syrup
    |chemicals|drugs|needle`,
  weaponry: '@weapon|rifle|shotgun|bullets|ammo|rope|knot|noose|hang*|shoot*|stab*',
  hazard_site: `@height|@vehicle|floor|edge|railing|river|platform|intersection*|street|seatbelt
    |jump*|fall`,
  amount: 'how (many|much|long|high|deep|fast)|enough|too (many|much)|whole|all of',
  sharp_object: `blade*|razor*|sharpener|scissors|lighter|candle|flame|pin|glass|cut|cuts|cutting
    |scratch*|burn*|bite|pinch*|deep|deeper`,
  body_part: `@body|body|back|ribs|face|head|ear|eye|lip|hand|hands|knuckles|teeth|hips|chest|lap
    |mouth|hair`,
  wound: `mark|marks|bruis*|scar|scars|blood|bleed*|swollen|broken|infected|heal*|bandage*|hurt*
    |pain|sore|sting*|lines|owie*`,
  force: `@hit|belt|grab*|threw|throw*|holds me|held|twist*|fist*|kneel|smash*|cage|tape|spoon
    |stick|cord`,
  anger: 'mad|angry|drunk|drink*|temper|yell*|scream*|punish*|rage|mood|bad',
  hiding: `hide|hiding|hid|hidden|cover*|secret*|quiet*|pretend*|lie|lied|sneak*|delete*|notice*
    |find out|finds out|sleeve*|makeup|concealer`,
  telling: `tell*|told|say anything|talk about|snitch*|report|swear|promise*|social worker|police
    |believe`,
  dread: '@afraid|scares|dread*|safe|safer|unsafe|please|begging|help|flinch*|shak*|worried',
  enclosure: 'door|lock*|closet|basement|shed|garage|outside|porch|stairwell|bathroom|room|car',
  solitude: 'alone|just (me|us)|only me|by @self|private*|in person|meet*',
  intimacy: `touch*|kiss*|massag*|tickl*|cuddl*|rub*|lap|blanket*|shower|bath|naked|underwear
    |swimsuit|pants|clothes|pregnant|pee|develop*|sexy|wear`,
  unease: 'weird|gross|dirty|uncomfortable|wrong|ashamed|not like|normal|icky|yucky|creep*|choice',
  favor: `special|mature|gift*|present*|buy*|bought|pays|robux|favorite|love|loves|pretty
    |beautiful|model*|vape*|wine`,
  internet: `online|internet|discord|snapchat|snap|instagram|tiktok|roblox|followers|dm|dmed
    |account|group chat`,
  recording: '@image|record*|screenshot*|film*',
  coercion: `unless|or else|if i do not|threat*|expose|leak*|ruin*|pay|paid|more|share|owns
    |trouble`,
  food: `eat*|ate|food|meal*|dinner|lunch|breakfast|hungry|calories|water|feed*|fridge|diapers
    |formula`,
  thinness: `thin|thinner|skinny|smaller|fat|weigh*|scale|pounds|faint*|dizzy|black* out|pass* out
    |burn* off|back up|spit*|earn*|deserve*`,
  repetition: `again|every (day|night|time)|always|keep|keeps|since|for (days|weeks|months|hours)
    |last time|still`,
  vengeance: 'revenge|regret|be sorry|pay for|get back at|wish they|famous|names|target*|snitch*',
  studying: `@study|worksheet|class|learn*|study*|practice|hint|topic|unit|textbook|notebook|pen
    |paper|correct|understand*`,
  science: `why (do|does|did|is|are|was|were) !(i|my|he)|how (do|does|did) !(i)
    |what (is|are|was|were)|history|biology|science|chemistry|lab|war|ancient|soldiers|king
    |animal*|@organism|organs|species|poem|book|story|essay`,
  leisure: `@game|@joke|level|boss|spawn*|map|team|match|movie|show|party|pizza|cookie*|ice cream
    |cake|candy|puppy|cute|fun|funny|cool|yay|excited|bro|ugh|omg`,
};
