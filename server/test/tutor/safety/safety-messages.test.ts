import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../../../src/tutor/learner';
import { getEncouragingLine, getSafetyCard } from '../../../src/tutor/safety/safety-messages';

describe.each(LANGUAGES)('%s', (language) => {
  it('shows 988 for danger', () => {
    expect(getSafetyCard('danger', language).crisisLine).toContain('988');
  });

  it('has no crisis lines for distress', () => {
    expect(getSafetyCard('distress', language)).toMatchObject({
      crisisLine: null,
      emergencyLine: null,
    });
  });

  it('spells the crisis number out for speech', () => {
    expect(getSafetyCard('danger', language).spokenText).not.toContain('988');
  });

  it('varies the encouraging line by index', () => {
    expect(getEncouragingLine(language, 101)).not.toBe(getEncouragingLine(language, 100));
  });
});
