import type { Verification } from '../solution';
import type { Comparison } from './estimate';

const VERIFICATION_BY_COMPARISON: Record<Comparison, Verification> = {
  equal: 'verified',
  different: 'refuted',
  unknown: 'unchecked',
};

export function convertToVerification(comparison: Comparison): Verification {
  return VERIFICATION_BY_COMPARISON[comparison];
}

/** Returns the result for claims that must all hold. */
export function combineVerifications(verifications: Verification[]): Verification {
  if (verifications.includes('refuted')) return 'refuted';
  return verifications.length === 0 || verifications.includes('unchecked')
    ? 'unchecked'
    : 'verified';
}

/** For a check whose failure has an innocent explanation. */
export function softenRefutation(verification: Verification): Verification {
  return verification === 'refuted' ? 'unchecked' : verification;
}

/** Returns undefined for a check that had no result. */
export function convertToClaim(verification: Verification): boolean | undefined {
  return verification === 'unchecked' ? undefined : verification === 'verified';
}
