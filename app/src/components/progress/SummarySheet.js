import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { summaryText } from '../../../../core/progress/summary.js';
import { selectProgress } from '../../store/progressSelectors.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import { ShareIcon } from '../../ui/icons.js';
import Sheet from '../../ui/overlays/Sheet.js';
import { shareText } from '../../ui/shareText';
import { colors, radius, spacing } from '../../ui/theme.js';

export default function SummarySheet({ onClose }) {
  const roomState = useSelector(selectRoomState);
  const progress = useSelector(selectProgress);
  if (!progress) return null;
  const text = summaryText(roomState, progress);

  return (
    <Sheet
      title="Who did what"
      onClose={onClose}
      footer={<Button icon={ShareIcon} title="Share" onPress={() => shareText(text)} />}
    >
      {/* Focusable, so that a keyboard can scroll a long summary. */}
      <AppText variant="label" selectable tabIndex={0} style={styles.text}>
        {text}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { padding: spacing.md, borderRadius: radius.field, backgroundColor: colors.field },
});
