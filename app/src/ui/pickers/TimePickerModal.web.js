import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { region } from '../../../../core/region.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import { closeThen } from '../overlays/modalTurns.js';
import Sheet from '../overlays/Sheet.js';
import Row from '../layout/Row.js';
import { radius, sizes } from '../theme.js';
import { themed } from '../useTheme.js';
import { joinTime, splitTime } from './clockTime.js';
import NumberWheel from './NumberWheel.js';

const HALVES = ['AM', 'PM'];

export default function TimePickerModal({ title, value, onPick, onClose }) {
  const styles = useStyles();
  const [openingHour, openingMinute] = splitTime(value);
  const hoursOnWheel = region.hour12 ? 12 : 24;
  const [hour, setHour] = useState(openingHour % hoursOnWheel);
  const [half, setHalf] = useState(Math.floor(openingHour / hoursOnWheel));
  const [minute, setMinute] = useState(openingMinute);
  const handleConfirm = () => closeThen(onClose, () => onPick(joinTime(half * 12 + hour, minute)));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button title="Confirm" onPress={handleConfirm} />}
    >
      <Row style={styles.wheels}>
        <View style={styles.band} />
        <NumberWheel
          label="Hour"
          count={hoursOnWheel}
          value={hour}
          nameOf={region.hour12 ? (number) => String(number || 12) : undefined}
          onChange={setHour}
        />
        <AppText aria-hidden variant="header" tone="brand" bold>
          :
        </AppText>
        <NumberWheel label="Minute" count={60} value={minute} onChange={setMinute} />
        {region.hour12 && (
          <NumberWheel
            label="AM or PM"
            count={2}
            value={half}
            nameOf={(index) => HALVES[index]}
            onChange={setHalf}
          />
        )}
      </Row>
    </Sheet>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    wheels: { justifyContent: 'center' },
    band: {
      position: 'absolute',
      width: '100%',
      height: sizes.target,
      borderRadius: radius.field,
      backgroundColor: colors.tint,
    },
  }),
);
