import { useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS } from '../../../../../core/dates.js';
import { scheduleLabel } from '../../../../../core/routines/routineWords.js';
import AppText from '../../../ui/AppText.js';
import Chip from '../../../ui/Chip.js';
import Row from '../../../ui/layout/Row.js';
import { radius, sizes, spacing } from '../../../ui/theme.js';
import Touchable from '../../../ui/Touchable.js';
import { themed } from '../../../ui/useTheme.js';

export const WORKING_DAYS = { weekdays: [1, 2, 3, 4, 5], timesPerWeek: null };
const THRICE = { weekdays: null, timesPerWeek: 3 };

function Round({ text, selected, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable selected={selected} style={styles.target} {...touchableProps}>
      <View style={[styles.round, selected && styles.selected]}>
        <AppText
          variant="label"
          bold
          tone={selected ? 'inverse' : 'brand'}
          maxFontSizeMultiplier={1.2}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

export default function ScheduleField() {
  const styles = useStyles();
  const { values, errors, setValues } = useFormikContext();
  const { weekdays, timesPerWeek } = values;
  const choose = (schedule) => setValues({ ...values, ...schedule });

  function renderRound(name, index) {
    const number = index + 1;
    if (!weekdays) {
      const times = { timesPerWeek: number };
      const props = { text: number, label: scheduleLabel(times), onPress: () => choose(times) };
      return <Round key={name} selected={number === timesPerWeek} {...props} />;
    }
    const isOn = weekdays.includes(number);
    const toggled = isOn ? weekdays.filter((day) => day !== number) : [...weekdays, number].sort();
    const props = {
      text: name.slice(0, 2),
      label: name,
      onPress: () => choose({ weekdays: toggled }),
    };
    return <Round key={name} selected={isOn} {...props} />;
  }

  return (
    <View role="group" aria-label="How often" style={styles.field}>
      <AppText aria-hidden variant="meta" tone="muted">
        How often
      </AppText>
      <Row wrap>
        <Chip
          title="On set days"
          selected={Boolean(weekdays)}
          onPress={() => weekdays || choose(WORKING_DAYS)}
          style={styles.kind}
        />
        <Chip
          title="Times a week"
          selected={!weekdays}
          onPress={() => weekdays && choose(THRICE)}
          style={styles.kind}
        />
      </Row>
      <View style={styles.rounds}>{WEEKDAYS.map(renderRound)}</View>
      <AppText role="alert" variant="meta" tone="danger">
        {errors.weekdays}
      </AppText>
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    field: { gap: 6 },
    kind: { flexGrow: 1 },
    // Seven targets need a little more than the narrowest phone has inside its margins.
    rounds: { flexDirection: 'row', marginHorizontal: -spacing.gap },
    target: { flex: 1, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
    round: {
      width: 38,
      height: 38,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.tint,
    },
    selected: { backgroundColor: colors.accent },
  }),
);
