import type { Sight } from '@ambavi/contract';

import { getAudioAvailability } from '@/domain/access';
import type { Translator } from '@/i18n/translator';

/** Says why `sight` has no track in the translator's language. */
export function describeMissingAudio(sight: Sight, { t, lang }: Translator): string {
  const isTextOnly = getAudioAvailability(sight, lang, 'full') === 'textOnly';
  return t(isTextOnly ? 'sight.textOnly' : 'sight.missingLanguage');
}
