import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { assigneeOf, withCopies } from '../../../../core/copies.js';
import { splitEvenly } from '../../../../core/progress/splitEvenly.js';
import { byId, membersOf } from '../../../../core/roomState.js';
import { plural } from '../../../../core/text.js';
import { canBeReplaced } from '../../../../core/writes/replaceTodo.js';
import { selectCategories, selectRoomState } from '../../store/roomSelectors.js';
import { isChosen, sizesKept } from '../../store/suggestions/plan.js';
import { itemsToShare, keptLabel, keptOf, lastDeadline } from '../../store/suggestions/review.js';
import { addPlan } from '../../store/suggestions/saving.js';
import Button from '../../ui/Button.js';
import { showToast } from '../../ui/feedback/toast.js';
import { ListTreeIcon } from '../../ui/icons.js';
import Card from '../../ui/layout/Card.js';
import Screen from '../../ui/layout/Screen.js';
import SwitchRow from '../../ui/SwitchRow.js';
import { spacing } from '../../ui/theme.js';
import DiscardGuard from '../shared/DiscardGuard.js';
import { useLastSeen } from '../shared/useLastSeen.js';
import { useOpenTodos } from '../shared/useOpenTodos.js';
import { unlessRefused } from '../shared/useSave.js';
import { useSaveWithUndo } from '../shared/useSaveWithUndo.js';
import BriefOffer from './brief/BriefOffer.js';
import EndOffer from './deadlines/EndOffer.js';
import PlanHeading from './PlanHeading.js';
import PlanReview from './PlanReview.js';
import ShareField, { SPLIT } from './ShareField.js';
import SplitHours from './SplitHours.js';
import { usePlan } from './usePlan.js';

/** The room that a plan is split in: with its new end, and without a to-do that gives way. */
function roomToSplit(state, endDate, replaced) {
  const gone = replaced ? withCopies(replaced, state) : [];
  const todos = state.todos.filter((todo) => !gone.includes(todo));
  return { ...state, room: { ...state.room, endDate }, todos };
}

/** Who would get each item, by its key. */
function takersOf({ items, today }, state) {
  const shared = itemsToShare(items);
  const dealt = splitEvenly(state, shared, today);
  return new Map(shared.map(({ key }, index) => [key, dealt[index]]));
}

/** Suggest more for the open room, or with `fromBrief` ask for one. Given a `todoId`, Break this down. */
export default function SuggestScreen({ route }) {
  const { todoId, fromBrief } = route.params ?? {};
  const dispatch = useDispatch();
  const saveWithUndo = useSaveWithUndo();
  const openTodos = useEffectEvent(useOpenTodos());
  const roomState = useSelector(selectRoomState);
  const categories = useSelector(selectCategories);
  const current = byId(roomState.todos).get(todoId);
  const todo = useLastSeen(current);
  const { id: roomId, goal, startDate, endDate } = roomState.room ?? {};
  const plan = usePlan({ goal, startDate, endDate, roomState, todoId });
  const [share, setShare] = useState(todo ? assigneeOf(todo) : null);
  const [newEnd, setNewEnd] = useState(null);
  const [wantsReplacing, setWantsReplacing] = useState(false);
  const [isAdded, setIsAdded] = useState(false);
  const scroller = useRef(null);
  const showsHoursNext = useRef(false);

  const start = useEffectEvent(() => fromBrief || plan.ask());
  useEffect(() => {
    if (roomId) start();
  }, [roomId]);

  useEffect(() => {
    if (isAdded) openTodos();
  }, [isAdded]);

  // A shorter period would make the room's own later work due early, so it is not offered then.
  const last = lastDeadline(plan.deadlines);
  const ending = last?.dueDate > endDate || roomState.todos.length === 0 ? last : undefined;
  const end = ending && ending.dueDate === newEnd ? newEnd : endDate;
  const isReplaceable = Boolean(current) && canBeReplaced(current, roomState);
  const replaced = wantsReplacing && isReplaceable ? current : undefined;
  const splitIn = share === SPLIT && roomId ? roomToSplit(roomState, end, replaced) : null;
  const takers = splitIn && takersOf(plan, splitIn);
  const kept = keptOf(plan, takers ?? share);
  const label = keptLabel(kept);
  const replaces = kept.todos.length > 0 ? replaced?.id : undefined;
  const hasProposedSizes = itemsToShare(plan.items).some(({ size, offer }) => !size && offer.size);
  const usual = byId(categories).get(todo?.categoryId) ?? categories.at(-1);
  const categoryNames = [usual, ...categories].map((category) => category?.name);

  function handleShare(choice) {
    showsHoursNext.current = choice === SPLIT && share !== SPLIT;
    setShare(choice);
  }

  function handleHoursLayout({ nativeEvent }) {
    if (showsHoursNext.current)
      scroller.current?.scrollTo({ y: nativeEvent.layout.y - spacing.md });
    showsHoursNext.current = false;
  }

  function handleAdd() {
    if (!unlessRefused(() => dispatch(addPlan(roomId, kept, { endDate: end })))) return;
    setIsAdded(true);
    showToast({ title: `Added ${label}` });
  }

  function handleReplace() {
    const target = { roomId, body: { todos: kept.todos, replaces } };
    const words = { title: `Added ${label}`, text: `In place of “${todo.title}”.` };
    if (saveWithUndo('todo.createMany', target, words)) setIsAdded(true);
  }

  const action = replaces ? `Replace it with ${plural(kept.todos.length, 'step')}` : `Add ${label}`;
  const footer = (
    <>
      {plan.items.some(({ ticked }) => ticked) && (
        <ShareField members={membersOf(roomState)} value={share} onChange={handleShare} />
      )}
      <Button
        title={label ? action : 'Tick the ones to keep'}
        disabled={!label || isAdded}
        onPress={replaces ? handleReplace : handleAdd}
      />
    </>
  );
  return (
    <Screen scrollRef={scroller} footer={plan.items.length + plan.deadlines.length > 0 && footer}>
      <Card style={styles.card}>
        <PlanHeading
          icon={todo && ListTreeIcon}
          title={todo?.title ?? goal}
          text={
            todo
              ? 'Smaller steps, written by AI. Keep the ones that help.'
              : `Written by AI from ${plan.brief ? 'your brief' : 'the goal, the days left'} and any to-dos you have.`
          }
        />
        <PlanReview plan={plan} categories={categoryNames} share={takers ?? share}>
          {!todoId && <BriefOffer plan={plan} startsOpen={Boolean(fromBrief)} />}
          {isReplaceable && plan.items.length > 0 && (
            <SwitchRow
              title="Replace the to-do"
              subtitle="Deletes it, so the work counts once. Its memo and photos move to the first step."
              value={wantsReplacing}
              onChange={setWantsReplacing}
              amongFields
            />
          )}
          <EndOffer
            deadline={ending}
            startDate={startDate}
            endDate={end}
            today={plan.today}
            onChange={setNewEnd}
          />
        </PlanReview>
      </Card>
      {takers && kept.todos.length > 0 && !isAdded && (
        <SplitHours
          roomState={splitIn}
          todos={kept.todos}
          today={plan.today}
          onUseSizes={
            hasProposedSizes && !plan.keepsSizes ? () => plan.change(sizesKept(true)) : undefined
          }
          onLayout={handleHoursLayout}
        />
      )}
      <DiscardGuard dirty={!isAdded && Boolean(plan.brief || label || plan.items.some(isChosen))} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
