import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';

export const fonts = {
  regular: { fontFamily: 'Inter_400Regular' },
  bold: { fontFamily: 'Inter_600SemiBold' },
};

/** True once text can be drawn: in Inter or, if that failed to load, in the system's font. */
export function useAppFonts() {
  const [loaded, error] = useFonts({ Inter_400Regular, Inter_600SemiBold });
  return loaded || error !== null;
}
