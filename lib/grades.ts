const SCHOOL_GRADES = ['K', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12'] as const;

/** The only grades that a self profile may have. */
export const ADULT_GRADES = ['college', 'adult'] as const;

export const GRADES = [...SCHOOL_GRADES, ...ADULT_GRADES] as const;
export type Grade = (typeof GRADES)[number];
