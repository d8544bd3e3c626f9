import { FlatList, StyleSheet } from 'react-native';
import Chip from '../../ui/Chip.js';
import { spacing } from '../../ui/theme.js';

export default function TagFilter({ tags, chosen, onChange }) {
  if (tags.length === 0) return null;
  return (
    <FlatList
      horizontal
      role="group"
      aria-label="Filter by tag"
      data={tags}
      ListHeaderComponent={<Chip title="All" selected={!chosen} onPress={() => onChange(null)} />}
      renderItem={({ item: tag }) => (
        <Chip
          title={tag.title}
          selected={tag === chosen}
          style={styles.tag}
          onPress={() => onChange(tag === chosen ? null : tag.key)}
        />
      )}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { padding: spacing.lg, paddingBottom: spacing.xs },
  tag: { marginLeft: spacing.sm },
});
