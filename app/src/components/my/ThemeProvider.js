import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { matchSystemLook } from '../../services/systemLook';
import { loadThemeChoice, saveThemeChoice } from '../../services/themeChoice.js';
import { THEMES } from '../../ui/themes.js';
import { ThemeContext } from '../../ui/useTheme.js';

const ChoiceContext = createContext({ choice: 'system' });

export const useThemeChoice = () => useContext(ChoiceContext);

/** Draws nothing until it knows the theme, so that the wrong one never flashes. */
export default function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const [choice, setChoice] = useState(null);
  const theme = THEMES[choice] ?? THEMES[systemScheme] ?? THEMES.light;

  useEffect(() => {
    loadThemeChoice().then(setChoice);
  }, []);

  useEffect(() => {
    if (choice) matchSystemLook(choice, theme);
  }, [choice, theme]);

  function choose(next) {
    setChoice(next);
    saveThemeChoice(next);
  }

  if (!choice) return null;
  return (
    <ChoiceContext value={{ choice, choose }}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeContext value={theme}>{children}</ThemeContext>
    </ChoiceContext>
  );
}
