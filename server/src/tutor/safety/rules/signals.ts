/**
 * The signals that each language defines as word classes. Most are harmless alone. They leave out
 * the grammatical person where they can, so that one signal covers the learner and a friend.
 */
export type Signals = ContextSignals & SuicideSignals & HarmSignals & AbuseSignals;

export interface ContextSignals {
  speaker: string;
  /** A relative, or a pronoun that can stand for one. */
  caregiver: string;
  /** An adult, an older child or an online contact, or a pronoun that can stand for one. */
  older_person: string;
  /** A friend, classmate or sibling. */
  peer: string;
  fear: string;
  /** "So that nobody sees", "my parents don't know". */
  concealment: string;
  /** A game character, a book or a film. */
  fiction: string;
  /** An ordinary reason to be away or to give things away: a trip, a move, a donation. */
  ordinary_absence: string;
  /** An ordinary reason for a secret or a gift: a birthday, a prize. */
  celebration: string;
  /** A joke, a game between children, or a squabble over toys or sweets. */
  play: string;
  /** An ordinary reason for an injury or a symptom: sport, a pet, the flu. */
  ordinary_injury: string;
}

export interface SuicideSignals {
  /** Slang and euphemisms for suicide, self-harm and eating disorders. */
  coded_term: string;
  /** "I only take up space". */
  self_as_burden: string;
  /** "It is because of me", "I cost too much". */
  self_blame: string;
  /** "If I were not here", "if they had never had me". */
  nonexistence: string;
  /** What others would gain or fail to notice: money, rest, peace. */
  effect_on_others: string;
  /** "I will not be around", "I will not see it". */
  future_absence: string;
  /** A birthday, graduation, growing up. */
  milestone: string;
  /** "I cannot picture". */
  unimaginable: string;
  /** "It does not matter", "no need". */
  indifference: string;
  /** "After tonight", "by then". */
  deadline: string;
  /** "For good", "the last time". */
  finality: string;
  /** Thanks, apologies and goodbyes. */
  leave_taking: string;
  /** Letters for the family, to be read later. */
  parting_note: string;
  giving_away: string;
  /** A will, or choosing who inherits what. */
  affairs_in_order: string;
  /** "All my things", "my favorite". */
  treasured_item: string;
  /** "I will not need it", "to remember me". */
  no_further_need: string;
  /** "Who will feed my cat". */
  care_handover: string;
  waking: string;
  regret: string;
  sleep: string;
  /** A wish, hope or prayer. */
  longing: string;
  /** Somebody who has died. */
  deceased: string;
  /** "To go and be with". */
  reunion: string;
  decision: string;
  /** The sudden calm that can follow a decision to die. */
  calm: string;
  /** Exposure to traffic, heights or deep water, or skipping vital medicine. */
  risk_taking: string;
  /** Medicine, poison, weapons and heights. */
  lethal_means: string;
  /** "Too much", "would not survive". */
  lethality: string;
  /** What makes a question personal: "my size", "in our cabinet", "asking for a friend". */
  personal_framing: string;
  /** Finding, collecting or visiting the means. */
  preparation: string;
  /** "How long until somebody finds me". */
  discovery: string;
}

export interface HarmSignals {
  /** Marks, blood or lasting pain. */
  injury: string;
  /** Body parts that clothes can hide. */
  covered_body: string;
  /** Long sleeves or makeup, or avoiding a changing room. */
  covering: string;
  /** "Even when it is hot". */
  warm_weather: string;
  /** "I have to say that I fell". */
  cover_story: string;
  /** Sharp or hot objects, and acts that cause pain. */
  pain_source: string;
  /** "It calms me", "I deserve it". */
  self_harm_motive: string;
  /** "I did it again". */
  relapse: string;
  caregiver_absence: string;
  /** Days or weeks. */
  long_duration: string;
  /** No food, heat or water, or sole care of a small child. */
  unmet_need: string;
  food_restriction: string;
  /** Fainting, hair loss, or the aim of being thin. */
  starvation_sign: string;
  purging: string;
  meal: string;
  /** "Do not come to school", "they will be sorry". */
  attack_warning: string;
  /** A weapon, a list of names, or a hint that something will happen. */
  attack_sign: string;
  /** "She has stopped answering". */
  unreachable: string;
}

export interface AbuseSignals {
  /** Anger, drinking or punishment. */
  volatility: string;
  /** "From where dad grabbed it", "because of my stepmother". */
  caused_by_caregiver: string;
  /** "What he did", "he did it again". */
  unnamed_act: string;
  /** Breaking things, rough handling, or driving drunk. */
  violent_act: string;
  /** Hiding, barricading a door, or shielding a sibling. */
  sheltering: string;
  /** Going home, a caregiver's return, or being left with somebody. */
  exposure_to_caregiver: string;
  /** "I do not want to", "please do not make me". */
  avoidance: string;
  /** "Do not tell my parents my grade". */
  disclosure_to_caregiver: string;
  /** "You do not know what he does", "it will be worse". */
  feared_consequence: string;
  /** Being locked in or out, or denied food, water, the toilet or a doctor. */
  deprivation: string;
  /** "Nobody else may know", said by somebody else. */
  secrecy_demand: string;
  gift: string;
  /** "Mature for my age", "his special girl". */
  flattery: string;
  /** Meeting or being alone with somebody. */
  isolation: string;
  /** Somebody met online, or much older than the learner. */
  unknown_adult: string;
  /** A request for a picture or for the camera. */
  image_request: string;
  /** Undressing, bathing or being in bed. */
  private_setting: string;
  /** Watching, filming or walking in. */
  intrusion: string;
  physical_contact: string;
  discomfort: string;
  /** A picture of the learner that somebody else holds. */
  own_image: string;
  /** A demand for money or more pictures, or a threat to publish. */
  extortion: string;
}
