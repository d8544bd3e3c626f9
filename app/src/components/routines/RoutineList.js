import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectCurrentRoomId } from '../../store/roomSelectors.js';
import { selectRoutineIds } from '../../store/routineSelectors.js';
import Button from '../../ui/Button.js';
import { PlusIcon, RepeatIcon } from '../../ui/icons.js';
import Card from '../../ui/layout/Card.js';
import ListRow from '../../ui/layout/ListRow.js';
import SectionHeader from '../../ui/layout/SectionHeader.js';
import ShortList from '../../ui/layout/ShortList.js';
import { spacing } from '../../ui/theme.js';
import RoutineSheet from './edit/RoutineSheet.js';
import RoutineRow from './RoutineRow.js';

const ROWS_ABOVE_THE_TODOS = 5;

/** The open room's routines, with ended ones behind a button. */
function RoutineList({ onlyMine }) {
  const roomId = useSelector(selectCurrentRoomId);
  const current = useSelector((state) => selectRoutineIds(state, onlyMine).current, shallowEqual);
  const ended = useSelector((state) => selectRoutineIds(state, onlyMine).ended, shallowEqual);
  const [isAdding, setIsAdding] = useState(false);
  const handleAdd = () => setIsAdding(true);
  const ids = [...current, ...ended];
  if (onlyMine && ids.length === 0) return null;

  const first = Math.min(current.length || 1, ROWS_ABOVE_THE_TODOS);
  const add = (
    <Button small variant="plain" title="Add routine" icon={PlusIcon} onPress={handleAdd} />
  );
  return (
    <Card flush style={styles.card}>
      {ids.length === 0 ? (
        <ListRow
          icon={RepeatIcon}
          title="Add routine"
          subtitle="For work that repeats, such as 30 words a day"
          onPress={handleAdd}
        />
      ) : (
        <>
          <SectionHeader title="Routines" right={!onlyMine && add} style={styles.header} />
          <ShortList items={ids} first={first}>
            {(id) => <RoutineRow key={id} divider roomId={roomId} routineId={id} />}
          </ShortList>
        </>
      )}
      {isAdding && <RoutineSheet onClose={() => setIsAdding(false)} />}
    </Card>
  );
}

export default memo(RoutineList);

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  header: { flexWrap: 'wrap', paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
