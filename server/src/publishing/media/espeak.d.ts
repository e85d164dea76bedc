declare module '@echogarden/espeak-ng-emscripten' {
  export interface Synthesizer {
    set_voice(voice: string): void;
    set_rate(wordsPerMinute: number): void;
    get_samplerate(): number;
    /** `onSamples` returns true to stop. */
    synthesize(ssml: string, onSamples: (samples: Int16Array) => boolean): void;
  }

  export default function loadEspeak(): Promise<{ eSpeakNGWorker: new () => Synthesizer }>;
}
