import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import Row from './layout/Row.js';
import { useTheme } from './useTheme.js';

/** One small fact on a card: an icon and a few words. */
function IconText({ icon: Icon, tone = 'neutral', style, ...textProps }) {
  const { tones } = useTheme();
  return (
    <Row gap={6} style={[styles.shrink, style]}>
      <Icon size={14} color={tones[tone].ink} />
      <AppText variant="meta" tone={tone} style={styles.shrink} {...textProps} />
    </Row>
  );
}

export default memo(IconText);

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
});
