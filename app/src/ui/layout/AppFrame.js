import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme.js';
import { themed } from '../useTheme.js';
import ToastHost from '../feedback/ToastHost.js';
import DoubleTapGuard from '../overlays/DoubleTapGuard.js';

/** Keeps the app in a phone-width column on a wide screen, with the toasts over it. */
export default function AppFrame({ children }) {
  const styles = useStyles();
  return (
    <DoubleTapGuard style={styles.backdrop}>
      <View role="main" style={styles.column}>
        {children}
        <ToastHost />
      </View>
    </DoubleTapGuard>
  );
}

const useStyles = themed(({ colors, shadow }) =>
  StyleSheet.create({
    backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop },
    column: {
      flex: 1,
      width: '100%',
      maxWidth: sizes.column,
      overflow: 'hidden',
      backgroundColor: colors.page,
      ...shadow.raised,
    },
  }),
);
