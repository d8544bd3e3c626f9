import { useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { selectCategories } from '../../../store/roomSelectors.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import { FOOT, HEAD, selectListKeys, selectPlaces } from '../../../store/todoSelectors.js';
import { cellStack } from '../../../ui/layout/cellStack.js';
import { spacing } from '../../../ui/theme.js';
import { useSettled } from '../../shared/useSettled.js';
import AddTodoRow from './AddTodoRow.js';
import CategoryHeader from './CategoryHeader.js';
import { useGroupCard } from './groupCard.js';
import TodoRow from './TodoRow.js';
import { useKeepInView } from './useKeepInView.js';
import { useStartAt } from './useStartAt.js';

const keyOf = (key) => key;
const NO_CHOICES = { assigneeId: null, dueDate: null, size: null };

// A FlatList that grows drops its last cells for a moment, which would take the focus from an add
// field near the end. The bottom margin is made of cells, so that those are the ones dropped.
const MARGIN = 'margin:';
const MARGIN_KEYS = Array.from({ length: spacing.xl }, (_, index) => MARGIN + index);

/** A list cannot jump over rows that it has not measured, so the categories above are folded. */
function idsAbove(categories, categoryId) {
  const ids = categories.map(({ id }) => id);
  return ids.slice(0, Math.max(0, ids.indexOf(categoryId)));
}

/** It opens at the category `startId`, if one is given. */
export default function TodoList({
  filter,
  startId,
  onOpen,
  onAssign,
  onCategoryOptions,
  ...listProps
}) {
  const groupCard = useGroupCard();
  const store = useStore();
  const myId = useSelector(selectUserId);
  const [foldedIds, setFoldedIds] = useState(() =>
    idsAbove(selectCategories(store.getState()), startId),
  );
  const [places] = useSettled(() => selectPlaces(store.getState()), filter);
  const [addingTo, setAddingTo] = useState(null);
  const [chosen, setChosen] = useState(NO_CHOICES);
  const keys = useSelector(
    (state) => selectListKeys(state, filter, foldedIds, places),
    shallowEqual,
  );
  const cells = useMemo(() => (keys.length > 0 ? keys.concat(MARGIN_KEYS) : keys), [keys]);
  const list = useRef(null);
  const { onTyping, onScroll, reveal } = useKeepInView(list);
  const handleScrollFailed = useStartAt(list, cells, startId && HEAD + startId);

  // Under a filter, a new to-do is one that the filter shows.
  const choices = useMemo(
    () => (filter === 'all' ? chosen : { ...chosen, assigneeId: filter === 'mine' ? myId : null }),
    [chosen, filter, myId],
  );
  const handleChoose = useCallback((choice) => setChosen((was) => ({ ...was, ...choice })), []);
  const handleFold = useCallback(
    (id) => setFoldedIds((ids) => (ids.includes(id) ? ids.filter((x) => x !== id) : [...ids, id])),
    [],
  );

  const renderItem = useCallback(
    ({ item: key }) => {
      if (key.startsWith(MARGIN)) return <View style={styles.margin} />;
      if (key.startsWith(HEAD)) {
        const categoryId = key.slice(HEAD.length);
        return (
          <CategoryHeader
            categoryId={categoryId}
            folded={foldedIds.includes(categoryId)}
            counted={filter === 'all'}
            onFold={handleFold}
            onOptions={onCategoryOptions}
          />
        );
      }
      if (!key.startsWith(FOOT))
        return <TodoRow todoId={key} onOpen={onOpen} onAssign={onAssign} />;
      if (filter === 'done') return <View style={[groupCard.cell, groupCard.bottom, styles.cap]} />;
      return (
        <AddTodoRow
          categoryId={key.slice(FOOT.length)}
          isOpen={key === FOOT + addingTo}
          choices={choices}
          asksWho={filter === 'all'}
          onOpen={setAddingTo}
          onChoose={handleChoose}
          onTyping={onTyping}
        />
      );
    },
    [
      addingTo,
      choices,
      filter,
      foldedIds,
      groupCard,
      handleChoose,
      handleFold,
      onAssign,
      onCategoryOptions,
      onOpen,
      onTyping,
    ],
  );

  return (
    <FlatList
      // Each filter starts at its top.
      key={filter}
      ref={list}
      testID="todo-list"
      data={cells}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialNumToRender={13}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={10}
      windowSize={5}
      // On Android, clipping takes the focus from a field.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={onScroll}
      onScrollToIndexFailed={handleScrollFailed}
      onLayout={reveal}
      onContentSizeChange={reveal}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...cellStack, paddingHorizontal: spacing.lg },
  margin: { height: 1 },
  cap: { height: spacing.sm },
});
