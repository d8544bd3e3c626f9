import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { byId } from '../../../../core/roomState.js';
import { discardWrite, retryWrite } from '../../store/outbox/outboxActions.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import { useSave } from '../shared/useSave.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import { copyText } from '../../ui/sharing/copyText.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';
import Row from '../../ui/layout/Row.js';
import { radius, spacing } from '../../ui/theme.js';
import { themed } from '../../ui/useTheme.js';
import { canRetry } from './canRetry.js';
import { describeWrite, mergedMemo, typedText } from './describeWrite.js';

function Quote({ label, text }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View style={styles.quote}>
      <AppText variant="meta" tone="muted">
        {label}
      </AppText>
      <AppText variant="label" selectable>
        {text}
      </AppText>
    </View>
  );
}

export default function RefusedWriteCard({ write }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const save = useSave();
  const room = useSelector((state) => selectRoomState(state, write.roomId));
  const rivalMemo =
    write.refusal.code === 'memo_changed' ? byId(room.todos).get(write.id)?.memo : undefined;
  const [isAsking, setIsAsking] = useState(false);
  const text = typedText(write);
  const discard = () => dispatch(discardWrite(write));

  function handleMerge() {
    const body = { ...write.body, memo: mergedMemo(rivalMemo, write.body), baseMemo: rivalMemo };
    if (save('todo.update', { roomId: write.roomId, id: write.id, body })) discard();
  }

  return (
    <View testID="refused-write" style={styles.card}>
      <AppText bold>{describeWrite(write)}</AppText>
      <AppText variant="label" tone="danger">
        {write.refusal.message}
      </AppText>
      <Quote label="The memo now" text={rivalMemo} />
      <Quote label="You wrote" text={text} />
      <Row wrap>
        {rivalMemo === undefined && canRetry(write, room) && (
          <Button
            title="Try again"
            variant="secondary"
            small
            onPress={() => dispatch(retryWrite(write))}
          />
        )}
        {rivalMemo !== undefined && (
          <Button title="Add mine below" variant="secondary" small onPress={handleMerge} />
        )}
        {text !== '' && (
          <Button title="Copy" variant="secondary" small onPress={() => copyText(text)} />
        )}
        <Button
          title="Discard"
          variant="dangerPlain"
          small
          onPress={text ? () => setIsAsking(true) : discard}
        />
      </Row>
      <ConfirmModal
        visible={isAsking}
        title="Discard what you wrote?"
        cancelTitle="Keep it"
        confirmTitle="Discard"
        danger
        onConfirm={discard}
        onClose={() => setIsAsking(false)}
      />
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      paddingTop: spacing.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
    },
    quote: {
      gap: 2,
      padding: spacing.md,
      borderRadius: radius.field,
      backgroundColor: colors.field,
    },
  }),
);
