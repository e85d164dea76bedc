import type { Coordinate } from '@ambavi/contract';

import type { App } from '@/createApp';

import type { Switches } from '../simulation/switches';

/** A test sets `window.ambaviPreview` before the page loads. */
export interface PreviewOptions {
  apiUrl?: string;
  switches?: Partial<Switches>;
}

/** `window.ambaviDebug`: the debug panel's controls, for tests and screenshot capture. */
export interface DebugApi {
  app: Promise<App>;
  /** The element that plays the current track. */
  audioElement: HTMLAudioElement;
  setSwitches(switches: Partial<Switches>): void;
  moveTo(coordinate: Coordinate, accuracyM?: number): void;
  startWalk(): Promise<void>;
  pauseWalk(): Promise<void>;
  confirmPendingPurchases(): Promise<void>;
}

declare global {
  interface Window {
    ambaviPreview?: PreviewOptions;
    ambaviDebug: DebugApi;
  }
}
