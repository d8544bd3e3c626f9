import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useEffect } from 'react';

const fontFamily =
  'Inter, system-ui, "Apple SD Gothic Neo", "Malgun Gothic", "Noto Sans CJK KR", sans-serif, "Apple Color Emoji", "Segoe UI Emoji", "Noto Color Emoji"';

export const fonts = {
  regular: { fontFamily, fontWeight: '400' },
  bold: { fontFamily, fontWeight: '600' },
};

/** Always true: the browser draws in the system's font until Inter arrives. */
export function useAppFonts() {
  useEffect(() => {
    // expo-font declares no weight, so the browser would embolden the bold face a second time.
    for (const [weight, url] of Object.entries({ 400: Inter_400Regular, 600: Inter_600SemiBold })) {
      document.fonts.add(new FontFace('Inter', `url("${url}")`, { weight, display: 'swap' }));
    }
  }, []);
  return true;
}
