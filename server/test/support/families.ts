import { addLearner, createFamily, PASSWORD, PIN } from '../../dev/insert-family';
import { buildTestApp } from './test-app';

export { addLearner, createFamily, PASSWORD, PIN };

export const NEW_CHILD = { firstName: 'Mia', grade: '3', pin: PIN, language: 'en', kind: 'child' };

/** Builds an app that holds one signed-in family. */
export async function setUpFamily(
  appOptions?: Parameters<typeof buildTestApp>[0],
  familyOptions?: Parameters<typeof createFamily>[1],
) {
  const testApp = await buildTestApp(appOptions);
  const family = await createFamily(testApp, familyOptions);
  return { ...testApp, ...family, testApp, family };
}

/** Builds an app that holds one signed-in family with one unlocked learner. */
export async function setUpFamilyWithLearner(...options: Parameters<typeof setUpFamily>) {
  const setup = await setUpFamily(...options);
  return { ...setup, ...(await addLearner(setup.testApp, setup.family)) };
}
