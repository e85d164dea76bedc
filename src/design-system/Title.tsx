import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { typeScale } from './tokens';

const [MAX_FONT_SIZE, MAX_LINE_HEIGHT] = typeScale.title;
const MIN_FONT_SIZE = 18;
const MAX_LINE_COUNT = 2;
/** Letter widths as fractions of the font size: in a word of wide Georgian letters, and on average. */
const WIDE_LETTER_EM = 0.78;
const AVERAGE_LETTER_EM = 0.66;

/** Returns the largest size at which no word of `text` breaks and it takes about two lines. */
function fitFontSize(text: string, width: number): number {
  const longestWordLength = Math.max(...text.split(/\s+/).map((word) => word.length));
  const lineWidthEm = Math.max(
    longestWordLength * WIDE_LETTER_EM,
    (text.length / MAX_LINE_COUNT) * AVERAGE_LETTER_EM,
  );
  const fontSize = Math.floor(width / lineWidthEm);
  return Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, fontSize));
}

/** A screen's title. It shrinks where a long Georgian or Russian word would not fit. */
export function Title({ text, suffix }: { text: string; suffix?: ReactNode }): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const fontSize = fitFontSize(text, width);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <AppText
        variant="title"
        role="heading"
        style={{ fontSize, lineHeight: Math.round((fontSize * MAX_LINE_HEIGHT) / MAX_FONT_SIZE) }}
      >
        {text}
        {suffix}
      </AppText>
    </View>
  );
}
