import { StyleSheet, View } from 'react-native';
import { paceLabels } from '../../../../../core/progress/paceWords.js';
import AppText from '../../../ui/AppText.js';
import Row from '../../../ui/layout/Row.js';
import { radius, spacing } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';

export default function PaceFigures({ progress: { forecast, period } }) {
  const styles = useStyles();
  const { pace, paceNeeded } = paceLabels(forecast);
  const figures = [
    ['Time gone', `${period.percentGone}%`],
    pace && ['Team pace', pace],
    paceNeeded && ['Pace needed', paceNeeded],
  ].filter(Boolean);

  return (
    <Row wrap style={styles.figures}>
      {figures.map(([name, value]) => (
        <View key={name} accessible style={styles.figure}>
          <AppText variant="meta" tone="brand">
            {name}
          </AppText>
          <AppText variant="label" bold>
            {value}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    figures: { padding: spacing.sm, borderRadius: radius.field, backgroundColor: colors.tint },
    figure: { flexGrow: 1, alignItems: 'center' },
  }),
);
