import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { pick } from '../../../../../core/lists.js';
import { percentLabel } from '../../../../../core/progress/percent.js';
import { keptLabel } from '../../../../../core/routines/routineWords.js';
import { shortName } from '../../../../../core/shortNames.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectMemberProgress } from '../../../store/progressSelectors.js';
import { selectMembers } from '../../../store/roomSelectors.js';
import AppText from '../../../ui/AppText.js';
import { RepeatIcon } from '../../../ui/icons.js';
import IconText from '../../../ui/IconText.js';
import { radius, spacing } from '../../../ui/theme.js';
import { themed, useTheme } from '../../../ui/useTheme.js';
import Touchable from '../../../ui/Touchable.js';
import { presenceMarks, statusMark } from '../../shared/marks.js';
import DayMark from '../../routines/DayMark.js';
import PersonRing from '../PersonRing.js';

export const RING_SIZE = 54;
const NUDGE_ACTIONS = [{ name: 'longpress', label: 'Nudge' }];

const selectNames = (state) => selectMembers(state).map(({ displayName }) => displayName);

function WordMark({ tone, word, style }) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.mark, { backgroundColor: tones[tone].ground }, style]}>
      <AppText variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {word}
      </AppText>
    </View>
  );
}

/** Only what the chip shows, so that a tick redraws one ring, and its confirmation none. */
function selectLook(state, userId) {
  const member = selectMemberProgress(state, userId);
  if (!member) return null;
  const { id, displayName, percent, status, routines } = member;
  const marks = [statusMark(member), ...presenceMarks(member, selectToday(state))];
  const keptDays =
    percent === null && routines.due > 0 ? pick(routines, ['kept', 'due', 'percent']) : null;
  return {
    line: { id, percent, status, routines: keptDays },
    displayName,
    spokenRate: percent === null ? marks[0].title : percentLabel(percent),
    marks: marks.filter(({ word }) => word),
    isDoneToday: routines.isDoneToday,
  };
}

function MemberChip({ userId, onPress, onNudge, style }) {
  const styles = useStyles();
  const look = useSelector((state) => selectLook(state, userId), isEqual);
  const names = useSelector(selectNames, shallowEqual);
  if (!look) return null;

  const { line, displayName, spokenRate, marks, isDoneToday } = look;
  const handleNudge = onNudge && (() => onNudge(userId));
  const spokenMarks = [
    ...(line.routines ? [keptLabel(line.routines)] : []),
    ...marks.map(({ title }) => title),
    ...(isDoneToday ? ['today’s routines done'] : []),
  ];

  return (
    <Touchable
      label={[displayName, spokenRate, ...spokenMarks].join(', ')}
      accessibilityHint="Invites a teammate"
      accessibilityActions={onNudge && NUDGE_ACTIONS}
      onAccessibilityAction={handleNudge}
      onPress={onPress}
      onLongPress={handleNudge}
      style={style}
    >
      <View style={styles.ring}>
        <PersonRing line={line} size={RING_SIZE} />
        {isDoneToday && (
          <View style={styles.routines}>
            <DayMark state="done" size={19} />
          </View>
        )}
        {marks[0] && <WordMark {...marks[0]} style={styles.firstMark} />}
        {marks[1] && <WordMark {...marks[1]} style={styles.secondMark} />}
      </View>
      <AppText variant="meta" numberOfLines={1} style={styles.name}>
        {shortName(displayName, names)}
      </AppText>
      <AppText variant="label" bold>
        {percentLabel(line.percent)}
      </AppText>
      {line.routines && (
        <IconText icon={RepeatIcon} style={styles.kept}>
          {`${line.routines.kept}/${line.routines.due}`}
        </IconText>
      )}
    </Touchable>
  );
}

export default memo(MemberChip);

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    ring: { width: 66, alignItems: 'center', marginBottom: spacing.xs },
    name: { maxWidth: 66 },
    kept: { gap: 3, paddingHorizontal: spacing.xs },
    mark: {
      position: 'absolute',
      paddingHorizontal: 6,
      borderWidth: 1.5,
      borderColor: colors.card,
      borderRadius: radius.round,
    },
    routines: {
      position: 'absolute',
      top: 14,
      right: -3,
      borderWidth: 1.5,
      borderColor: colors.card,
      borderRadius: radius.round,
    },
    firstMark: { bottom: -5 },
    secondMark: { top: -6 },
  }),
);
