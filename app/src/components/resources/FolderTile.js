import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { plural } from '../../../../core/text.js';
import { selectLinksIn } from '../../store/linkSelectors.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/layout/Card.js';
import { FolderIcon } from '../../ui/icons.js';
import { radius, spacing } from '../../ui/theme.js';
import { themed, useTheme } from '../../ui/useTheme.js';

export default function FolderTile({ folder, style, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const count = useSelector((state) => plural(selectLinksIn(state, folder.id).length, 'link'));
  return (
    <Card label={`${folder.name}, ${count}`} style={style} onPress={onPress}>
      <View style={styles.disc}>
        <FolderIcon size={26} strokeWidth={1.75} color={colors.accent} />
      </View>
      <AppText variant="label" center numberOfLines={2} style={styles.name}>
        {folder.name}
      </AppText>
      <AppText variant="meta" tone="muted">
        {count}
      </AppText>
    </Card>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    disc: {
      marginBottom: spacing.xs,
      padding: spacing.card,
      borderRadius: radius.round,
      backgroundColor: colors.field,
    },
    name: { alignSelf: 'stretch' },
  }),
);
