import { availableParallelism } from 'node:os';

import type { Language } from '@ambavi/contract';
import { Piscina } from 'piscina';

import { escapeXml } from '../escapeXml.ts';

export const WORDS_PER_MINUTE = 155;
const VOICES: Record<Language, string> = { en: 'en', ru: 'ru', ka: 'ka' };
const BITRATE_KBPS = 32;
const WORKER_IDLE_TIMEOUT_MS = 10_000;

export interface SpeechRequest {
  ssml: string;
  voice: string;
  wordsPerMinute: number;
  bitrateKbps: typeof BITRATE_KBPS;
}

export interface Speech {
  /** MP3 */
  bytes: Uint8Array;
  durationS: number;
}

export function createSpeechRequest(text: string, language: Language): SpeechRequest {
  const voice = VOICES[language];
  return {
    ssml: escapeXml(text),
    voice,
    wordsPerMinute: WORDS_PER_MINUTE,
    bitrateKbps: BITRATE_KBPS,
  };
}

/** Starts no thread before its first task. The caller destroys it. */
export function createSpeechPool(): Piscina<SpeechRequest, Speech> {
  return new Piscina({
    filename: new URL('speechWorker.js', import.meta.url).href,
    // The inherited TypeScript loader would only slow each worker's start.
    execArgv: [],
    minThreads: 0,
    maxThreads: availableParallelism(),
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });
}
