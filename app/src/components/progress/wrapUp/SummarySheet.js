import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { summaryOf, summaryText } from '../../../../../core/progress/summary.js';
import { selectProgress } from '../../../store/progressSelectors.js';
import { selectRoomState } from '../../../store/roomSelectors.js';
import Button from '../../../ui/Button.js';
import { ShareIcon } from '../../../ui/icons.js';
import Sheet from '../../../ui/overlays/Sheet.js';
import { shareText } from '../../../ui/sharing/shareText';
import { spacing } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';
import Headline from '../Headline.js';
import TitleList from './TitleList.js';

export default function SummarySheet({ onClose }) {
  const styles = useStyles();
  const roomState = useSelector(selectRoomState);
  const progress = useSelector(selectProgress);
  if (!progress) return null;
  const summary = summaryOf(roomState, progress);
  const handleShare = () => shareText(summaryText(summary));

  return (
    <Sheet
      title="Who did what"
      subtitle={`${roomState.room.name} · ${summary.dates}`}
      onClose={onClose}
      footer={<Button icon={ShareIcon} title="Share" onPress={handleShare} />}
    >
      <View style={styles.outcome}>
        <Headline progress={progress} />
      </View>
      {summary.people.map((list) => (
        <TitleList key={list.userId} {...list} />
      ))}
      {summary.open && <TitleList {...summary.open} />}
    </Sheet>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    outcome: {
      paddingBottom: spacing.md,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.border,
    },
  }),
);
