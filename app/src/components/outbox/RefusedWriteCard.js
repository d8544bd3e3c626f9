import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { discardWrite, retryWrite } from '../../store/outbox/outboxActions.js';
import { addAgain, canAddAgain, clashOf, keepBoth } from '../../store/outbox/rescueWrites.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import PhotoThumbnail from '../photos/PhotoThumbnail.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import { copyText } from '../../ui/sharing/copyText.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';
import Row from '../../ui/layout/Row.js';
import { radius, spacing } from '../../ui/theme.js';
import { themed } from '../../ui/useTheme.js';
import { unlessRefused } from '../shared/useSave.js';
import { canRetry } from './canRetry.js';
import { describeWrite, photosOf, typedText } from './describeWrite.js';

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

/** [a button's title, its action], if anything can still save the write. */
function remedyFor(write, room) {
  if (clashOf(write, room)) return ['Keep both', keepBoth];
  if (canAddAgain(write, room)) return ['Add it again', addAgain];
  return canRetry(write, room) ? ['Try again', retryWrite] : [];
}

export default function RefusedWriteCard({ write }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const room = useSelector((state) => selectRoomState(state, write.roomId));
  const clash = clashOf(write, room);
  const [remedyTitle, remedy] = remedyFor(write, room);
  const [isAsking, setIsAsking] = useState(false);
  const text = typedText(write);
  const photos = photosOf(write);
  const discard = () => dispatch(discardWrite(write));
  const handleRemedy = () => unlessRefused(() => dispatch(remedy(write)));

  return (
    <View testID="refused-write" style={styles.card}>
      <AppText bold>{describeWrite(write)}</AppText>
      <AppText variant="label" tone="danger">
        {write.refusal.message}
      </AppText>
      {clash && <Quote label={`The ${clash.field} now`} text={clash.theirs} />}
      <Quote label="You wrote" text={text} />
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((key) => (
            <PhotoThumbnail key={key} photoKey={key} size={72} />
          ))}
        </Row>
      )}
      <Row wrap>
        {remedy && <Button title={remedyTitle} variant="secondary" small onPress={handleRemedy} />}
        {text !== '' && (
          <Button title="Copy" variant="secondary" small onPress={() => copyText(text)} />
        )}
        <Button
          title="Discard"
          variant="dangerPlain"
          small
          onPress={text || photos.length > 0 ? () => setIsAsking(true) : discard}
        />
      </Row>
      <ConfirmModal
        visible={isAsking}
        title={text ? 'Discard what you wrote?' : 'Discard this photo?'}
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
