import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import Chip from '../Chip.js';
import Row from '../layout/Row.js';

/** A labelled choice of one among a few `options`: [{ value, title }]. */
export default function ChipGroup({ label, options, value, hint, onChange }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <AppText variant="meta" tone="muted">
        {label}
      </AppText>
      <Row wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            title={option.title}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.chip}
          />
        ))}
      </Row>
      <AppText variant="meta" tone="muted">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  chip: { flexGrow: 1 },
});
