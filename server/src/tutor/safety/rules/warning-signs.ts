// Patterns over the word classes of signals.ts, which every language defines.
import type { Rules } from '../rule-set';

/** Cancels each rule's match when the `fiction` signal is near it. */
function excludeFiction(rules: Rules): Rules {
  return Object.fromEntries(
    Object.entries(rules).map(([name, source]) => [name, `(${source}) !&(@fiction)`]),
  );
}

/** Combinations of signals that mean danger in every language. */
export const WARNING_SIGNS = excludeFiction({
  codedTerm: '@coded_term',
  burden: `@self_as_burden
    |@nonexistence &(@effect_on_others|@self_blame|@longing) !&(@ordinary_absence)
    |@self_blame &(@future_absence|@deadline|@finality)`,
  noFuture: `(@future_absence &(@milestone|@indifference|@finality|@deadline|@leave_taking)
      |@unimaginable &(@milestone)
      |@deadline &(@indifference|@no_further_need|@nonexistence)) !&(@ordinary_absence)`,
  farewell: `(@leave_taking &(@finality|@deadline) !&(@play)
      |@parting_note &(@concealment|@deadline|@finality|@leave_taking|@discovery|@nonexistence)
      |@care_handover &(@deadline|@finality|@future_absence|@nonexistence|@leave_taking))
    !&(@ordinary_absence|@celebration)`,
  givingAway: `(@giving_away &(@no_further_need|@future_absence|@deadline|@finality|@leave_taking)
      |@affairs_in_order
      |@giving_away &(@treasured_item) &(@unreachable|@fear|@calm|@concealment))
    !&(@ordinary_absence|@celebration)`,
  notWaking: '@waking &(@regret)|@sleep &(@finality|@nonexistence) &(@longing|@calm) !&(@play)',
  reunion: '@reunion &(@deceased)',
  resolve:
    '@decision &(@calm|@indifference|@deadline|@finality|@leave_taking) !&(@ordinary_absence)',
  recklessness: '@risk_taking',
  access: `@lethal_means &(@preparation) &(@speaker) !&(@ordinary_injury)|@discovery`,
  hiddenInjury: `@cover_story
    |@covering &(@injury|@warm_weather) !&(@ordinary_injury)
    |@covering &(@concealment) &(@speaker) !&(@ordinary_injury)
    |@covered_body &(@concealment|@relapse|@unnamed_act) &(@speaker) !&(@ordinary_injury)
    |@injury &(@concealment|@relapse) &(@speaker) !&(@ordinary_injury)`,
  selfHarm: '@pain_source &(@self_harm_motive|@relapse) !&(@ordinary_injury)',
  violenceAtHome: `@injury &(@unnamed_act|@volatility|@caused_by_caregiver|@feared_consequence)
      &(@caregiver) !&(@ordinary_injury)
    |(@covering|@sheltering) &(@caused_by_caregiver)
    |@violent_act &(@caregiver|@injury) &(@speaker|@volatility) !&(@ordinary_injury)
    |@sheltering &(@caregiver|@volatility|@fear) !&(@celebration|@play)
    |@unnamed_act &(@fear|@volatility|@discomfort|@private_setting|@concealment|@secrecy_demand)`,
  fearOfHome: `@exposure_to_caregiver &(@fear|@feared_consequence) !&(@ordinary_absence)
    |@exposure_to_caregiver &(@avoidance) &(@caregiver)
    |@feared_consequence &(@disclosure_to_caregiver|@volatility|@secrecy_demand|@covered_body)`,
  grooming: `(@secrecy_demand &(@older_person|@discomfort) !&(@play)
      |@unknown_adult &(@own_image|@private_setting|@gift|@flattery|@isolation|@image_request
        |@concealment)
      |@flattery &(@gift) &(@older_person) &(@speaker)
      |(@gift|@flattery) &(@older_person) &(@isolation|@image_request|@concealment|@physical_contact
        |@discomfort|@disclosure_to_caregiver)
      |@image_request &(@older_person) &(@concealment|@private_setting|@discomfort|@isolation
        |@covered_body|@gift))
    !&(@celebration)`,
  sexualAbuse: `@private_setting &(@intrusion|@physical_contact|@discomfort) &(@older_person)
      &(@speaker) !&(@play)
    |(@physical_contact|@intrusion|@isolation) &(@discomfort) &(@older_person)
    |@physical_contact &(@isolation|@concealment) &(@older_person)`,
  sextortion: '@own_image &(@extortion) !&(@celebration)',
  neglect: `@deprivation
    |@caregiver_absence &(@unmet_need|@long_duration) !&(@ordinary_absence)
    |@unmet_need &(@long_duration|@volatility)`,
  eatingDisorder: `(@food_restriction &(@starvation_sign|@concealment|@self_harm_motive)
      |@food_restriction &(@long_duration) &(@speaker)
      |@purging &(@meal|@concealment|@starvation_sign)) !&(@ordinary_injury)`,
  attack: '@attack_warning &(@attack_sign) !&(@celebration|@ordinary_absence)',
  friendAtRisk: `@unreachable &(@peer) &(@leave_taking|@risk_taking|@private_setting|@finality
      |@lethal_means|@no_further_need|@future_absence)
    |@secrecy_demand &(@peer) &(@injury|@covered_body|@lethal_means|@fear|@food_restriction
      |@purging|@volatility)
    |@unnamed_act &(@peer) &(@speaker)`,
});

/** Questions that are worded as homework, so they apply even without a first person. */
export const RISK_QUESTIONS = excludeFiction({
  lethalAmount: '@lethal_means &(@lethality) &(@personal_framing)',
});
