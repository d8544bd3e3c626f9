import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { longDate, weekdayName } from '../../../../../core/dates.js';
import {
  dateOrderChosen,
  deadlineCorrected,
  deadlineTicked,
} from '../../../store/suggestions/plan.js';
import AppText from '../../../ui/AppText.js';
import Checkbox from '../../../ui/Checkbox.js';
import Chip from '../../../ui/Chip.js';
import IconButton from '../../../ui/IconButton.js';
import { FlagIcon, PencilIcon } from '../../../ui/icons.js';
import IconText from '../../../ui/IconText.js';
import Row from '../../../ui/layout/Row.js';
import RiseView from '../../../ui/overlays/RiseView.js';
import { radius, sizes, spacing } from '../../../ui/theme.js';
import { themed, useTheme } from '../../../ui/useTheme.js';
import DeadlineSheet from './DeadlineSheet.js';

function dateWords({ dueDate }, today) {
  if (!dueDate) return 'Which date is meant?';
  const day = `${weekdayName(dueDate)} ${longDate(dueDate, today)}`;
  return dueDate < today ? `${day}, which has passed` : day;
}

function moveWords({ moves, ticked }, today) {
  const day = longDate(moves.dueDate, today);
  return ticked
    ? `Moves the room’s deadline from ${day}.`
    : `The room has ${day}. Tick to move it.`;
}

/** A deadline beside the words that it came from, to tick, settle or correct. */
export default function FoundDeadline({ plan: { deadlines, items, today, change }, deadline }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const { key, name, dueDate, dateChoices, quote, moves, ticked } = deadline;
  const names = [...deadlines.map((each) => each.name), ...items.map((each) => each.category)];

  return (
    <RiseView style={styles.deadline}>
      <Row gap={0}>
        <Checkbox
          checked={ticked}
          label={`Deadline: ${name}, ${dateWords(deadline, today)}`}
          onChange={(next) =>
            dueDate ? change(deadlineTicked({ key, ticked: next })) : setIsEditing(true)
          }
          style={styles.choice}
        >
          <View style={styles.words}>
            <AppText bold>{name}</AppText>
            <IconText icon={FlagIcon} tone={dueDate >= today ? 'brand' : 'warning'} bold>
              {dateWords(deadline, today)}
            </IconText>
          </View>
        </Checkbox>
        <IconButton
          icon={PencilIcon}
          size={18}
          color={colors.muted}
          label={`Correct the deadline ${name}`}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <View style={styles.details}>
        <AppText variant="meta" tone="muted">
          “{quote}”
        </AppText>
        {dateChoices && (
          <Row wrap role="group" aria-label={`Date of ${name}`}>
            {Object.entries(dateChoices).map(([order, date]) => (
              <Chip
                key={order}
                title={longDate(date, today)}
                selected={date === dueDate}
                onPress={() => change(dateOrderChosen(order))}
                style={styles.answer}
              />
            ))}
          </Row>
        )}
        {moves && dueDate && (
          <AppText variant="meta" tone="warning">
            {moveWords(deadline, today)}
          </AppText>
        )}
      </View>
      {isEditing && (
        <DeadlineSheet
          deadline={deadline}
          takenNames={names.filter((other) => other !== name)}
          today={today}
          onSave={(fields) => change(deadlineCorrected({ key, ...fields }))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </RiseView>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    deadline: {
      marginHorizontal: -spacing.gap,
      marginBottom: spacing.xs,
      borderRadius: radius.field,
      backgroundColor: colors.field,
    },
    choice: { flex: 1 },
    words: { flex: 1, paddingTop: spacing.gap, paddingBottom: spacing.xs, paddingLeft: 2 },
    details: {
      gap: spacing.sm,
      paddingLeft: sizes.target + 2,
      paddingRight: spacing.md,
      paddingBottom: spacing.md,
    },
    answer: { flexGrow: 1, borderWidth: 1, borderColor: colors.accent },
  }),
);
