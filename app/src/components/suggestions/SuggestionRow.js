import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { dueLabel } from '../../../../core/dateLabels.js';
import AppText from '../../ui/AppText.js';
import Checkbox from '../../ui/Checkbox.js';
import IconButton from '../../ui/IconButton.js';
import { PencilIcon } from '../../ui/icons.js';
import RiseView from '../../ui/overlays/RiseView.js';
import { spacing } from '../../ui/theme.js';
import { useTheme } from '../../ui/useTheme.js';
import { selectAssigneeName } from '../shared/assignees.js';

/** `takerId` is who would get it when the work is split. */
export default function SuggestionRow({ item, takerId, today, onTick, onEdit }) {
  const { colors } = useTheme();
  const { title, dueDate, source, ticked } = item;
  const taker = useSelector((state) => takerId && selectAssigneeName(state, takerId));
  const facts = [dueDate && dueLabel(dueDate, today), source === 'manual' && 'Your own'];
  return (
    <RiseView style={styles.row}>
      <Checkbox checked={ticked} onChange={onTick} style={styles.choice}>
        <View style={styles.words}>
          <AppText>{title}</AppText>
          <View style={styles.facts}>
            <AppText variant="meta" tone="muted">
              {facts.filter(Boolean).join(' · ')}
            </AppText>
            <AppText variant="meta" tone="brand" bold>
              {taker && `For ${taker}`}
            </AppText>
          </View>
        </View>
      </Checkbox>
      <IconButton
        icon={PencilIcon}
        size={18}
        color={colors.muted}
        label={`Edit ${title}`}
        onPress={onEdit}
      />
    </RiseView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.gap },
  choice: { flex: 1 },
  words: { flex: 1, paddingVertical: 6, paddingLeft: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
