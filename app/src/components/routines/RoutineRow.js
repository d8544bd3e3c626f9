import { memo, useState } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { factsOfDay } from '../../../../core/routines/routineWords.js';
import { selectDayNote } from '../../store/olderNotesSlice.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import { selectMyRoutineToday } from '../../store/routineSelectors.js';
import AppText from '../../ui/AppText.js';
import { CameraIcon, EllipsisIcon, RepeatIcon, StickyNoteIcon } from '../../ui/icons.js';
import { sizes, spacing } from '../../ui/theme.js';
import Touchable from '../../ui/Touchable.js';
import { themed, useTheme } from '../../ui/useTheme.js';
import PhotoThumbnail from '../photos/PhotoThumbnail.js';
import MyDaySheet from './day/MyDaySheet.js';
import RoutineCheckbox from './RoutineCheckbox.js';
import { useOpenRoutine } from './useOpenRoutine.js';

function selectFacts(state, roomId, routineId) {
  const day = selectMyRoutineToday(state, roomId, routineId);
  return day && factsOfDay(day, selectRoomState(state, roomId).room);
}

const DayButton = memo(function DayButton({ routine, userId, date, isSkipped, hasNote, onOpen }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const myDay = { routineId: routine.id, userId, date };
  const photoKey = useSelector((state) => selectDayNote(state, routine.roomId, myDay).photoKey);
  const lacksPhoto = routine.wantsPhoto && !isSkipped;
  const Icon = lacksPhoto ? CameraIcon : hasNote ? StickyNoteIcon : EllipsisIcon;
  return (
    <Touchable
      label={`Note, photo or skip: ${routine.title}`}
      onPress={() => onOpen(date)}
      style={styles.end}
    >
      {photoKey ? (
        <PhotoThumbnail photoKey={photoKey} size={36} />
      ) : (
        <Icon size={22} color={colors.accent} />
      )}
    </Touchable>
  );
});

/** One routine as it stands for me today, in any room. `roomName` tells rooms apart. */
function RoutineRow({ roomId, routineId, roomName, divider }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const openRoutine = useOpenRoutine();
  const day = useSelector((state) => selectMyRoutineToday(state, roomId, routineId), isEqual);
  const facts = useSelector((state) => selectFacts(state, roomId, routineId));
  const [openDate, setOpenDate] = useState(null);
  if (!day) return null;

  const { routine, state, isScheduled } = day;
  const isTickable = isScheduled || state === 'done';
  return (
    <View testID="routine-row" style={[styles.row, divider && styles.divider]}>
      {isTickable ? (
        <RoutineCheckbox day={day} label={routine.title} />
      ) : (
        <View style={styles.end}>
          <RepeatIcon size={20} color={colors.outline} />
        </View>
      )}
      <Touchable onPress={() => openRoutine(routine)} style={styles.main}>
        <AppText tone={state === 'open' || !isTickable ? 'default' : 'muted'} numberOfLines={2}>
          {routine.title}
        </AppText>
        <AppText variant="meta" tone="muted">
          {roomName ? `${facts} · ${roomName}` : facts}
        </AppText>
      </Touchable>
      {isTickable && (
        <DayButton
          routine={routine}
          userId={day.line.id}
          date={day.date}
          isSkipped={state === 'skipped'}
          hasNote={day.hasNote}
          onOpen={setOpenDate}
        />
      )}
      {openDate && (
        <MyDaySheet routine={routine} date={openDate} onClose={() => setOpenDate(null)} />
      )}
    </View>
  );
}

export default memo(RoutineRow);

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
    divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
    main: {
      flex: 1,
      justifyContent: 'center',
      minHeight: sizes.button,
      paddingVertical: 6,
      paddingHorizontal: 2,
    },
    end: {
      width: sizes.target,
      height: sizes.target,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);
