import { screen } from '@testing-library/react-native';

/** Returns those of `texts` that are on the screen, from top to bottom. */
export function getRenderedOrder(texts: string[]): string[] {
  return screen
    .queryAllByText(/./)
    .map((element) => element.children[0])
    .filter((text) => typeof text === 'string' && texts.includes(text));
}
