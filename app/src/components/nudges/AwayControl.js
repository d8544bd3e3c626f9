import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { isAwayOn } from '../../../../core/progress/presence.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectRecord } from '../../store/roomSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { useReplan } from '../shared/useReplan.js';
import { useSave } from '../shared/useSave.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import { PlaneIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import AwaySheet from './AwaySheet.js';

function selectAwayUntil(state) {
  const me = selectRecord(state, 'people', selectUserId(state));
  return me && isAwayOn(me, selectToday(state)) ? me.awayUntil : null;
}

export default function AwayControl() {
  const save = useSave();
  const replan = useReplan();
  const until = useSelector(selectAwayUntil);
  const [isChoosing, setIsChoosing] = useState(false);
  const setAway = (awayUntil) => save('member.setAway', { body: { awayUntil } });

  return (
    <>
      <Row wrap>
        {until && (
          <Button small title="I’m back" onPress={() => setAway(null)} style={styles.button} />
        )}
        <Button
          small
          variant="secondary"
          icon={PlaneIcon}
          title={until ? 'Change date' : 'Away until…'}
          onPress={() => setIsChoosing(true)}
          style={styles.button}
        />
      </Row>
      <AppText variant="meta" tone="muted">
        While you’re away, this room doesn’t count you as quiet.
      </AppText>
      {isChoosing && (
        <AwaySheet
          value={until}
          onPick={(date) => setAway(date) && replan.offer()}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
