import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { percentLabel } from '../../../../../core/progress/percent.js';
import {
  activeLabel,
  doneLabel,
  statusReason,
} from '../../../../../core/progress/standingWords.js';
import { selectNow } from '../../../store/deviceSlice.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import AppText from '../../../ui/AppText.js';
import Button from '../../../ui/Button.js';
import Card from '../../../ui/layout/Card.js';
import { UserCheckIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import Columns from '../../../ui/layout/Columns.js';
import { spacing } from '../../../ui/theme.js';
import AwayControl from '../../nudges/AwayControl.js';
import NudgeButton from '../../nudges/send/NudgeButton.js';
import HoursBar from '../HoursBar.js';
import MarkBadges from '../MarkBadges.js';
import PersonRing from '../PersonRing.js';
import SplitButton from '../team/SplitButton.js';
import { UNASSIGNED, UNASSIGNED_NAME } from '../../shared/unassigned.js';

function headlineOf(line) {
  if (line.total > 0) return [percentLabel(line.percent), doneLabel(line)];
  const { kept, due } = line.routines ?? {};
  return due > 0 ? [`${kept} of ${due}`, 'kept'] : [percentLabel(null)];
}

export default function PersonCard({ line, progress: { period, unassigned, usesSizes } }) {
  const navigation = useNavigation();
  const now = useSelector(selectNow);
  const isMe = useSelector((state) => selectUserId(state) === line.id);
  const [figure, caption] = headlineOf(line);
  const isHere = Boolean(line.id) && !line.left;

  return (
    <Card style={styles.card}>
      <Columns gap={spacing.card} stackedGap={spacing.sm}>
        <PersonRing line={line} size={92} thickness={7} />
        <View style={styles.words}>
          <AppText variant="cardTitle" heading={2}>
            {line.displayName ?? UNASSIGNED_NAME}
          </AppText>
          <Row wrap style={styles.rate}>
            <AppText variant="figure">{figure}</AppText>
            <AppText variant="label" tone="muted">
              {caption}
            </AppText>
          </Row>
          {isHere && (
            <AppText variant="meta" tone="muted">
              {activeLabel(line, now)}
            </AppText>
          )}
        </View>
      </Columns>
      {usesSizes && <HoursBar line={line} />}
      <MarkBadges line={line} today={period.today} />
      <AppText variant="label">{statusReason(line, period)}</AppText>
      {!line.id && line.open > 0 && <SplitButton />}
      {isMe && line.open === 0 && unassigned.open > 0 && (
        <Button
          small
          icon={UserCheckIcon}
          title="Pick an unassigned to-do"
          onPress={() => navigation.push('Person', { userId: UNASSIGNED })}
        />
      )}
      {isHere && (isMe ? <AwayControl /> : <NudgeButton toId={line.id} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  words: { flex: 1 },
  rate: { alignItems: 'baseline', rowGap: 0 },
});
