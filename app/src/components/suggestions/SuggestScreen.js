import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { splitEvenly } from '../../../../core/progress/splitEvenly.js';
import { byId, membersOf } from '../../../../core/roomState.js';
import { EVERYONE } from '../../../../core/schemas/todo.js';
import { plural } from '../../../../core/text.js';
import { selectCategories, selectRoomState } from '../../store/roomSelectors.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { isChosen } from '../../store/suggestionPlan.js';
import { useSave } from '../../store/useSave.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import { ListTreeIcon } from '../../ui/icons.js';
import Screen from '../../ui/Screen.js';
import { spacing } from '../../ui/theme.js';
import { showToast } from '../../ui/toast.js';
import { assigneeOf } from '../todos/assignees.js';
import LeaveGuard from '../todos/LeaveGuard.js';
import { useLastSeen } from '../todos/useLastSeen.js';
import ChipGroup from './ChipGroup.js';
import PlanHeading from './PlanHeading.js';
import PlanReview from './PlanReview.js';
import { asNewTodo, usePlan } from './usePlan.js';

const SPLIT = 'split';

const SHARE_HINTS = {
  [SPLIT]: 'Dealt out by each person’s open to-dos and due dates.',
  [EVERYONE]: 'Each member gets a copy to tick.',
};

function shareOptions(members, myId, holderId) {
  const holder = holderId !== myId && byId(members).get(holderId);
  return [
    { value: null, title: 'Decide later' },
    { value: myId, title: 'Me' },
    holder && { value: holder.id, title: holder.displayName },
    members.length > 1 && { value: SPLIT, title: 'Split evenly' },
    { value: EVERYONE, title: 'Everyone' },
  ].filter(Boolean);
}

/** Suggest more for the open room or, given a `todoId`, Break this down. */
export default function SuggestScreen({ route }) {
  const todoId = route.params?.todoId;
  const navigation = useNavigation();
  const save = useSave();
  const myId = useSelector(selectUserId);
  const roomState = useSelector(selectRoomState);
  const categories = useSelector(selectCategories);
  const todo = useLastSeen(byId(roomState.todos).get(todoId));
  const { id: roomId, goal, startDate, endDate } = roomState.room ?? {};
  const plan = usePlan({ goal, startDate, endDate, roomId, todoId });
  const [share, setShare] = useState(todo ? assigneeOf(todo) : null);
  const isAdded = useRef(false);

  const start = useEffectEvent(() => plan.ask());
  useEffect(() => {
    if (roomId) start();
  }, [roomId]);

  const ticked = plan.items.filter((item) => item.ticked);
  const dealt = share === SPLIT ? splitEvenly(roomState, ticked) : null;
  const takers = dealt && new Map(ticked.map(({ key }, index) => [key, dealt[index]]));
  const usual = byId(categories).get(todo?.categoryId) ?? categories.at(-1);
  const categoryNames = [usual, ...categories].map((category) => category?.name);

  function handleAdd() {
    const todos = ticked.map((item) => asNewTodo(item, takers?.get(item.key) ?? share));
    if (isAdded.current || !save('todo.createMany', { body: { todos } })) return;
    isAdded.current = true;
    showToast({ title: `Added ${plural(todos.length, 'to-do')}` });
    navigation.navigate('Room', { screen: 'Todos' }, { pop: true });
  }

  const addButton = (
    <Button
      title={ticked.length > 0 ? `Add ${plural(ticked.length, 'to-do')}` : 'Tick the ones to keep'}
      disabled={ticked.length === 0}
      onPress={handleAdd}
    />
  );
  return (
    <Screen footer={plan.items.length > 0 && addButton}>
      <Card style={styles.card}>
        <PlanHeading
          icon={todo && ListTreeIcon}
          title={todo?.title ?? goal}
          text={
            todo
              ? 'Smaller steps, written by AI. The ones you keep are added beside this to-do.'
              : 'Written by AI from the goal, the days left and the to-dos you have.'
          }
        />
        <PlanReview plan={plan} categories={categoryNames} takers={takers} />
      </Card>
      {ticked.length > 0 && (
        <Card>
          <ChipGroup
            label="Who does them?"
            hint={SHARE_HINTS[share]}
            options={shareOptions(membersOf(roomState), myId, todo?.assigneeId)}
            value={share}
            onChange={setShare}
          />
        </Card>
      )}
      <LeaveGuard
        active={plan.items.some(isChosen)}
        mayLeave={() => isAdded.current}
        title="Discard these suggestions?"
        text="The ones you ticked have not been added."
        cancelTitle="Keep choosing"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
