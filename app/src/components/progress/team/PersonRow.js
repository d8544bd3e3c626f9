import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { percentLabel } from '../../../../../core/progress/percent.js';
import { activeLabel } from '../../../../../core/progress/standingWords.js';
import { routinesLabel } from '../../../../../core/routines/routineWords.js';
import { selectNow } from '../../../store/deviceSlice.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import AppText from '../../../ui/AppText.js';
import ListRow from '../../../ui/layout/ListRow.js';
import { useIsCramped } from '../../../ui/layout/useIsCramped.js';
import { sizes, spacing } from '../../../ui/theme.js';
import NudgeButton from '../../nudges/send/NudgeButton.js';
import CountsText from '../CountsText.js';
import HoursBar from '../HoursBar.js';
import MarkBadges from '../MarkBadges.js';
import PersonRing from '../PersonRing.js';
import { UNASSIGNED, UNASSIGNED_NAME } from '../../shared/unassigned.js';

// Wide enough for "100%", so that the names line up at any text size.
const RATE_WIDTH = 44;

function PersonRow({ line, mostHours, today, divider }) {
  const navigation = useNavigation();
  const now = useSelector(selectNow);
  const isMe = useSelector((state) => selectUserId(state) === line.id);
  const { fontScale } = useWindowDimensions();
  const isCramped = useIsCramped();
  const { id, displayName = UNASSIGNED_NAME, doneThisWeek } = line;
  const isHere = Boolean(id) && !line.left;

  const ring = <PersonRing line={line} size={isCramped ? 40 : 50} />;
  const percent = (
    <AppText variant="label" bold>
      {percentLabel(line.percent)}
    </AppText>
  );
  const rate = (
    <View style={[styles.rate, { minWidth: RATE_WIDTH * fontScale }]}>
      {ring}
      {percent}
    </View>
  );
  const name = (
    <AppText bold>
      {displayName}
      {isMe && <AppText tone="muted"> (you)</AppText>}
    </AppText>
  );
  const facts = (
    <>
      <MarkBadges line={line} today={today} style={styles.marks} />
      <CountsText line={line}>{doneThisWeek > 0 && ` · ${doneThisWeek} this week`}</CountsText>
      <AppText variant="meta" tone="muted">
        {line.routines?.due > 0 ? routinesLabel(line.routines) : null}
      </AppText>
      {mostHours && <HoursBar line={line} mostHours={mostHours} />}
      <AppText variant="meta" tone="muted">
        {isHere ? activeLabel(line, now) : null}
      </AppText>
    </>
  );
  return (
    <View testID={`person-${id ?? UNASSIGNED}`}>
      <ListRow
        divider={divider}
        left={isCramped ? ring : rate}
        title={name}
        action={
          <View style={styles.action}>{isHere && !isMe && <NudgeButton compact toId={id} />}</View>
        }
        onPress={() => navigation.navigate('Person', { userId: id ?? UNASSIGNED })}
      >
        {isCramped ? percent : facts}
      </ListRow>
      {isCramped && <View style={styles.under}>{facts}</View>}
    </View>
  );
}

// Every change to the room makes all lines anew.
export default memo(PersonRow, isEqual);

const styles = StyleSheet.create({
  rate: { alignItems: 'center', gap: 2 },
  // Kept even when empty, so that every line's bar has the same room.
  action: { width: sizes.target, alignItems: 'center' },
  under: { paddingHorizontal: spacing.card, paddingBottom: spacing.md },
  marks: { marginVertical: 3 },
});
