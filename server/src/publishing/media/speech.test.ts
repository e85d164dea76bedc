import { parseBuffer } from 'music-metadata';
import { afterAll, expect, it } from 'vitest';

import { createSpeechPool, createSpeechRequest } from './speech.ts';

const pool = createSpeechPool();
afterAll(() => pool.destroy());

it.each([
  ['en', 'The fortress stands above the river.'],
  ['ru', 'Крепость стоит над рекой.'],
  ['ka', 'ციხე მდინარის თავზე დგას.'],
] as const)('encodes %s speech as MP3 of the reported duration', async (language, text) => {
  const { bytes, durationS } = await pool.run(createSpeechRequest(text, language));

  const { format } = await parseBuffer(bytes, 'audio/mpeg', { duration: true });
  expect(durationS).toBeGreaterThan(1);
  expect(format.duration).toBeCloseTo(durationS, 0);
});

it('gives equal bytes for an equal text, whatever was synthesised between', async () => {
  const first = await pool.run(createSpeechRequest('Look at the tower.', 'en'));
  await pool.run(createSpeechRequest('Посмотрите на башню.', 'ru'));

  const second = await pool.run(createSpeechRequest('Look at the tower.', 'en'));

  expect(Buffer.compare(first.bytes, second.bytes)).toBe(0);
});

it('speaks text that looks like markup', async () => {
  const plain = await pool.run(createSpeechRequest('One two', 'en'));

  const bracketed = await pool.run(createSpeechRequest('One <and a long aside> two', 'en'));

  expect(bracketed.durationS).toBeGreaterThan(plain.durationS + 0.5);
});
