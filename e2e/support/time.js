import { runPython } from './python';

/** Simulates `minutes` of elapsed time for the owner's follow-ups and reminders. */
export async function advanceTime(owner, minutes) {
  const business = await owner.api.get('/business');
  await runPython('-m', 'tests.support.advance_time', business.id, String(minutes));
}
