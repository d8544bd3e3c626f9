import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { dueLabel } from '../../../../core/dateLabels.js';
import { EVERYONE } from '../../../../core/schemas/todo.js';
import { factsLine } from '../../../../core/text.js';
import AppText from '../../ui/AppText.js';
import Checkbox from '../../ui/Checkbox.js';
import IconButton from '../../ui/IconButton.js';
import { PencilIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import RiseView from '../../ui/overlays/RiseView.js';
import { spacing } from '../../ui/theme.js';
import { useTheme } from '../../ui/useTheme.js';
import { selectAssigneeName } from '../shared/assignees.js';
import Offers from './Offers.js';

/** `takerId` is who would get it, where that needs saying. `onAccept` gets a chosen size or kind. */
export default function SuggestionRow({ item, takerId, today, onTick, onAccept, onEdit }) {
  const { colors } = useTheme();
  const { title, dueDate, repeat, source, ticked } = item;
  const taker = useSelector((state) => takerId && selectAssigneeName(state, takerId));
  const when = repeat ? 'Until the room ends' : dueDate && dueLabel(dueDate, today);
  return (
    <RiseView style={styles.row}>
      <Row gap={0}>
        <Checkbox checked={ticked} onChange={onTick} style={styles.choice}>
          <View style={styles.words}>
            <AppText>{title}</AppText>
            <View style={styles.facts}>
              <AppText variant="meta" tone="muted">
                {factsLine(when, source === 'manual' && 'Your own')}
              </AppText>
              <AppText variant="meta" tone="brand" bold>
                {taker && `For ${takerId === EVERYONE ? 'everyone' : taker}`}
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
      </Row>
      <Offers item={item} onAccept={onAccept} />
    </RiseView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.gap },
  choice: { flex: 1 },
  words: { flex: 1, paddingVertical: 6, paddingLeft: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
