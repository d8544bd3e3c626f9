import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { shortDate } from '../../../../../core/dates.js';
import { SIZE_NAMES } from '../../../../../core/progress/sizes.js';
import { EVERYONE } from '../../../../../core/schemas/todo.js';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectOverrunNote } from '../../../store/progressSelectors.js';
import {
  selectCurrentRoomId,
  selectMembers,
  selectRecord,
  selectRoom,
} from '../../../store/roomSelectors.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import AppText from '../../../ui/AppText.js';
import { CalendarIcon, HourglassIcon, UserIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import DatePickerModal from '../../../ui/pickers/DatePickerModal';
import { radius, sizes, spacing } from '../../../ui/theme.js';
import Touchable from '../../../ui/Touchable.js';
import { themed, useTheme } from '../../../ui/useTheme.js';
import { duePresets } from '../../shared/forms/duePresets.js';

const SIZES = Object.entries(SIZE_NAMES).map(([value, title]) => ({ value, title }));

// A browser would take the focus from the field, and with it a phone's keyboard.
const keepFocus = (event) => event.preventDefault();

function Pill({ title, selected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable selected={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, selected && styles.chosen]}>
        <AppText variant="label" tone={selected ? 'inverse' : 'default'}>
          {title}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One of `options`, or none: tapping the chosen one clears it. */
function PillRow({ label, icon: Icon, options, value, onChange, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row role="group" aria-label={label} gap={0} onMouseDown={keepFocus}>
      <View style={styles.icon}>
        <Icon size={18} color={colors.accent} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.pills}
      >
        {options.map((option) => (
          <Pill
            key={option.value}
            title={option.title}
            selected={option.value === value}
            onPress={() => onChange(option.value === value ? null : option.value)}
          />
        ))}
        {children}
      </ScrollView>
    </Row>
  );
}

const selectNamesById = (state) =>
  Object.fromEntries(selectMembers(state).map(({ id, displayName }) => [id, displayName]));

function WhoRow(rowProps) {
  const myId = useSelector(selectUserId);
  const names = useSelector(selectNamesById, shallowEqual);
  const teammates = Object.entries(names).filter(([id]) => id !== myId);
  const options = [
    { value: myId, title: 'Me' },
    { value: EVERYONE, title: 'Everyone' },
    ...teammates.map(([value, title]) => ({ value, title })),
  ];
  return <PillRow label="Who" icon={UserIcon} options={options} {...rowProps} />;
}

function WhenRow({ categoryId, value, onChange }) {
  const today = useSelector(selectToday);
  const endDate = useSelector((state) => selectRoom(state)?.endDate);
  const deadline = useSelector((state) => selectRecord(state, 'categories', categoryId)?.dueDate);
  const [isPicking, setIsPicking] = useState(false);
  const presets = duePresets(today, endDate, deadline).map(({ title, date }) => ({
    title,
    value: date,
  }));
  const isPicked = value && presets.every((preset) => preset.value !== value);
  // A picked date comes first, where it cannot be scrolled out of sight.
  const options = isPicked ? [{ value, title: shortDate(value, today) }, ...presets] : presets;
  return (
    <>
      <PillRow label="When" icon={CalendarIcon} options={options} value={value} onChange={onChange}>
        <Pill title="Date…" onPress={() => setIsPicking(true)} />
      </PillRow>
      <DatePickerModal
        visible={isPicking}
        title="Due date"
        value={value}
        today={today}
        onPick={onChange}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

/** Who, when and size for the to-dos being typed. `onChoose` gets the one that changed. */
function AddChoices({ categoryId, assigneeId, dueDate, size, asksWho, onChoose }) {
  const styles = useStyles();
  const overrun = useSelector((state) =>
    selectOverrunNote(state, { roomId: selectCurrentRoomId(state), categoryId, dueDate }),
  );
  const setter = (field) => (value) => onChoose({ [field]: value });
  return (
    <View style={styles.choices}>
      {asksWho && <WhoRow value={assigneeId} onChange={setter('assigneeId')} />}
      <WhenRow categoryId={categoryId} value={dueDate} onChange={setter('dueDate')} />
      <PillRow
        label="Size"
        icon={HourglassIcon}
        options={SIZES}
        value={size}
        onChange={setter('size')}
      />
      <AppText variant="meta" tone="warning" style={styles.note}>
        {overrun}
      </AppText>
    </View>
  );
}

export default memo(AddChoices);

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    choices: { marginTop: -spacing.xs, paddingBottom: spacing.xs },
    icon: { width: 42, paddingLeft: spacing.gap, alignItems: 'center' },
    pills: { gap: 5, paddingRight: spacing.sm },
    target: {
      minWidth: sizes.target,
      minHeight: sizes.target,
      justifyContent: 'center',
      paddingVertical: 3,
    },
    pill: {
      alignItems: 'center',
      paddingHorizontal: 9,
      paddingVertical: 6,
      borderRadius: radius.button,
      backgroundColor: colors.card,
    },
    chosen: { backgroundColor: colors.accent },
    note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  }),
);
