import { expect, it } from 'vitest';

import { createDraft } from '../testing/drafts.ts';
import { useTestDatabase } from '../testing/useTestDatabase.ts';
import { commitPublication } from './commitPublication.ts';
import { withPublisherLock } from './locks.ts';

const { database } = await useTestDatabase();

it('runs one publisher at a time', async () => {
  const events: string[] = [];
  async function publish() {
    events.push('start');
    await commitPublication(database, createDraft());
    events.push('end');
  }

  await Promise.all([withPublisherLock(database, publish), withPublisherLock(database, publish)]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('releases the lock when the work fails', async () => {
  await expect(withPublisherLock(database, () => Promise.reject(new Error('x')))).rejects.toThrow();

  expect(await withPublisherLock(database, async () => 'acquired')).toBe('acquired');
});
