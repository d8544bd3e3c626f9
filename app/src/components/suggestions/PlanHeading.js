import { StyleSheet, View } from 'react-native';
import AppText from '../../ui/AppText.js';
import { SparklesIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import { radius, spacing } from '../../ui/theme.js';
import { themed, useTheme } from '../../ui/useTheme.js';

export default function PlanHeading({ icon: Icon = SparklesIcon, title, text }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row gap={spacing.md} style={styles.heading}>
      <View style={styles.disc}>
        <Icon size={20} color={colors.accent} />
      </View>
      <View style={styles.words}>
        <AppText variant="heading" heading={2} numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="meta" tone="muted" style={styles.text}>
          {text}
        </AppText>
      </View>
    </Row>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    heading: { alignItems: 'flex-start' },
    disc: { padding: spacing.gap, borderRadius: radius.round, backgroundColor: colors.tint },
    words: { flex: 1 },
    // Room for two lines, so that changing words do not move the list under a thumb.
    text: { minHeight: 36 },
  }),
);
