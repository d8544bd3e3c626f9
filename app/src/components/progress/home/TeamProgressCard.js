import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { nextDeadline } from '../../../../../core/progress/deadlines.js';
import { forecastSentence } from '../../../../../core/progress/forecastWords.js';
import { roomStanding } from '../../../../../core/progress/standingWords.js';
import { selectProgress } from '../../../store/progressSelectors.js';
import AppText from '../../../ui/AppText.js';
import Badge from '../../../ui/feedback/Badge.js';
import Card from '../../../ui/layout/Card.js';
import { ChevronRightIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import { spacing } from '../../../ui/theme.js';
import { useTheme } from '../../../ui/useTheme.js';
import Touchable from '../../../ui/Touchable.js';
import DeadlineRow from '../../shared/DeadlineRow.js';
import { roomMark } from '../../shared/marks.js';
import NextStepRow from './NextStepRow.js';
import WorkAgainstTime from '../WorkAgainstTime.js';
import WrapUpButtons, { isWrappingUp } from '../wrapUp/WrapUpButtons.js';

export default function TeamProgressCard() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const progress = useSelector(selectProgress);
  if (!progress) return null;
  const deadline = nextDeadline(progress);

  return (
    <Card flush>
      <Touchable onPress={() => navigation.navigate('Team')} style={styles.standing}>
        <Row gap={spacing.xs}>
          <Row spread wrap gap={spacing.xs} style={styles.title}>
            <AppText variant="heading">Team progress</AppText>
            <Badge {...roomMark(progress)} />
          </Row>
          <ChevronRightIcon size={20} color={colors.outline} />
        </Row>
        <AppText variant="label">{roomStanding(progress).facts}</AppText>
        <WorkAgainstTime progress={progress} />
        <AppText variant="meta" tone="muted">
          {forecastSentence(progress)}
        </AppText>
      </Touchable>
      {isWrappingUp(progress) && <WrapUpButtons progress={progress} style={styles.wrapUp} />}
      {deadline && <DeadlineRow divider deadline={deadline} />}
      <NextStepRow progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  standing: { gap: spacing.xs, paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  title: { flex: 1 },
  wrapUp: { paddingHorizontal: spacing.card, paddingBottom: spacing.md },
});
