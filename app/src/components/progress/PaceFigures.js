import { StyleSheet, View } from 'react-native';
import { paceLabel, paceNeededLabel } from '../../../../core/progress/forecastWords.js';
import AppText from '../../ui/AppText.js';
import Row from '../../ui/Row.js';
import { colors, radius, spacing } from '../../ui/theme.js';

export default function PaceFigures({ progress: { forecast, period } }) {
  const figures = [
    ['Time gone', `${period.percentGone}%`],
    forecast.pace && ['Your pace', paceLabel(forecast.pace)],
    forecast.paceNeeded && ['Pace needed', paceNeededLabel(forecast)],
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

const styles = StyleSheet.create({
  figures: { padding: spacing.sm, borderRadius: radius.field, backgroundColor: colors.tint },
  figure: { flexGrow: 1, alignItems: 'center' },
});
