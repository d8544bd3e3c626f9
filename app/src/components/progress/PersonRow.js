import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { percentLabel } from '../../../../core/progress/percent.js';
import { activeLabel, countLabel } from '../../../../core/progress/standingWords.js';
import { selectNow } from '../../store/deviceSlice.js';
import { selectUserId } from '../../store/sessionSlice.js';
import AppText from '../../ui/AppText.js';
import Row from '../../ui/Row.js';
import { colors, spacing } from '../../ui/theme.js';
import Touchable from '../../ui/Touchable.js';
import MarkBadges from './MarkBadges.js';
import NudgeIconButton from './NudgeIconButton.js';
import PersonRing from './PersonRing.js';
import { UNASSIGNED, UNASSIGNED_NAME } from './unassigned.js';

function PersonRow({ line, today, divider }) {
  const navigation = useNavigation();
  const now = useSelector(selectNow);
  const isMe = useSelector((state) => selectUserId(state) === line.id);
  const { id, displayName = UNASSIGNED_NAME, total, overdue, doneThisWeek } = line;

  return (
    <Row gap={0} testID={`person-${id ?? UNASSIGNED}`} style={divider && styles.divider}>
      <Touchable
        onPress={() => navigation.navigate('Person', { userId: id ?? UNASSIGNED })}
        style={styles.main}
      >
        <View style={styles.rate}>
          <PersonRing line={line} size={50} />
          <AppText variant="label" bold>
            {percentLabel(line.percent)}
          </AppText>
        </View>
        <View style={styles.words}>
          <AppText bold numberOfLines={1}>
            {displayName}
            {isMe && <AppText tone="muted"> (you)</AppText>}
          </AppText>
          <MarkBadges line={line} today={today} />
          <AppText variant="meta" tone="muted">
            {total > 0 && countLabel(line)}
            {overdue > 0 && (
              <AppText variant="meta" tone="danger">{` · ${overdue} overdue`}</AppText>
            )}
            {doneThisWeek > 0 && ` · ${doneThisWeek} this week`}
            {total > 0 && id && '\n'}
            {id && activeLabel(line, now)}
          </AppText>
        </View>
      </Touchable>
      {id && !isMe && (
        <View style={styles.action}>
          <NudgeIconButton subject={displayName} toId={id} />
        </View>
      )}
    </Row>
  );
}

export default memo(PersonRow);

const styles = StyleSheet.create({
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.gap,
    paddingLeft: spacing.card,
    paddingRight: spacing.xs,
  },
  rate: { alignItems: 'center', gap: 2 },
  words: { flex: 1, gap: 3 },
  action: { marginRight: spacing.gap },
});
