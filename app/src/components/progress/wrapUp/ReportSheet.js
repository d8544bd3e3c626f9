import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { recordLabel } from '../../../../../core/report/reportWords.js';
import { summaryOf, summaryText } from '../../../../../core/report/summary.js';
import { selectProgress } from '../../../store/progressSelectors.js';
import { selectRoomState } from '../../../store/roomSelectors.js';
import Sheet from '../../../ui/overlays/Sheet.js';
import { spacing } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';
import Headline from '../Headline.js';
import ReportButtons from './ReportButtons.js';
import TitleList from './TitleList.js';
import { useReportFigures } from './useReportFigures.js';

export default function ReportSheet({ onClose }) {
  const styles = useStyles();
  const roomState = useSelector(selectRoomState);
  const progress = useSelector(selectProgress);
  const figures = useReportFigures(roomState.room?.id);
  if (!progress) return null;
  const summary = summaryOf(roomState, progress);
  const people = summary.people.map((list) => {
    const person = figures.find(({ id }) => id === list.userId);
    return { ...list, record: person && recordLabel(person, progress) };
  });
  const getText = () => summaryText({ ...summary, people });

  return (
    <Sheet
      title="Who did what"
      subtitle={`${roomState.room.name} · ${summary.dates}`}
      onClose={onClose}
      footer={<ReportButtons room={roomState.room} getText={getText} />}
    >
      <View style={styles.outcome}>
        <Headline progress={progress} />
      </View>
      {people.map((list) => (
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
