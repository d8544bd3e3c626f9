import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { assigneeOf } from '../../../../core/copies.js';
import { splitEvenly } from '../../../../core/progress/splitEvenly.js';
import { byId, membersOf } from '../../../../core/roomState.js';
import { plural } from '../../../../core/text.js';
import { selectToday } from '../../store/deviceSlice.js';
import { selectCategories, selectRoomState } from '../../store/roomSelectors.js';
import { isChosen } from '../../store/suggestionPlan.js';
import { useSave } from '../shared/useSave.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/layout/Card.js';
import { ListTreeIcon } from '../../ui/icons.js';
import Screen from '../../ui/layout/Screen.js';
import { spacing } from '../../ui/theme.js';
import { showToast } from '../../ui/feedback/toast.js';
import DiscardGuard from '../shared/DiscardGuard.js';
import { useOpenTodos } from '../shared/useOpenTodos.js';
import { useLastSeen } from '../shared/useLastSeen.js';
import PlanHeading from './PlanHeading.js';
import PlanReview from './PlanReview.js';
import ShareField, { SPLIT } from './ShareField.js';
import { asNewTodo, usePlan } from './usePlan.js';

/** Suggest more for the open room or, given a `todoId`, Break this down. */
export default function SuggestScreen({ route }) {
  const todoId = route.params?.todoId;
  const openTodos = useEffectEvent(useOpenTodos());
  const save = useSave();
  const roomState = useSelector(selectRoomState);
  const today = useSelector(selectToday);
  const categories = useSelector(selectCategories);
  const todo = useLastSeen(byId(roomState.todos).get(todoId));
  const { id: roomId, goal, startDate, endDate } = roomState.room ?? {};
  const isAddition = roomState.todos.length > 0;
  const plan = usePlan({ goal, startDate, endDate, roomId, todoId, isAddition });
  const [share, setShare] = useState(todo ? assigneeOf(todo) : null);
  const [isAdded, setIsAdded] = useState(false);

  const start = useEffectEvent(() => plan.ask());
  useEffect(() => {
    if (roomId) start();
  }, [roomId]);

  useEffect(() => {
    if (isAdded) openTodos();
  }, [isAdded]);

  const ticked = plan.items.filter((item) => item.ticked);
  const dealt = share === SPLIT ? splitEvenly(roomState, ticked, today) : null;
  const takers = dealt && new Map(ticked.map(({ key }, index) => [key, dealt[index]]));
  const usual = byId(categories).get(todo?.categoryId) ?? categories.at(-1);
  const categoryNames = [usual, ...categories].map((category) => category?.name);

  function handleAdd() {
    const todos = ticked.map((item) => asNewTodo(item, takers?.get(item.key) ?? share));
    if (!save('todo.createMany', { body: { todos } })) return;
    setIsAdded(true);
    showToast({ title: `Added ${plural(todos.length, 'to-do')}` });
  }

  const footer = (
    <>
      {ticked.length > 0 && (
        <ShareField members={membersOf(roomState)} value={share} onChange={setShare} />
      )}
      <Button
        title={
          ticked.length > 0 ? `Add ${plural(ticked.length, 'to-do')}` : 'Tick the ones to keep'
        }
        disabled={ticked.length === 0 || isAdded}
        onPress={handleAdd}
      />
    </>
  );
  return (
    <Screen footer={plan.items.length > 0 && footer}>
      <Card style={styles.card}>
        <PlanHeading
          icon={todo && ListTreeIcon}
          title={todo?.title ?? goal}
          text={
            todo
              ? 'Smaller steps, written by AI. The ones you keep are added beside this to-do.'
              : 'Written by AI from the goal, the days left and any to-dos you have.'
          }
        />
        <PlanReview plan={plan} categories={categoryNames} takers={takers} />
      </Card>
      <DiscardGuard dirty={!isAdded && plan.items.some(isChosen)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
