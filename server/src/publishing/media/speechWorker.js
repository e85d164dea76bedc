// JavaScript, because worker threads on Node 20 do not inherit the TypeScript loader.
import { Buffer } from 'node:buffer';

import loadEspeak from '@echogarden/espeak-ng-emscripten';
import { createMp3Encoder } from 'wasm-media-encoders';

const INT16_RANGE = 32_768;
const encoder = await createMp3Encoder();

/**
 * @param {import('./speech.ts').SpeechRequest} request
 * @returns {Promise<import('./speech.ts').Speech>}
 */
export default async function synthesizeSpeech({ ssml, voice, wordsPerMinute, bitrateKbps }) {
  // eSpeak keeps state between texts; a new instance makes equal requests give equal bytes.
  const synthesizer = new (await loadEspeak()).eSpeakNGWorker();
  synthesizer.set_voice(voice);
  synthesizer.set_rate(wordsPerMinute);
  const sampleRate = synthesizer.get_samplerate();
  encoder.configure({ sampleRate, channels: 1, bitrate: bitrateKbps });

  // The encoder reuses its output buffer, so each chunk is copied.
  const chunks = [];
  let sampleCount = 0;
  synthesizer.synthesize(ssml, (samples) => {
    sampleCount += samples.length;
    const floatSamples = new Float32Array(samples).map((sample) => sample / INT16_RANGE);
    chunks.push(encoder.encode([floatSamples]).slice());
  });
  chunks.push(encoder.finalize().slice());
  return { bytes: Buffer.concat(chunks), durationS: sampleCount / sampleRate };
}
