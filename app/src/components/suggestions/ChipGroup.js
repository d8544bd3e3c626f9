import { StyleSheet, View } from 'react-native';
import AppText from '../../ui/AppText.js';
import Chip from '../../ui/Chip.js';
import Row from '../../ui/layout/Row.js';

/** A labelled choice of one among a few `options`: [{ value, title }]. */
export default function ChipGroup({ label, options, value, onChange }) {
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
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  chip: { flexGrow: 1 },
});
