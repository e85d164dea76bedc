import { Fragment, type ReactElement } from 'react';

import type { Coordinate } from '@ambavi/contract';

import { colors } from '@/design-system';
import { useApp } from '@/hooks/useApp';

interface RouteLineProps {
  path: Coordinate[];
  color?: 'accent' | 'position';
  /** Dashed, for a straight line that stands for a route. */
  isApproximate?: boolean;
}

export function RouteLine({ path, color = 'accent', isApproximate }: RouteLineProps): ReactElement {
  const { map } = useApp().services;
  // Native maps keep a dash pattern once it is set, and draw lines in the order of mounting.
  return (
    <Fragment key={String(isApproximate)}>
      {!isApproximate && <map.Line path={path} color={colors.background} width={8} />}
      <map.Line path={path} color={colors[color]} width={4} isDashed={isApproximate} />
    </Fragment>
  );
}
