import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../ui/AppText.js';
import IconButton from '../../ui/IconButton.js';
import { XIcon } from '../../ui/icons.js';
import Overlay from '../../ui/overlays/Overlay.js';
import Row from '../../ui/layout/Row.js';
import { HEADER_TEXT_SCALE, sizes, spacing } from '../../ui/theme.js';
import { useTheme } from '../../ui/useTheme.js';

/** The black frame that the viewer and the camera share. */
export default function FullScreenModal({ title, actions, controls, onClose, children }) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} scrimColor={colors.black}>
      <StatusBar style="light" />
      <View style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.bar}>
          <View style={styles.side}>
            <IconButton icon={XIcon} label="Close" color={colors.white} onPress={onClose} />
          </View>
          <AppText
            tone="white"
            center
            aria-live="polite"
            maxFontSizeMultiplier={HEADER_TEXT_SCALE}
            style={styles.fill}
          >
            {title}
          </AppText>
          <View style={[styles.side, styles.actions]}>{actions}</View>
        </Row>
        <View style={styles.fill}>{children}</View>
        <Row gap={spacing.xxl} style={styles.bar}>
          {controls}
        </Row>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { justifyContent: 'center', minHeight: sizes.header, padding: spacing.sm },
  side: { flexDirection: 'row', width: 2 * sizes.target },
  actions: { justifyContent: 'flex-end' },
});
