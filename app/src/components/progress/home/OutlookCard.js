import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { nextDeadline } from '../../../../../core/progress/deadlines.js';
import { forecastSentence } from '../../../../../core/progress/forecastWords.js';
import { hasOnlyRoutines } from '../../../../../core/routines/routineProgress.js';
import { selectNextStep, selectProgress } from '../../../store/progressSelectors.js';
import AppText from '../../../ui/AppText.js';
import Card from '../../../ui/layout/Card.js';
import { spacing } from '../../../ui/theme.js';
import DeadlineRow from '../../shared/DeadlineRow.js';
import { useDeferredSelector } from '../../shared/useDeferredSelector.js';
import ReplanRow from '../replan/ReplanRow.js';
import WorkAgainstTime from '../WorkAgainstTime.js';
import WrapUpButtons, { isWrappingUp } from '../wrapUp/WrapUpButtons.js';
import NextStepRow from './NextStepRow.js';

const Outlook = memo(function Outlook({ progress, step }) {
  const deadline = nextDeadline(progress);
  // Routines are a whole plan, so such a room is not asked for to-dos.
  const isKept = hasOnlyRoutines(progress);

  return (
    <Card flush>
      <View style={styles.pace}>
        <AppText variant="heading" heading={2}>
          Outlook
        </AppText>
        <WorkAgainstTime progress={progress} />
        <AppText variant="meta" tone="muted">
          {isKept ? null : forecastSentence(progress)}
        </AppText>
        {isWrappingUp(progress) && <WrapUpButtons progress={progress} />}
      </View>
      <ReplanRow />
      {deadline && <DeadlineRow divider deadline={deadline} />}
      {!isKept && <NextStepRow progress={progress} step={step} />}
    </Card>
  );
});

// It lies below Today, so a tick there is drawn first.
export default function OutlookCard() {
  const progress = useDeferredSelector(selectProgress);
  const step = useDeferredSelector(selectNextStep);
  return progress && <Outlook progress={progress} step={step} />;
}

const styles = StyleSheet.create({
  pace: { gap: spacing.sm, paddingHorizontal: spacing.card, paddingVertical: spacing.gap },
});
