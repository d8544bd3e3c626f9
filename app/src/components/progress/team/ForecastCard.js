import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { growthSentence } from '../../../../../core/progress/chartWords.js';
import { forecastSentence, rangeSentence } from '../../../../../core/progress/forecastWords.js';
import { selectBurnUp } from '../../../store/progressSelectors.js';
import AppText from '../../../ui/AppText.js';
import Button from '../../../ui/Button.js';
import Card from '../../../ui/layout/Card.js';
import EmptyState from '../../../ui/feedback/EmptyState.js';
import { ChartLineIcon, ListPlusIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import { spacing } from '../../../ui/theme.js';
import { useTheme } from '../../../ui/useTheme.js';
import BurnUpChart from '../chart/BurnUpChart.js';
import OutcomeRow from '../wrapUp/OutcomeRow.js';
import PaceFigures from './PaceFigures.js';
import { useOpenTodos } from '../../shared/useOpenTodos.js';

export default function ForecastCard({ progress }) {
  const { colors } = useTheme();
  const openTodos = useOpenTodos();
  const { days, growth } = useSelector(selectBurnUp);
  const { team } = progress;

  if (team.total === 0) {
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
      <OutcomeRow progress={progress} detail={rangeSentence(progress)} />
      <BurnUpChart progress={progress} days={days} />
      {team.open > 0 && <PaceFigures progress={progress} />}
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
  words: { flex: 1 },
});
