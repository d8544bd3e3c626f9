import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import Row from './Row.js';
import { sizes } from '../theme.js';

export default function SectionHeader({ title, detail, right, style }) {
  return (
    <Row style={[styles.header, style]}>
      <AppText variant="heading" heading={2} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="meta" tone="muted">
        {detail}
      </AppText>
      <View style={styles.right}>{right}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.target },
  title: { flexShrink: 1 },
  right: { marginLeft: 'auto' },
});
