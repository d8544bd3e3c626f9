import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { daysOf, describeDay, isChangeable } from '../../../../../core/routines/days.js';
import { keptLabel, spokenDay, streakLabel } from '../../../../../core/routines/routineWords.js';
import { factsLine } from '../../../../../core/text.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectName, selectRoomState } from '../../../store/roomSelectors.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import AppText from '../../../ui/AppText.js';
import Badge from '../../../ui/feedback/Badge.js';
import Row from '../../../ui/layout/Row.js';
import { sizes, spacing } from '../../../ui/theme.js';
import Touchable from '../../../ui/Touchable.js';
import { themed } from '../../../ui/useTheme.js';
import { statusMark } from '../../shared/marks.js';
import PersonAvatar from '../../shared/PersonAvatar.js';
import DayMark from '../DayMark.js';

/** A `line` is a new object whenever that person's days change, so the room is read, not watched. */
function PersonWeek({ routine, line, dates, onOpen }) {
  const styles = useStyles();
  const roomState = selectRoomState(useStore().getState());
  const name = useSelector((state) => selectName(state, line.id));
  const isMe = useSelector((state) => selectUserId(state) === line.id);
  const today = useSelector((state) => (isMe ? selectToday(state) : line.today));
  const days = daysOf(roomState, routine, line.id);

  function renderCell(date) {
    const day = describeDay(days, date, today);
    const isMine = isMe && isChangeable(day, today);
    const opens = isMine || day.hasNote || day.hasPhoto || ['done', 'skipped'].includes(day.state);
    const label = `${name}, ${spokenDay(day, today)}`;
    const mark = <DayMark {...day} />;
    return opens ? (
      <Touchable
        key={date}
        label={label}
        onPress={() => onOpen({ userId: line.id, day, isMine })}
        style={styles.cell}
      >
        {mark}
      </Touchable>
    ) : (
      <View key={date} accessible role="img" aria-label={label} style={styles.cell}>
        {mark}
      </View>
    );
  }

  return (
    <View testID={`week-${line.id}`} style={styles.person}>
      <Row wrap style={styles.words}>
        <PersonAvatar userId={line.id} size={24} />
        <AppText variant="label" bold numberOfLines={1} style={styles.name}>
          {isMe ? `${name} (you)` : name}
        </AppText>
        {line.risk && <Badge {...statusMark({ status: 'atRisk' })} />}
        <AppText variant="meta" tone="muted" style={styles.kept}>
          {factsLine(keptLabel(line), streakLabel(line))}
        </AppText>
      </Row>
      <View style={styles.cells}>{dates.map(renderCell)}</View>
    </View>
  );
}

export default memo(PersonWeek);

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    person: {
      paddingTop: spacing.gap,
      paddingBottom: spacing.xs,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
    words: { rowGap: 0, paddingHorizontal: spacing.md },
    name: { flexShrink: 1, maxWidth: '85%' },
    kept: { marginLeft: 'auto' },
    cells: { flexDirection: 'row' },
    cell: { flex: 1, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
  }),
);
