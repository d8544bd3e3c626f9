import { StyleSheet, View } from 'react-native';
import { growthSentence } from '../../../../../core/progress/chartWords.js';
import { forecastSentence, rangeSentence } from '../../../../../core/progress/forecastWords.js';
import AppText from '../../../ui/AppText.js';
import Card from '../../../ui/layout/Card.js';
import { ListPlusIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import { spacing } from '../../../ui/theme.js';
import { useTheme } from '../../../ui/useTheme.js';
import BurnUpChart from '../chart/BurnUpChart.js';

export default function ForecastCard({ progress, chart }) {
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      <View>
        <AppText bold>{forecastSentence(progress)}</AppText>
        <AppText variant="meta" tone="muted">
          {rangeSentence(progress)}
        </AppText>
      </View>
      <BurnUpChart progress={progress} chart={chart} />
      {chart.growth && (
        <Row>
          <ListPlusIcon size={18} color={colors.muted} />
          <AppText variant="meta" tone="muted" style={styles.words}>
            {growthSentence(chart.growth)}
          </AppText>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  words: { flex: 1 },
});
