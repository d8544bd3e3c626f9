import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { growthSentence } from '../../../../core/progress/chartWords.js';
import { forecastSentence, rangeSentence } from '../../../../core/progress/forecastWords.js';
import { percentLabel } from '../../../../core/progress/percent.js';
import { selectBurnUp } from '../../store/progressSelectors.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import EmptyState from '../../ui/EmptyState.js';
import { ChartLineIcon, ListPlusIcon } from '../../ui/icons.js';
import ProgressRing from '../../ui/ProgressRing.js';
import Row from '../../ui/Row.js';
import { colors, spacing } from '../../ui/theme.js';
import BurnUpChart from './BurnUpChart.js';
import ForecastText from './ForecastText.js';
import { roomMark } from './marks.js';
import PaceFigures from './PaceFigures.js';

export default function ForecastCard({ progress }) {
  const navigation = useNavigation();
  const { days, growth } = useSelector(selectBurnUp);
  const { team } = progress;
  const range = rangeSentence(progress);

  if (team.total === 0) {
    const openTodos = () => navigation.navigate('Room', { screen: 'Todos' }, { pop: true });
    return (
      <Card>
        <EmptyState icon={ChartLineIcon} title="No to-dos yet" text={forecastSentence(progress)}>
          <Button title="Plan the work" onPress={openTodos} />
        </EmptyState>
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap={spacing.md}>
        <ProgressRing
          percent={team.percent}
          size={64}
          thickness={6}
          tone={roomMark(progress).tone}
          label="Work done"
        >
          <AppText bold maxFontSizeMultiplier={1.2}>
            {percentLabel(team.percent)}
          </AppText>
        </ProgressRing>
        <View style={styles.words}>
          <ForecastText progress={progress} />
          {range && (
            <AppText variant="meta" tone="muted">
              {range}
            </AppText>
          )}
        </View>
      </Row>
      <BurnUpChart progress={progress} days={days} />
      <PaceFigures progress={progress} />
      {growth && (
        <Row>
          <ListPlusIcon size={18} color={colors.muted} />
          <AppText variant="meta" tone="muted" style={styles.words}>
            {growthSentence(growth)}
          </AppText>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  words: { flex: 1, gap: 2 },
});
