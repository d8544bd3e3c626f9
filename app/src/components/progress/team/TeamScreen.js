import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { attentionLabel } from '../../../../../core/progress/standingWords.js';
import { selectProgress } from '../../../store/progressSelectors.js';
import Screen from '../../../ui/layout/Screen.js';
import Section from '../../../ui/layout/Section.js';
import CategoriesCard from './CategoriesCard.js';
import ForecastCard from './ForecastCard.js';
import LoadCard from './LoadCard.js';
import PeopleCard from './PeopleCard.js';
import WrapUpButtons, { isWrappingUp } from '../wrapUp/WrapUpButtons.js';

const PEOPLE_IN_FIRST_FRAME = 5;

export default function TeamScreen() {
  const progress = useSelector(selectProgress);
  // The first frame holds only what a phone can show without scrolling.
  const whole = useDeferredValue(true, false);
  if (!progress) return null;
  const { team, members, categories } = progress;
  const isOver = isWrappingUp(progress);

  return (
    <Screen>
      <ForecastCard progress={progress} />
      {isOver && <WrapUpButtons progress={progress} />}
      <Section title="People" detail={attentionLabel(members)}>
        <PeopleCard progress={progress} limit={whole ? Infinity : PEOPLE_IN_FIRST_FRAME} />
      </Section>
      {whole && categories.length > 0 && (
        <Section title="Categories">
          <CategoriesCard categories={categories} />
        </Section>
      )}
      {whole && team.open > 0 && (
        <Section title="Workload" detail={`${team.open} open`}>
          <LoadCard progress={progress} />
        </Section>
      )}
      {whole && !isOver && team.total > 0 && <WrapUpButtons progress={progress} />}
    </Screen>
  );
}
