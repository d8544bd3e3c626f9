import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import { XIcon } from '../icons.js';
import { radius, sizes, spacing } from '../theme.js';
import { themed, useTheme } from '../useTheme.js';
import Touchable from '../Touchable.js';

export default function ToastCard({ title, text, action, tone, onPress, onDismiss }) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const isError = tone === 'danger';
  const interactive = Boolean(action || onPress);
  const Words = onPress ? Touchable : View;
  const dismissThen = (callback) => () => {
    onDismiss();
    callback();
  };

  return (
    <View
      role="alert"
      style={[
        styles.card,
        isError && styles.error,
        !interactive && styles.passive,
        { borderLeftColor: tones[tone].fill },
      ]}
    >
      <Words style={styles.words} {...(onPress && { onPress: dismissThen(onPress) })}>
        <AppText variant="label" tone={isError ? 'white' : 'default'} bold>
          {title}
        </AppText>
        <AppText variant="label" tone={isError ? 'white' : 'muted'}>
          {text}
        </AppText>
      </Words>
      {action && (
        <Touchable onPress={dismissThen(action.onPress)} style={styles.action}>
          <AppText variant="label" tone={isError ? 'white' : 'brand'} bold center>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {interactive && (
        <IconButton
          icon={XIcon}
          label="Dismiss message"
          size={18}
          color={isError ? colors.white : colors.muted}
          onPress={() => onDismiss()}
        />
      )}
    </View>
  );
}

const useStyles = themed(({ colors, shadow }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      width: '92%',
      borderLeftWidth: 5,
      borderRadius: radius.card,
      backgroundColor: colors.toast,
      ...shadow.raised,
    },
    error: { backgroundColor: colors.errorToast },
    // A toast with nothing to press must not block what lies under it.
    passive: { pointerEvents: 'none' },
    words: { flex: 1, gap: 2, padding: spacing.card },
    action: {
      minWidth: sizes.target,
      maxWidth: '35%',
      minHeight: sizes.target,
      justifyContent: 'center',
    },
  }),
);
