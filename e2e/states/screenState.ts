import type { Page } from '@playwright/test';

import type { Language } from '@ambavi/contract';

import type { MessageKey, Translator } from '@/i18n/translator';

import type { Switches } from '../../dev/simulation/switches';

export type Step = (page: Page, translator: Translator) => Promise<unknown>;

export interface ScreenState {
  /** The screenshot's file name. */
  name: string;
  route: string;
  /** Applied before the launch. */
  switches?: Partial<Switches>;
  /** True where `switches` keep the catalogue from loading. */
  hasNoCatalogue?: boolean;
  steps?: Step[];
  /** A text or control label that proves that the state is shown. */
  expectedMessage: MessageKey;
  /** The languages in which the state exists, if not all. */
  languages?: Language[];
}
