import { createContext, useContext } from 'react';
import { memoizeByObject } from '../../../core/memoize.js';
import { THEMES } from './themes.js';

export const ThemeContext = createContext(THEMES.light);

/** The colours in force, by role. */
export const useTheme = () => useContext(ThemeContext);

/** A hook for styles that hold colours. They are made once for each theme. */
export function themed(createStyles) {
  const stylesFor = memoizeByObject(createStyles);
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
