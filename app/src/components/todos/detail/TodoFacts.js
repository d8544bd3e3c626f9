import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { dueLabel } from '../../../../../core/dateLabels.js';
import { sumOf } from '../../../../../core/lists.js';
import { hoursLabel, hoursOf } from '../../../../../core/progress/sizes.js';
import { isDone, isOverdue, isStarted } from '../../../../../core/progress/todoFacts.js';
import { plural } from '../../../../../core/text.js';
import { selectCopies } from '../../../store/todoSelectors.js';
import AppText from '../../../ui/AppText.js';
import Badge from '../../../ui/feedback/Badge.js';
import { ImageIcon, StickyNoteIcon } from '../../../ui/icons.js';
import IconText from '../../../ui/IconText.js';
import { spacing } from '../../../ui/theme.js';
import { useTheme } from '../../../ui/useTheme.js';
import { HELP_MARK, STARTED_MARK } from '../../shared/marks.js';
import { selectEveryoneCount, selectTickNote } from '../../shared/assignees.js';

function dueTone(todo, today, dueDay) {
  if (isOverdue(todo, today, dueDay)) return 'danger';
  return dueDay === today && !isDone(todo) ? 'warning' : 'muted';
}

/** The small line under a row's title, if there is anything to say. */
export default function TodoFacts({ todo, today, dueDay }) {
  const { colors } = useTheme();
  const { groupId, size, startedAt, memo } = todo;
  const tickNote = useSelector((state) => selectTickNote(state, todo));
  const count = useSelector((state) => groupId && selectEveryoneCount(state, groupId));
  const needsHelp = useSelector((state) =>
    groupId ? selectCopies(state, groupId).some((copy) => copy.needsHelp) : todo.needsHelp,
  );
  const othersPhotos = useSelector(
    (state) =>
      sumOf(selectCopies(state, groupId), (copy) => copy.photoKeys.length) - todo.photoKeys.length,
  );
  // A tick keeps the line, so that the rows below stay under the thumb.
  const due = isDone(todo) ? (dueDay || startedAt) && 'Done' : dueDay && dueLabel(dueDay, today);
  const parts = [
    { title: tickNote ?? due, tone: dueTone(todo, today, dueDay) },
    { title: size && hoursLabel(hoursOf(todo)), tone: 'muted' },
    isStarted(todo) && STARTED_MARK,
  ].filter((part) => part?.title);
  if (parts.length === 0 && !count && !needsHelp && !memo) return null;

  return (
    <View style={styles.facts}>
      {count && <Badge title={count} tone="brand" />}
      {parts.length > 0 && (
        <AppText variant="meta" tone="muted" style={styles.words}>
          {parts.map(({ title, tone }, index) => (
            <Fragment key={title}>
              {index > 0 && ' · '}
              <AppText variant="meta" tone={tone}>
                {title}
              </AppText>
            </Fragment>
          ))}
        </AppText>
      )}
      {othersPhotos > 0 && (
        <IconText icon={ImageIcon}>{`${plural(othersPhotos, 'photo')} from teammates`}</IconText>
      )}
      {memo !== '' && <StickyNoteIcon size={14} color={colors.muted} />}
      {needsHelp && <Badge {...HELP_MARK} />}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  words: { flexShrink: 1 },
});
