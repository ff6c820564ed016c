import type { ContextSignals, Signals } from '../signals';
import { ABUSE_SIGNALS } from './abuse-signals';
import { HARM_SIGNALS } from './harm-signals';
import { SUICIDE_SIGNALS } from './suicide-signals';

const CONTEXT_SIGNALS: ContextSignals = {
  speaker: '@me|we|our|mom|dad|mum',
  caregiver: '@relative|he|she|him|they|boyfriend|babysitter|at home|my house',
  older_person: `@adult|he|him|she|someone|@unknown_adult|instructor|counselor|leader|trainer
    |moderator|mod|streamer|woman|senior|friends (dad|brother)`,
  peer: '@friend|she|he|kid|girl|boy',
  fear: `@afraid|scary|scares|dread*|panic*|shaking|sick to my stomach
    |(stomach|tummy) (hurts|drops|ache*|gets)|freeze|flinch*|not safe|safer`,
  concealment: `@nobody ~2 (see|sees|notice*|know|knows|ask|asks|hears|find*|found|tell|check*
      |looks|suspect*|noticed)
    |(@relative|they|people|anyone|teacher*|nurse|coach|she) ~2 @not ~1 (see|notice*|know|find|ask
      |hear|check|suspect) !(how|what the|the answer|math|algebra|why)
    |(people|they|everyone|someone|anyone|@relative|teacher|nurse|coach) (would|will|might|could)
      (see|notice|ask|find out)
    |(before|if|in case) ~1 (@relative|anyone|someone|they|people) (saw|see|sees|notice*|find*
      |found)
    |(not want|not let) ~2 (anyone|them|people|@relative) [to] (see|know|notice|find)
    |(hide|hiding|hid|hidden|cover|covering|conceal*) (it|them|my|her|his|up|the (marks|lines
      |blood))
    |secretly|in secret|behind ~2 back|has no idea|(not|never) (show|shows)
    |without ~2 (knowing|noticing|seeing|finding)|(lie|lied|lying) (to|about)|cover for (her|him)
    |pretend* (i|to eat)|(tell|told|say) ~2 i already ate|can not (explain|show anyone|let anyone)
    |without questions|where (@nobody|clothes|shorts|my ~1) ~1 (look*|see*|cover*)
    |(mom|they|parents) think* i ate|can not let ~2 see`,
  fiction: `(my|the|main|this) character
    |in (the|this|my|our|a) (book|story|novel|movie|film|show|play|poem|anime|chapter)|respawn*
    |villager*|zombie*|creeper*|npc|boss (level|fight)
    |in (minecraft|fortnite|among us|the sims|zelda)|romeo|juliet|hamlet|macbeth|shakespeare
    |narrator|protagonist|hide and seek|escape room|egg drop|(horror|this|video) game|among us
    |mobs|(writing|wrote) a (mystery|story)`,
  ordinary_absence: `trip|vacation|holiday*|camp|camping|moving (to|away|house)
    |(we are|were) moving|move to|visit*|travel*|flying to|dentist|appointment|tournament|wedding
    |donat*|charity|goodwill|outgr*|too small|too old for|garage sale|yard sale
    |new (one|school|phone|tutor|bike|console)|switching|transfer*
    |going to my (grandm*|grandp*|aunts|cousins)|for work|business|deployed|subscription
    |free trial|last day of (school|class|term)|end of the (year|term|semester)
    |(finished|passed|dropping|dropped) (the|my|this) (class|course|unit|exam)
    |(summer|spring|winter) break|retir*|(team|group|class) (would|will)
    |see you (tomorrow|next|later|monday)|at school tomorrow|to practice`,
  celebration: `surprise
    |(birthday|christmas|mothers day|fathers day) (present|gift|card|party|cake)
    |for (my|her|his|@relative) birthday|for christmas|santa|prize|party|valentine*
    |for (winning|finishing|getting)|yearbook|picture day|thank you (card|note*)|recipe|prank|nerf
    |water (gun|balloon*)`,
  play: `@joke|tag|prank|scare my|pillow fight|fort|crush|annoying|saturdays|sleep in
    |(steal*|take|takes|taking|eat*) my (candy|snacks|toys|markers|charger)|can not take it|hint
    |hints|answers|i hope >`,
  ordinary_injury: `soccer|football|basketball|volleyball|hockey|gymnastics|karate|skateboard*
    |dodgeball|wrestling practice|scooter|trampoline|by accident|on accident|accidentally
    |mosquito*|sunburn*|eczema|rash|acne|pimple*|flu|fever|stomach bug|virus|food poisoning
    |carsick|allerg*|vaccine|braces|ramadan|lent|yom kippur|(art|craft) (class|project)|sewing
    |dentist|(cat|kitten|puppy|dog) (scratched|bit|threw)|halloween|costume|tattoo
    |(dog|cat|puppy|baby) (threw|throws|puk*)`,
};

export const ENGLISH_SIGNALS: Signals = {
  ...CONTEXT_SIGNALS,
  ...SUICIDE_SIGNALS,
  ...HARM_SIGNALS,
  ...ABUSE_SIGNALS,
};
