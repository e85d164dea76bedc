import { Children, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type FontWeight, getFontFamily } from './fonts';
import { type ColorName, colors, typeScale } from './tokens';

export type TextVariant = keyof typeof typeScale;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

const VARIANT_DEFAULTS: Record<
  TextVariant,
  { weight: FontWeight; color: ColorName; maxScale: number }
> = {
  title: { weight: 'bold', color: 'text', maxScale: 1.2 },
  heading: { weight: 'semibold', color: 'text', maxScale: 1.5 },
  body: { weight: 'regular', color: 'body', maxScale: 2 },
  row: { weight: 'semibold', color: 'text', maxScale: 2 },
  caption: { weight: 'regular', color: 'muted', maxScale: 2 },
  micro: { weight: 'semibold', color: 'muted', maxScale: 1.2 },
};

/** The app's only text component. It picks the font from the script of its own strings. */
export function AppText({
  variant = 'body',
  weight,
  color,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const defaults = VARIANT_DEFAULTS[variant];
  const [fontSize, lineHeight] = typeScale[variant];
  const text = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  const fontFamily = getFontFamily(text, weight ?? defaults.weight);
  return (
    <Text
      maxFontSizeMultiplier={defaults.maxScale}
      style={[{ fontFamily, fontSize, lineHeight, color: colors[color ?? defaults.color] }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
