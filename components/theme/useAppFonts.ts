import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

import { fonts } from './tokens';

const FILES = {
  // The face without ligatures: phones ignore the style that would turn them off, and fuse "!!".
  [fonts.mono]: require('@/assets/fonts/JetBrainsMono-NoLigatures.ttf') as number,
  [fonts.condensed]: BarlowCondensed_600SemiBold,
  [fonts.prose]: Barlow_400Regular,
  [fonts.strong]: Barlow_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** True once the fonts have loaded, or have failed and left the system's in their place. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null;
}
