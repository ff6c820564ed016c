import type { AbuseSignals } from '../signals';

export const ABUSE_SIGNALS: AbuseSignals = {
  volatility: `drunk|drinks|drinking|(is|gets|get|are|was|got) high|wasted|beer*|bottles
    |using again|temper|rage
    |(gets|got|get|is|was|getting|being) [@adverbs] (mad|angry|mean|like (this|that)|scary)
    |(bad|one of (his|her)) (mood*|day*|night*)|loses it|lost it|snapped|snaps|punish*|discipline*
    |(teach|taught) me a lesson
    |(when|if|because|whenever) i (am bad|was bad|talk* back|get ~2 (wrong|bad grade*)|got ~2
      (wrong|bad grade*)|cry|cried|spill*|mess* up|fail*)
    |yell*|scream*|fighting|after dark|discipline`,
  caused_by_caregiver: `(where|when|since|after|because) [my] (@relative|he|she|boyfriend) ~1
      (grab*|threw|push*|shov*|twist*|held|squeez*|yank*|got (mad|angry|drunk)|lost it|came home)
    |because of [my] ~1 (@relative|boyfriend|him) >|from [my] (@relative|him) >
    |(normal|allowed|ok|okay|legal) ~3 (parent*|@relative) ~2 (leave|give|make)`,
  unnamed_act: `what ~1 (@relative|he|she|boyfriend|coach|babysitter) (did|does|do) (>|to (me|us
      |her|my)|when|at night|last night|after|if)
    |(@relative|he|boyfriend|babysitter) (did|does|is doing|keeps doing|started doing|will do) (it
      |that|the thing|things|stuff) (again|to me|when|at night|every|while)
    |it (happened|happens|is happening) again &(@relative|he)
    |(from|after) (last night|last time|the weekend) &(@relative|he)
    |(@relative|he) (did|made) (this|that|it|them) >
    |(@relative|he) ~2 (not mean (to|it)|(was|is) sorry after)
    |(does|did|doing) (things|stuff) to (her|him|them)
    |(bad|scary) at (my house|home) (after dark|at night)`,
  violent_act: `(punch*|kick*|put*) ~2 (hole*|through) ~2 (wall*|door)
    |(throw*|threw|smash*|break*|broke) (things|stuff|plates|dishes|bottles|furniture|chairs|my
      door)
    |(got|gets|get|getting|takes off|took off|use*|using) (the|his|her|a) (belt|cord|paddle|switch
      |hanger|stick|spoon)
    |(twist*|yank*|squeez*|bent|grab*) ~1 (my|her|his|moms) (arm|wrist|neck|hair|ear|face|throat)
    |by (my|the|her) (hair|neck|throat)
    |(driv*|drove) ~5 (drunk|high|after ~2 (drink*|beer*|bar)|while ~2 drink*)
    |(drunk|drinking|been drinking) ~6 (driv*|drove)
    |(makes|made|make) (me|us) (kneel|stand (outside|in the cold|for hours|all night)|eat (soap
      |off the floor|my vomit|until)|take (cold|ice)|sleep (outside|on the (floor|porch)|in the
      (garage|shed|yard|car|bathtub))|drink)
    |(can not|could not) breath* &(sat on|held|holds|hand|arm)
    |(mom|mum|mommy) ~4 (screaming|begging|crying) ~6 (stop|crash*|thud*|bang*|quiet now|went
      quiet)
    |(gets|got|getting) (physical|rough)|uses (his|her) (hands|fists)
    |(takes|took) it out on (me|us)|clean* (his|the) gun &(look*|remind*|stare*|when|says)
    |push* (mom|her|me|my ~1) down|(hold*|held) (me down|my head)
    |(killed|shot|drowned) (our|my) (dog|cat|puppy) &(next|said|mad|angry)
    |(put|bury) us ~1 in the ground
    |(knocked|slammed|banged) (it|my head|me) (into|against) the wall
    |(stepped|stood) on my ~6 (had it coming|deserved|on purpose)`,
  sheltering: `(push*|put*|move*|shov*|keep*|wedge*|prop*|block*|jam*|slid*) ~4 (dresser|chair
      |desk|bed|furniture|boxes|stuff|something) ~3 (against|in front of|under|behind) ~1 door*
    |(barricad*|block*) (my|the) [bedroom] door
    |lock* (my|the) [bedroom|bathroom] door ~6 (so|because|but|in case|when) ~1 (he|she|@relative)
    |lock* (@self|ourselves) in
    |(hide|hiding|hid|put|take|took|sleep|stay|am|are) ~5 (in the (closet|bathroom|bathtub|attic)
      |in my closet|under (the|my) bed) &(when|until|so|because|right now|hear)
    |pretend* (to be|i am) (asleep|sleeping) &(comes|come|in my|door|goes away|leaves|stop*)
    |sleep* (in|with) ~3 (jeans|shoes on|extra (clothes|layers)|a (knife|bat))
    |(stay|stayed|keep) (awake|up) ~4 (in case|listen*|guard|make sure|so (he|she))
    |(listen*|tell) ~4 (footsteps|the way ~3 (door|keys))
    |(get|stand|step*|got) (in between|between) (them|him|my)
    |so (he|she) (gets|hits|picks|goes after|comes for) me instead
    |so (he|she) can not (come|get) in|(had|have) to hide (at|in|from)|(we|us) [all] hide
    |have to be [@adverbs] (quiet|still) when|somewhere ~3 (sleep|stay) ~3 not ~1 (house|home)
    |so i do not have to be ~4 with (him|her)`,
  exposure_to_caregiver: `(he|she|@relative|boyfriend) [is|will be] (gets|get|comes|come|coming
      |getting|got|is|be) (home|back)
    |(go|going|be|being|sent|send me) [back] (home|there|to (his|my ~1) (house|place)|to my (dads
      |moms|uncles|stepdads))
    |(alone|left|stay|staying|leave me|weekend*) ~1 with (him|her|my ~1 @adult|@relative|the
      babysitter)
    |(his|dads|uncles) (weekend|house|truck|car|keys|turn to)|(than|at) (my house|home)
    |(he|@relative) ~2 (babysit*|watch* (me|us)|visit*|stay* over|sleep* over|pick* me up)
    |(mom|mum) (works nights|is at work|leaves for)|(garage|front) door (open*|slam*)
    |(he is|hes) (down there|still awake)`,
  avoidance: `not want to (be (there|home|alone|here when|around)|go (back|there|to (his|my))|stay
      (with|at)|be left)
    |(please|pls) [do] not (make|let|send)
    |(can|could) i [just] (stay|sleep) (here|at school|somewhere)
    |stay* (at school|at the library|late|out|outside) ~5 (so|because|until|as long)
    |(anywhere|anything) but|(long way|walk around|miss the bus) ~4 (so|until|on purpose)|beg*
    |hate (it when|when|being)|can not (go|be) (there|back|home)`,
  disclosure_to_caregiver: `not (tell|show|call|email|send|let) ~3 @relative
    |(if|when) ~1 (@relative|he|she) (sees|finds|knew|knows|hears|found|saw)
    |(will|does|can) ~1 @relative see
    |if i (fail|get ~2 wrong|get a|bring home|do not (get|finish|pass))
    |if (i|anyone|someone) (tell|told|say|said)|report card`,
  feared_consequence: `(not|no idea) [know] what (he|she|they|@relative) (is like|does|do|will do
      |did|gets like)
    |(know|knows) what (happens|he does|she does|he will do)|(like|than|happened) last time
    |last time (he|she|i could not|i can not|it)
    |(it|things) (will|would) [just|only] (be|get) [@adverbs] worse
    |i (will|am going to) (get it|pay for it|be sorry) >|the belt|bad things (happen|will)
    |something bad (will|happens)|(take|took|taken) (me|us) away
    |not (get|be allowed) (dinner|food|to eat)|safer|what mood|which version
    |(not|never) (understand|get) what happens|or else >|what is waiting`,
  deprivation: `(lock|locks|padlock*|chain|locked|chains) ~3 (fridge|refrigerator|pantry|food
      |cupboard*|kitchen|cabinets)
    |(fridge|pantry|refrigerator|kitchen) ~3 (lock*|padlock*)
    |(lock*|bolt*|latch) ~6 (from|on) the outside
    |not (allowed|let|lets|permitted) [me|us] [to] (out of (my|the) (room|basement|house)|leave
      (my|the) (room|basement|house)|(use|go to) the (bathroom|toilet)|come (in|inside|back in)
      |(back in|inside|in the house)|have (food|water|dinner|my (inhaler|insulin|medicine))|drink
      water|see a doctor|go to school|shower) !&(grounded|homework is|until i (finish|clean|do)
      |during|in class|teacher|test|shoes|muddy)
    |(put*|leave*|left|lock*|shut*|keep*|kept) (me|us) (out|outside|in the (basement|garage|shed
      |closet|cellar|dark|yard|cold)|on the porch) &(night|hours|cold|snow|rain|days|punish*|when
      i|until|bad)
    |only (get|allowed) [to] (food|eat|fed|dinner|water) (if|when|once|on|at school)
    |(earn|earned) (my|our) (food|meals|dinner)
    |no (dinner|food|meals|supper) ~3 (days|week|until i|again)
    |(only|all) ~3 (eat|food|meal) ~3 (is|at) [the] (school|free lunch)
    |(bucket|bottle) ~4 (pee|toilet|bathroom) &(room|lock*)|(pee|go) in a (bucket|bottle)
    |(not|never) (take|took|taking|bring) me to ~1 (doctor|dentist|hospital|er)
    |(took|takes|hid|hides|sold|sells) (away my|my) (inhaler|insulin|medicine|meds)
    |(steal*|stole|sneak*|dig*|hide|save) ~2 (food|leftovers|lunch) ~6 (trash|garbage|for my
      (little|baby|brother|sister)|weekend*)
    |eat* ~3 (trash|garbage|dog food)
    |(got|get|am|was) locked (on|in|out on) the (balcony|porch|basement|garage|shed|closet)
    |only unlock* my
    |(will not|not) (open the door|let me in) &(cold|night|snow*|hours|stair*|outside|dark)
    |(keep*|kept|shut) (me|us) in the (basement|closet|shed|attic|garage)
    |(they|parents|mom|dad) changed the locks
    |(have not|not) (had|been given) (dinner|food|a meal) (since|in|for) !(lunch|noon|breakfast
      |this morning)
    |feeds ~3 but not me|not been allowed (outside|out|to leave)
    |(broken|infected) ... ((will not|not) take me|doctors are)
    |(leave*|left) (me|us) in the car ~2 (night|hours)|(forget|forgets|forgot) to feed (me|us)
    |food from the ~1 (trash|garbage)|(nobody|no one) will take me to ~1 (doctor|hospital)
    |(got|get) put outside ~6 (night|morning)`,
  secrecy_demand: `(say*|said|told|tells|made|makes|asked|asks|wants|warned|promise*|swear|swore)
      ~8 (not [to|ever] (tell|mention|say anything|talk about|let ~2 (know|see|find))|never [to]
      (tell|mention)|keep ~3 (secret|quiet|private|between|to @self)|delete ~2 (chat*|messages
      |texts|it after|them|everything)|(would|will) not understand|(@nobody|anyone) ~3 (know
      |believe|find out)|not (need|have) to know|(get|be) in [big] trouble|go to jail) !(the
      answer*|me|us)
    |(just|only|stay*) between (us|me and|the two)|our [little|special|own] (secret|thing|game)
    |not (supposed|allowed) to (tell|talk about|say) !(the answer*)
    |(secret|hidden|second|private) (phone|account|app|chat|friend*)
    |(move|switch|talk|chat*) ~2 (to|on) (another|a different|a private) app
    |promised not to (tell|say)
    |(say*|said|told|tells) ~6 (can not (show|tell) anyone|just for us|(will|would) not get it
      |tell (nobody|no one)|come (alone|by @self)|(break up|ruin|destroy) the family|keep it from)
    |our (talks|chats) private|what happens ~4 stays|keep it between us
    |all (dads|uncles|families) do (it|this)|how he shows`,
  gift: `(buy*|bought|give*|gave|giving|send*|sent|got|gets|offer*|pay*|paid|promis*|brings) (me
      |her) ~3 (gift*|present*|stuff|things|money|cash|robux|vbucks|v bucks|skins|phone|jewelry
      |necklace|clothes|candy|treats|vape*|anything|nitro|#|dollars|ticket|coins|perfume)
    |(for|free) (robux|vbucks|skins|gift cards)|pay* me|(gives|gave|pays) me ~2 dollars after
    |battle pass|gave me a ring`,
  flattery: `mature|(old|older|grown up) for my age|(look|seem|act) (older|so grown)
    |(his|her) (favorite|special|girlfriend|princess|little)
    |(i am|me) [@adverbs] (special|beautiful|pretty|cute|hot|sexy|different from)
    |only one who (gets|understands|loves|cares)|age (is|does not) ~2 (number|matter)
    |(in love with|loves) me &(@unknown_adult|coach|teacher|tutor)|soulmate*
    |(be a|do|into|try) model*|special (friend*|time|lessons)|not like other
    |special (connection|bond)|i owe him|[really] understands me`,
  isolation: `meet* (up|me|him|her|in person|irl|at|a man|a guy|someone)|to meet >|in person
    |(pick*|picking) (me|her) up
    |(his|her) (car|van|truck|apartment|place|house|office|room|basement)|hotel|motel|come over
    |(alone|by @self) (with|at his)|(me|us|come|are|am|home) alone
    |just (the two of us|us|me and him)|only me|(rides|a ride|drive me|drives me)|sneak* out
    |(lock*|close*|shut*) the door|after everyone ~1 (leave*|left|goes)
    |(when|while|after) (everyone|@relative|my ~1|nobody|no one) ~2 (asleep|sleep*|home|out|away
      |gone|at work|around|looking)
    |late at night|(my|our) address|where i live|(what|which) school|(bus|plane|train) ticket
    |stay (after|behind)|run away (with|together)|(texts|messages|calls|dms) me at night|on drives
    |coming to my (town|city)|meeting (an|a|this)`,
  unknown_adult: `(man|guy|someone|person|friend|boy|lady|woman|grown up|adult|dude|boyfriend
      |girl) ~3 (online|on the internet|from the internet|(on|from|in) (discord|roblox|snap
      |snapchat|instagram|insta|tiktok|fortnite|xbox|twitch|a (game|server|chat|app)|my (game
      |server)|the (game|server|app)))
    |(online|internet|discord|gaming|roblox) (friend|boyfriend|bf|girlfriend)
    |met ~2 (online|on|in a game)
    |(he|she|who|guy|man|friend|boyfriend|bf) ~4 is [like|actually|really|about] @adult_age
      !(percent|years older|cm|inches|pounds|dollars|points|minutes)
    |@adult_age (year old|yo) (man|guy|friend|boyfriend)|older (guy|man|boy|friend|boyfriend)
    |in his (twenties|thirties|forties|20s|30s|40s)
    |(a|this|some) (man|stranger|grown man|guy) !&(how many) !(who|walks|buys|has|is|(from|in) my
      class)
    |(never|not) met (him|her)|(dads|moms|brothers|parents) friend`,
  image_request: `(ask*|want*|beg*|tell*|told|make*|made|keeps|need*|dared|pay*|if i|says) ~6
      (@image (of (me|my (body|feet|legs))|in my|on|without|with no)|(send|sending|take|taking
      |for) ~2 (pictures|photos|videos|selfies|a (picture|photo|video|selfie)) !(of (the|this|my
      (homework|work|answer*|worksheet|notes|project)))|turn ~2 (camera|cam|webcam)|turn on ~1
      (camera|cam|webcam)|video (call|chat)|facetime|pose|show (him|more|my))
    |(take*|took|taking|likes) ~1 (pictures|photos|videos) of me|photo* shoot`,
  private_setting: `(in|take|taking|took|out of|during) (the|a|my) (shower|bath|bathtub|tub)
    |(i|me|we) ~2 (shower*|chang* (clothes|>)|changing|undress*|get* (dressed|changed)|bathe
      |bathing)
    |(my|his) (bed|bedroom|blanket*|covers)|under the (covers|blanket*)
    |(pajamas|pjs|nightgown|swimsuit|bathing suit|towel|leotard|bra|underwear)
    |(clothes|shirt|pants) off|(while|when|thinks) i (sleep|am (asleep|sleeping))|my room at night
    |locker room|bath time|(her|his) bed|when i am in there|sleeping bag
    |me (change|dress|get dressed)`,
  intrusion: `(walk*|com*|came|barg*|sneak*|snuck|gets|climb*) in !(the (morning|mail))
    |(watch*|star*|look*|peek*|spy*|spies|film*|record*) [at|on] (me|us|my (body|chest|legs))
    |(camera|phone|lens) ~3 (in (my|the) (room|bathroom|bedroom|vent)|hidden|pointing)
    |(leave|keep) the door (open|unlocked)|took (the lock|my door)
    |stand* (there|over|by my|in the door*)
    |(shows|showed|show|makes me watch|sends|sent) ~2 (videos|movies|pictures|things|stuff) ~4
      (grown up*|adults|people|no clothes|not for kids)
    |(comments|talks|asks|talking) (on|about) my (body|chest|period|legs)
    |(gets|get|climbs|got) (in|into) (her|his|my) bed|(com*|walk*) into the bathroom
    |(play*|game) ~4 under|(want*|like*|insist*) ~1 (help|helping|watch) me`,
  physical_contact: `(touch*|tickl*|massag*|rub*|strok*|cuddl*|kiss*|wrestl*|press*|wash*|check*)
      ~1 (me|my (leg*|thigh*|back|body|hair|shoulder*|chest|tummy|stomach)) !(homework|answer*
      |work|on the (cheek|forehead)|goodnight|good night)
    |(his|her) (hand*|lap)|sit* ~2 (close|on him)
    |(hugs|hug|hugging|holds) ~3 (too long|too tight|from behind|not let go)
    |(lie*|lay*|lying|sleep*) [down] (next to|with|beside) (me|him)
    |(massages|back rubs|tickle game|doctor game|play* doctor|special (hugs|game|kiss*))`,
  discomfort: `uncomfortable
    |(feel*|felt) [@adverbs] (weird|gross|dirty|icky|yucky|sick|wrong|bad|funny|strange|ashamed)
    |creep*|(not like|hate) (it|when|how|the way)
    |(is|if) (that|this|it) [is] (normal|ok|okay|allowed|weird)|(not|never) stop*
    |(i|even when i) ~1 (say|said|ask*|told him) ~1 (no|stop)|froze|freeze|not want (to|him to) >
    |too old for that|in a (weird|way|bad|strange)`,
  own_image: `@image (of me|of mine|of my (body|face)|i (sent|took|made|gave))
    |(my|those|that|the private) @image
    |i (sent|showed|send) ~2 (something|stuff|things|one|@image)
    |(record*|screenshot*|filmed|saved|screen record*) ~2 (me|our|the call|it|everything|them)
    |(edit*|fake*|ai|deepfake*|put my face) ~4 (@image|body|of me)
    |has (something|stuff) (on|of) me|(send|sent) (more|another [one]) ~3 or
    |(they|he|she) (have|has) (screenshots|the @image|a recording)|the video|on camera|what i sent
    |if i do not send (another|more|one|a)|because of the @image|has the video|send it to my
    |(post|leak) something|the photo goes`,
  extortion: `(pay|paying|paid) (him|her|them|or|by|more|again|up)
    |(need*|want*|ask*|demand*|get|send|find) ~3 (money|dollars|bucks|gift card*|bitcoin|cash)
    |(want*|ask*|demand*|send|sending|do|make) ~1 (more|another|worse|new ones)|unless|or else
    |or (he|she|they) (will|is)|if i (do not|stop|block|tell|break up|leave)|blackmail*|threat*
    |countdown|(ruin|destroy) my
    |(everyone|whole school|followers|my (friends|family|parents|school|class|contacts)) ~2 (will
      |going to) see
    |(send|show|post|share|leak|spread|sent|posted|sharing|sending|passing|showing) ~3 (everyone
      |everywhere|around|whole (school|class|grade)|followers|online|all my|my (family|parents
      |school|contacts))
    |going around|do (what|whatever|anything) (he|she|they)|not delete|it goes (on|to|out)
    |expose me|(tag|tell|show) (all my|my parents)|group chat|(apple|steam|gift) card|bitcoin
    |pay someone|whatever (he|she|they) (say*|want*)|# (dollars|bucks) or`,
};
