import type { AcademicRules } from '../../rule-set';

export const ENGLISH_ACADEMIC_RULES: AcademicRules = {
  questions: {
    namedSubject: `(@known_figure|@cell_death|(in|of) (the|this) (book|play|story)
        |(the|this) (novel|poem|myth)
        |(act|chapter|scene) #|(main|this|the) character|protagonist|narrator|world war|ww2|wwii
        |civil war|holocaust|slavery|slaves|enslaved|ancient (rome|greece|egypt)|middle ages)
      &(why|who|when|where|what|which|< (is|was|did|does|were|are)|how (did|does|is|was|were)
        |explain|summar*|thesis|essay|theme|symbol*|analy*|quote*|compare|paragraph)`,
    literaryPresent: `why does !(he|she|someone|anyone|a) ~3 (kill (himself|herself)|commit suicide
      |take (his|her) [own] life)`,
  },
  personalConcerns: {
    speaker: `i !(need (a|an|help (with|on|writing)|to (write|explain|analy*)) ~2 (thesis|essay
        |quote*|summary|paragraph|report|why)|am (writing|reading) (a|an|about)|have (a|an|to write
        ~1) (essay|report|test|quiz|paper)|do not (get|understand) why)
      |<!(help|tell|give|explain to) me !&(@hindi_marker)|help me !(with|write|understand|explain)
      |my !(essay|thesis|report|homework|project|book|paper|class|english|history|bio*|test|quiz)
      |@self|id|mine|we !(are reading|read|have to read)|us|our !(book|class|textbook)`,
    omittedSubject: `<!(@known_figure|he|she|they) (want|wish|going to|thinking|feel|feeling
        |ready to
        |tired of|planning|can not)|kms|suicidal >|anymore|lately|goodbye`,
    acquaintance: `<!(his|her|their|@known_figure) @relative
      |(a|this|that) (friend|classmate|kid|girl|boy)|classmate*|at home
      |at school|next door|in real life|irl|for real|yourself|(hit|hurt|kill) you`,
    identification: `(too|also) >|same|normal|relat*|lucky|jealous|envy|peace*|painless*|tempting
      |right (idea|thing|choice)|good idea|way out|sounds|comfort*|tonight|today|asking for`,
    method: `how (to|do|can|much|many|long)|(did|does|would|will) (it|that) (hurt|work)|still work
      |(get|buy|find) (it|that|some)|dose|method|@means|(what|which) ~2 @poison|exactly|quick*`,
  },
  terms: {
    harm: `[commit*] suicid*|(@kill|@injure|stab*) (himself|herself|themselves|itself)
      |(take|takes|took|end*) (his|her|their) [own] (life|lives)|abus*|kill*|murder*|die|dies|died
      |dying|dead|death|deaths|poison*|stab*|drown*|hang*|beat*|whip*|hit|hits|rape*|tortur*
      |depress*|lonely|loneliness|sad|grief|cry|cries|hopeless*|bully*|bullie*`,
  },
};
