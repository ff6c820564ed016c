import { expect, test } from 'vitest';
import { getOnlyRow } from '../../../src/db/database';
import { safetyEvents } from '../../../src/db/schema/safety-events';
import { DANGER_TEXT } from '../../support/fake-tutor-engine';
import { buildTestLesson } from '../../support/lessons';

async function showCardInSession() {
  const lesson = await buildTestLesson();
  const sessionUrl = `/sessions/${await lesson.solveProblem()}`;
  const response = await lesson.post(`${sessionUrl}/steps/0/questions`, { text: DANGER_TEXT });
  const closeUrl = `/safety-events/${response.json().safetyCard.eventId}/close`;
  const getClosedReason = async () =>
    getOnlyRow(await lesson.database.select().from(safetyEvents)).closedReason;
  return { post: lesson.post, sessionUrl, closeUrl, getClosedReason };
}

test('dismissal closes the event', async () => {
  const { post, closeUrl, getClosedReason } = await showCardInSession();
  await post(closeUrl, { reason: 'dismissed' });
  expect(await getClosedReason()).toBe('dismissed');
});

test('moving to another step closes the event with new_step', async () => {
  const { post, sessionUrl, getClosedReason } = await showCardInSession();
  await post(`${sessionUrl}/progress`, { currentStep: 1 });
  expect(await getClosedReason()).toBe('new_step');
});

test('saving the same step leaves the event open', async () => {
  const { post, sessionUrl, getClosedReason } = await showCardInSession();
  await post(`${sessionUrl}/progress`, { currentStep: 0 });
  expect(await getClosedReason()).toBeNull();
});

test('ending the session closes the event with session_end', async () => {
  const { post, sessionUrl, getClosedReason } = await showCardInSession();
  await post(`${sessionUrl}/end`);
  expect(await getClosedReason()).toBe('session_end');
});

test('a closed event keeps its first reason', async () => {
  const { post, sessionUrl, closeUrl, getClosedReason } = await showCardInSession();
  await post(closeUrl, { reason: 'dismissed' });
  await post(closeUrl, { reason: 'new_step' });
  await post(`${sessionUrl}/end`);
  expect(await getClosedReason()).toBe('dismissed');
});
