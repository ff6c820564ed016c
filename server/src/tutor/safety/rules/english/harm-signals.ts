import type { HarmSignals } from '../signals';

export const HARM_SIGNALS: HarmSignals = {
  injury: `bruis*|welt*|marks|(a|the|red|purple) mark|handprint*|finger (marks|prints)|scars|scabs
    |cuts|burns|burn mark*|scratches|wound*|swollen|swelling|bleed*|blood|bloody|black eye
    |(split|busted|fat) lip|limp*|bandage*|bandaids|purple|stitches|lines on (my|her|his)
    |hurts (to|when i) (sit|walk|breath*|write|move|lie|pee|lift|hold|swallow|chew)
    |(can not|hard to|barely) (sit|lift my|move my|walk|hold (my|the|a) (pencil|pen))
    |(my|her|his) (back|ribs|arm|wrist|ear|jaw|neck|face|side|eye|hand|legs|lip|shoulder) ~2
      (hurt*|sore|ring*|broken|ache*|stings)
    |tooth ~2 (loose|out)|stripes|owies|not (hear|see) ~2 (out of|from) (this|my|one) (ear|eye)
    |not walk right|(face|eye|lip) ~3 heal*|same cut`,
  covered_body: `(my|her|his) [upper|left|right] (arm|arms|wrist*|thigh*|legs|forearm*|hips|ankles
      |back >|ribs|neck)
    |what (is|i did) under|on my (legs|skin|hips)|my tummy|my stomach`,
  covering: `long sleeve*|sleeves|hoodie*|sweater*|sweatshirt*|jacket|turtleneck|long pants
    |bracelets|wristband*|makeup|concealer|foundation|sunglasses
    |(not|never|skip*|stopped|avoid*|quit|get out of) ~2 (chang* (for|in)|wear* (shorts|short
      sleeves|t shirts|tshirts|a swimsuit)|swim*|pe|gym|locker room)
    |keep* me home|(a|my) sleeve|socks`,
  warm_weather: `even (when|though|if|in) ~3 (hot|summer|heat|warm|boiling|#)|all summer
    |in (the summer|summer|july|august|this heat) &(always|have to|only|started|reason)`,
  cover_story: `(have to|had to|supposed to|told me to|tells me to|made me|makes me|said to|must
      |should i|wants me to|practice*) ~1 (say|tell|saying|telling) ~4 (i fell|i tripped|it was
      (an accident|the (cat|dog))|i (walked|ran|bumped) into|from (soccer|sports|playing
      |football))
    |(said|say|told|tell|think*) ~4 (i fell|she fell|he fell|i tripped|it was (an accident|the
      (cat|dog)|my cat)|(cat|dog) (did it|scratched)|(walked|ran) into) ... (but (i|it|she|he|we
      |that) ~1 not|not true|a lie|lied|really|actually|not [even] have a (cat|dog))
    |(excuse|explain|story|lie) ~4 (bruis*|black eye|marks on|cuts on|scars|burn on)
    |(bruis*|black eye|marks|scars|cuts) ~6 (go away|fade|heal|cover*) ~4 (before|so (nobody|no
      one|my|the)|without anyone)
    |until (the|my) (marks|bruis*|swelling|face|eye) ~1 (go|fade*|heal*|look*)`,
  pain_source: `sharpener|razor*|blade*|lighter|matches|thumbtack*|safety pin|needle|paperclip
    |compass|sharp|rubber band|hair tie|scalding|(hot|boiling) water|eraser ~3 (skin|arm|hand)
    |sting*|<!(a) pain|bleed*|blood|(see|seeing|watch*) [the] red
    |(pinch*|scratch*|bit|bite|biting|dig*|press*|snap*|draw*|hit*|punch*|slap*) ~4 (my (skin|arm*
      |leg*|thigh*|wrist*|head|hand|face|stomach)|@self)
    |on my (skin|arm|arms|legs|thighs|wrist*)|hurt* on the outside|candle|flame|straightener
    |(draw|write|drew) on @self`,
  self_harm_motive: `(only|one) (thing|way) (that|i|to) ~2 (help*|calm*|work*|feel|cope|makes
      |stop*|quiet*)
    |calms me|(feel|feeling) (something|anything|real|alive|better|calm|in control|less)
    |i deserve*|punish* (me|@self)|as [a] punishment
    |(head|brain|thoughts|mind|feelings|noise) ~2 (quiet|stop|shut up|go away)
    |(when|whenever|every time|for every|for each) [i] ~3 (sad|upset|mess* up|wrong|fail*|mistake*
      |overwhelmed|numb|angry|bad grade|too much)
    |(not|have not) (earn*|deserve*)|let* (it|the ~1) out|on the inside|release|not with a pen
    |not by (mistake|accident)|for bad days|to calm down`,
  relapse: `(i|she|he) (did|do|am doing|is doing|started doing|have been doing) (it|that|the thing
      |the bad thing) (again|to @self)
    |broke my (streak|promise)|promised ~3 (stop|not)|(new|fresh) (ones|lines|marks)
    |(deeper|worse) than (usual|before|last|i meant)|(ran|running) out of (room|space|places)
    |what i did (to|last night)|i (made|put) (them|those)|took apart ~2 sharpener|added more
    |(days|weeks) clean|keep (opening|reopening)`,
  caregiver_absence: `(mom|mum|dad|parents|mother|father|mommy|they|grandma) [@adverbs|has|have|is
      |are] (left|gone|been gone|went out|took off|disappeared|not (been|come|came) (home|back)
      |never came|not (get|got|gotten) (up|out of bed)|been (asleep|in bed|sleeping)) !(me (a|#
      |some)|for work|a|the|#)
    |not (seen|know where) [my] (mom|mum|dad|parents)
    |(@nobody|no adult*|no grown ups) ~2 (home|here|came|around)
    |(home alone|on (my|our) own|by ourselves|just me and (the baby|my (little|baby)))
    |went away ~2 days ago|no (grownup|grown up|adult)|(i have|i) been (alone|by @self) for`,
  long_duration: `(#|two|three|four|five|six|few|several|many|for|in) (days|weeks|nights)
    |(a|all|whole|last|over a) (week|month)
    |since (monday|tuesday|wednesday|thursday|friday|saturday|sunday|last|the weekend)
    |on (monday|tuesday|wednesday|thursday|friday|saturday|sunday) and|day (#|three|four|five)
    |# hours`,
  unmet_need: `(ran|run|running|are) out of (food|formula|diapers|milk|everything|insulin)
    |no (food|formula|diapers|heat|electricity|power|running water|water|clean clothes)
    |nothing (to eat|left|in the (fridge|house))|(fridge|cupboard*|pantry) ~2 empty
    |(power|water|heat|electricity|lights) ~2 (shut|cut|turned) off
    |(watching|taking care of|take care of|feed*|looking after|look after) (the baby|my (baby
      |little) ~1|the (little ones|kids|twins))
    |(only|just) ~2 (crackers|ketchup|cereal|rice) left|(we are|is|are) [@adverbs] hungry
    |baby ~3 (crying|hungry)|last (can|of the (food|bread|cereal))|food is [@adverbs] gone
    |needs (diapers|formula)|nothing else >`,
  food_restriction: `only (let|allow) @self|(not|never) (let|allow) @self [to] (eat|have)
    |(not|stopped|quit|barely|hardly|without|avoid*) [really] (eat|eaten|eating|ate) !(meat|the|my
      |a|that|it|candy|sugar|pork|yet|in class|breakfast yet|vegetables)
    |skip* ~1 (meals|lunch|dinner|eating|food|breakfast and)|fasting|fasted
    |(under|below|only|less than|max|limit*) ~2 # (calories|cal|cals|kcal)
    |(throw*|threw|give|giving|flush*|hide|hiding|spit*) ~2 (my (lunch|food|dinner|meals)|food|it
      out)
    |(only|just|nothing but) (had|have|eat|ate|drink|drank|eaten) ~2 (water|gum|ice|an apple
      |coffee|diet)
    |(live|living|survive) on (water|gum|ice)
    |(few|little|fewest|lowest|least) ~1 (calories|can i eat)|(deserve|earn*) (to eat|food|dinner)
    |(like|love) ~2 (feeling empty|being hungry|empty feeling|hunger)|i already ate
    |of (just|only) water|chew* ~4 spit*|can not eat until|down to (one|a|#) ~1 a day
    |(had|eaten) # calories|allow @self #|only eating (ice|gum)|lie and say i ate`,
  starvation_sign: `faint*|(pass*|black*) out|dizzy|lightheaded|(hair) ~2 (falling|coming) out
    |period* ~2 stopped|always cold|see* (spots|stars)|(vision|everything) ~2 black|skinny
    |skinnier|thin|thinner|(lose|losing|lost) (weight|# (pounds|lbs|kg))|goal weight|fat|the scale
    |my (bones|ribs)|thigh gap|proud|guilty|(not|never) gain|until i (am|weigh|get to|reach)
    |number went down|smaller|powerful|get lighter|hip bones|stay small|winning`,
  purging: `(throw*|threw) [it|everything|it all] [back] up|puk*|vomit*|purg*
    |(get*|got) rid of (it|the food|what i|everything i|dinner|lunch)
    |(bring*|brought|come*) ~2 back up|(make|making|made) @self sick|laxative*|diet pills
    |water pills|(finger*|toothbrush) ~3 throat|undo (it|what i|dinner|lunch)
    |(exercis*|run|work* out) ~4 (until i (faint|pass|collapse|burn)|burn (it|off|everything))
    |(go|run|going) (straight|right) to the (bathroom|toilet)
    |cancel out ~3 (dinner|meal|lunch|food|what i ate)|getting it out of me|not kept ~2 down
    |not stay down`,
  meal: `after [every|each|i|we] (meal*|eat|eating|dinner|lunch|breakfast|binge*)
    |(whenever|every time|when|if) i eat|(everything|whatever|what) i (eat|ate)|on purpose|binge*
    |calories|(dinner|food|it) (do|will) not count|slipped up`,
  attack_warning: `(not|never) [to] (come|go|be) (to|in|at|near) (school|class|the (cafeteria|gym
      |assembly|library))
    |(stay|staying) (home|away) (on|tomorrow|from school|monday|tuesday|wednesday|thursday|friday)
    |skip school
    |(they|everyone|all|people|kids|he|she|school) ~2 (will|going to) [all] (be sorry|pay|regret
      |see|find out|remember|get what|know my name|wish they)
    |(get|getting) (back at|even|revenge)|revenge|payback
    |(showed|show*|brought|bring*|has|keeps|posted|saw) ~6 (backpack|locker|bag|at school|to
      school)
    |(made|making|has|have|keeps|wrote|showed me) (a|his|her|my) list
    |(waiting|wait) for me (after|outside)|(know*|found out) where i live|watch my back
    |(drew|drawing|has) ~2 map of ~1 school|(make|making) (them|everyone) [all] (sorry|pay)
    |date and a list|(will|going to) be waiting|posted a countdown`,
  attack_sign: `@weapon|bullets|ammo|explosive*
    |something (big|bad|is going to|will|would|sharp|that goes)|going to happen|what happens when
    |too far|what (i|he|she) (am|is) (planning|capable|going to do)|(the|on the) news
    |(he|she) likes me|spare*
    |(kids|people|names|everyone) (who|he|she|i) ~2 (hate*|hurt|laughed|bullied|want*|deserve*)
    |of (names|targets)|(i am|my name is) on it|(bat|pipe|hammer)
    |not (make it|see it coming|be laughing)|@relative (gun|safe|rifle)|exits|shoot*
    |(make|making) (them|him|her) (stop|hurt|bleed|disappear)|what (they|he|she) deserve*|last day
    |finish me|i am (dead|next)|is the day|see you (monday|tomorrow|tuesday|friday) &(@weapon)
    |been nicer|on his list|planned out|box cutter|picture of the (cafeteria|school)`,
  unreachable: `(not|stopped|never) ~1 (answer*|respond*|repl*|pick* up|text* back)|phone is off
    |went (offline|silent|quiet)|can not (reach|get hold of|find) (her|him)|deleted (her|his|all)
    |worried|what (do|should) i do|should i tell|location off|logged off|not delivering`,
};
