import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansGeorgian_400Regular } from '@expo-google-fonts/noto-sans-georgian/400Regular';
import { NotoSansGeorgian_600SemiBold } from '@expo-google-fonts/noto-sans-georgian/600SemiBold';
import { NotoSansGeorgian_700Bold } from '@expo-google-fonts/noto-sans-georgian/700Bold';
import Feather from '@expo/vector-icons/Feather';

export type FontWeight = 'regular' | 'semibold' | 'bold';

export const FONT_ASSETS = {
  'inter-regular': Inter_400Regular,
  'inter-semibold': Inter_600SemiBold,
  'inter-bold': Inter_700Bold,
  'georgian-regular': NotoSansGeorgian_400Regular,
  'georgian-semibold': NotoSansGeorgian_600SemiBold,
  'georgian-bold': NotoSansGeorgian_700Bold,
  ...Feather.font,
};

const GEORGIAN_LETTER = /[\u10A0-\u10FF]/;

/** Inter has no Georgian letters, and Noto Sans Georgian has no Cyrillic ones. */
export function getFontFamily(text: string, weight: FontWeight): string {
  return `${GEORGIAN_LETTER.test(text) ? 'georgian' : 'inter'}-${weight}`;
}
