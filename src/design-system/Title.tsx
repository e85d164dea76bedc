import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { typeScale } from './tokens';

const [MAX_FONT_SIZE, MAX_LINE_HEIGHT] = typeScale.title;
const MIN_FONT_SIZE = 18;
const MIN_ONE_LINE_FONT_SIZE = 22;
const MAX_TWO_LINE_FONT_SIZE = 24;
/** Two wrapped lines hold less than twice the text of one. */
const TWO_LINE_CAPACITY = 1.8;
/** Letter widths as fractions of the font size: in a word of wide Georgian letters, and on average. */
const WIDE_LETTER_EM = 0.78;
const AVERAGE_LETTER_EM = 0.6;

/** Returns the largest size at which no word of `text` breaks, on one line if legible, else on two. */
function fitFontSize(text: string, width: number, maxTwoLineSize: number): number {
  const longestWordLength = Math.max(...text.split(/\s+/).map((word) => word.length));
  const unbrokenWordSize = width / (longestWordLength * WIDE_LETTER_EM);
  const oneLineSize = width / (text.length * AVERAGE_LETTER_EM);
  const twoLineSize = Math.min(maxTwoLineSize, oneLineSize * TWO_LINE_CAPACITY);
  const lineSize = oneLineSize >= MIN_ONE_LINE_FONT_SIZE ? oneLineSize : twoLineSize;
  return Math.floor(Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, unbrokenWordSize, lineSize)));
}

interface TitleProps {
  text: string;
  suffix?: ReactNode;
  /** Keeps the full size on two lines, for text that is read from a distance. */
  isLarge?: boolean;
}

/** A screen's title. It shrinks where a long Georgian or Russian word would not fit. */
export function Title({ text, suffix, isLarge }: TitleProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const fontSize = fitFontSize(text, width, isLarge ? MAX_FONT_SIZE : MAX_TWO_LINE_FONT_SIZE);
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
