import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { forecastSentence } from '../../../../../core/progress/forecastWords.js';
import { attentionLabel, loadLabel } from '../../../../../core/progress/standingWords.js';
import { selectBurnUp, selectProgress } from '../../../store/progressSelectors.js';
import Button from '../../../ui/Button.js';
import EmptyState from '../../../ui/feedback/EmptyState.js';
import { ChartLineIcon } from '../../../ui/icons.js';
import Card from '../../../ui/layout/Card.js';
import Screen from '../../../ui/layout/Screen.js';
import Section from '../../../ui/layout/Section.js';
import { spacing } from '../../../ui/theme.js';
import TeamRoutines from '../../routines/TeamRoutines.js';
import { useDeferredSelector } from '../../shared/useDeferredSelector.js';
import { useOpenTodos } from '../../shared/useOpenTodos.js';
import Headline from '../Headline.js';
import ReplanRow from '../replan/ReplanRow.js';
import CategoriesCard from './CategoriesCard.js';
import ForecastCard from './ForecastCard.js';
import LoadCard from './LoadCard.js';
import PeopleCard from './PeopleCard.js';
import WrapUpButtons, { hasWork, isWrappingUp } from '../wrapUp/WrapUpButtons.js';

const PEOPLE_IN_FIRST_FRAME = 5;

const Sections = memo(function Sections({ progress, chart }) {
  const { team, categories } = progress;
  const isOver = isWrappingUp(progress);
  return (
    <>
      <TeamRoutines progress={progress} />
      {team.total > 0 && (
        <Section title={isOver ? 'Over time' : 'Forecast'}>
          <ForecastCard progress={progress} chart={chart} />
        </Section>
      )}
      {categories.length > 1 && (
        <Section title="Categories">
          <CategoriesCard categories={categories} />
        </Section>
      )}
      {team.open > 0 && (
        <Section title="Workload" detail={`${loadLabel(team, progress)} open`}>
          <LoadCard progress={progress} />
        </Section>
      )}
      {!isOver && hasWork(progress) && <WrapUpButtons progress={progress} />}
    </>
  );
});

// A change is drawn in the headline and the people first.
function BelowPeople() {
  const progress = useDeferredSelector(selectProgress);
  const chart = useDeferredSelector(selectBurnUp);
  return progress && <Sections progress={progress} chart={chart} />;
}

export default function TeamScreen() {
  const openTodos = useOpenTodos();
  const progress = useSelector(selectProgress);
  // The first frame holds only what a phone can show without scrolling.
  const whole = useDeferredValue(true, false);
  if (!progress) return null;

  return (
    <Screen>
      <Card flush>
        <View style={styles.headline}>
          {hasWork(progress) ? (
            <Headline progress={progress} />
          ) : (
            <EmptyState
              icon={ChartLineIcon}
              title="No to-dos yet"
              text={forecastSentence(progress)}
            >
              <Button title="Plan the work" onPress={openTodos} />
            </EmptyState>
          )}
        </View>
        <ReplanRow />
      </Card>
      {isWrappingUp(progress) && <WrapUpButtons progress={progress} />}
      <Section title="People" detail={attentionLabel(progress.members)}>
        <PeopleCard progress={progress} limit={whole ? Infinity : PEOPLE_IN_FIRST_FRAME} />
      </Section>
      {whole && <BelowPeople />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
});
