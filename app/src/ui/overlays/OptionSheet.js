import { StyleSheet } from 'react-native';
import { CheckIcon } from '../icons.js';
import ListRow from '../layout/ListRow.js';
import { themed, useTheme } from '../useTheme.js';
import { closeThen } from './modalTurns.js';
import Sheet from './Sheet.js';

/** A choice of one (`value`, `onSelect`), or a menu whose options have an `onPress` each. */
export default function OptionSheet({
  options,
  value,
  onSelect,
  onClose,
  children,
  ...sheetProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Sheet flush onClose={onClose} {...sheetProps}>
      {options.map(({ value: optionValue, onPress, ...rowProps }) => {
        const selected = onPress || value === undefined ? undefined : optionValue === value;
        return (
          <ListRow
            key={optionValue ?? rowProps.title}
            selected={selected}
            right={selected && <CheckIcon size={20} color={colors.accent} />}
            style={selected && styles.selected}
            onPress={() => closeThen(onClose, onPress ?? (() => onSelect(optionValue)))}
            {...rowProps}
          />
        );
      })}
      {children}
    </Sheet>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    selected: { backgroundColor: colors.tint },
  }),
);
