import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="heading" color="accent" role="heading" className="pb-2 pt-6">
      {title}
    </AppText>
  );
}
