import type { ReactElement } from 'react';

import type { LocalizedText } from '@ambavi/contract';

import { AppText } from '@/design-system';
import { useTranslator } from '@/hooks/useTranslator';

/** Starts a subtitle with the name as street signs spell it, unless the title already does. */
export function GeorgianName({ name }: { name: LocalizedText }): ReactElement | null {
  const { lang } = useTranslator();
  if (lang === 'ka' || !name.ka) return null;
  return <AppText variant="caption" color="body">{`${name.ka} · `}</AppText>;
}
