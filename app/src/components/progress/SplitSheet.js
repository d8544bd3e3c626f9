import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { dueLabel } from '../../../../core/dateLabels.js';
import { splitPreview } from '../../../../core/progress/splitEvenly.js';
import { plural } from '../../../../core/text.js';
import { selectProgress } from '../../store/progressSelectors.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Sheet from '../../ui/overlays/Sheet.js';
import Row from '../../ui/Row.js';
import { spacing } from '../../ui/theme.js';
import PersonAvatar from '../rooms/PersonAvatar.js';
import { useReassign } from './useReassign.js';

const AVATAR_SIZE = 32;
const TITLES_SHOWN = 8;

function Share({ member, todos, today }) {
  return (
    <View style={styles.share}>
      <Row>
        <PersonAvatar userId={member.id} size={AVATAR_SIZE} />
        <AppText bold numberOfLines={1} style={styles.grow}>
          {member.displayName}
        </AppText>
        <AppText variant="meta" tone="muted">
          {todos.length > 0
            ? `${member.open} → ${member.open + todos.length} open`
            : `stays at ${member.open} open`}
        </AppText>
      </Row>
      {todos.slice(0, TITLES_SHOWN).map(({ id, title, dueDate }) => (
        <Row key={id} style={styles.indented}>
          <AppText variant="label" numberOfLines={2} style={styles.grow}>
            {title}
          </AppText>
          <AppText variant="meta" tone="muted">
            {dueDate && dueLabel(dueDate, today)}
          </AppText>
        </Row>
      ))}
      {todos.length > TITLES_SHOWN && (
        <AppText variant="meta" tone="muted" style={styles.indented}>
          and {todos.length - TITLES_SHOWN} more
        </AppText>
      )}
    </View>
  );
}

export default function SplitSheet({ onClose }) {
  const reassign = useReassign();
  const roomState = useSelector(selectRoomState);
  const progress = useSelector(selectProgress);
  const deal = useMemo(() => splitPreview(roomState), [roomState]);
  if (!progress) return null;
  const what = plural(deal.length, 'to-do');

  function handleApply() {
    onClose();
    reassign(deal, `${what} shared out`);
  }

  return (
    <Sheet
      title="Split evenly"
      subtitle="Unassigned to-dos go by load and due date. Nothing changes until you confirm."
      onClose={onClose}
      footer={
        <Button title={`Assign ${what}`} disabled={deal.length === 0} onPress={handleApply} />
      }
    >
      <View tabIndex={0} style={styles.shares}>
        {progress.members.map((member) => (
          <Share
            key={member.id}
            member={member}
            todos={deal.filter(({ to }) => to === member.id).map(({ todo }) => todo)}
            today={progress.period.today}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shares: { gap: spacing.lg },
  share: { gap: spacing.xs },
  grow: { flex: 1 },
  indented: { marginLeft: AVATAR_SIZE + spacing.sm },
});
