import loadEspeak from '@echogarden/espeak-ng-emscripten';
import { createMp3Encoder } from 'wasm-media-encoders';

import { escapeXml } from '../escapeXml.ts';
import type { Speech, SpeechRequest } from './speech.ts';

const INT16_RANGE = 32_768;

export async function synthesizeSpeech(request: SpeechRequest): Promise<Speech> {
  // eSpeak keeps state between texts; a new instance makes equal requests give equal bytes.
  const synthesizer = new (await loadEspeak()).eSpeakNGWorker();
  synthesizer.set_voice(request.voice);
  synthesizer.set_rate(request.wordsPerMinute);
  const sampleRate = synthesizer.get_samplerate();

  const encoder = await createMp3Encoder();
  encoder.configure({ sampleRate, channels: 1, bitrate: request.bitrateKbps });

  // The encoder reuses its output buffer, so each chunk is copied.
  const chunks: Uint8Array[] = [];
  let sampleCount = 0;
  synthesizer.synthesize(escapeXml(request.text), (samples) => {
    sampleCount += samples.length;
    const floatSamples = new Float32Array(samples).map((sample) => sample / INT16_RANGE);
    chunks.push(encoder.encode([floatSamples]).slice());
    return false;
  });
  chunks.push(encoder.finalize().slice());
  return { bytes: Buffer.concat(chunks), durationS: sampleCount / sampleRate };
}
