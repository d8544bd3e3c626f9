// What the phone draws around the app: the launch screen, keyboards, pickers and the window.
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { reportError } from './crashReports';

// The launch screen stays until the theme is known.
preventAutoHideAsync().catch(reportError);

export function matchSystemLook(choice, { colors }) {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  setBackgroundColorAsync(colors.page).catch(reportError);
  hide();
}
