import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectHasRoutines } from '../../../store/routineSelectors.js';
import { selectHasTodos } from '../../../store/todoSelectors.js';
import Button from '../../../ui/Button.js';
import EmptyState from '../../../ui/feedback/EmptyState.js';
import { FileTextIcon, FolderPlusIcon, ListChecksIcon, SparklesIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import Screen from '../../../ui/layout/Screen.js';
import TextTabs from '../../../ui/TextTabs.js';
import { spacing } from '../../../ui/theme.js';
import { showToast } from '../../../ui/feedback/toast.js';
import RoutineList from '../../routines/RoutineList.js';
import CategoryActions from './CategoryActions.js';
import CategoryNameSheet from './CategoryNameSheet.js';
import CopiesOffer from './CopiesOffer.js';
import TodoAssigneeSheet from '../TodoAssigneeSheet.js';
import TodoList from './TodoList.js';

const FILTERS = [
  { value: 'all', title: 'All' },
  { value: 'mine', title: 'Mine' },
  { value: 'unassigned', title: 'Unassigned' },
  { value: 'done', title: 'Done' },
];

const NOTHING_HERE = {
  mine: { title: 'Nothing is yours yet', text: 'Tap the avatar on a to-do to take it.' },
  unassigned: { title: 'Nothing is unassigned', text: 'To-dos that nobody has taken show here.' },
  done: { title: 'Nothing is done yet', text: 'Tick a to-do and it shows here.' },
};

export default function TodosScreen({ route }) {
  const { categoryId: startId, shownAt } = route.params ?? {};
  const navigation = useNavigation();
  const isEmpty = useSelector((state) => !selectHasTodos(state) && !selectHasRoutines(state));
  // Being sent to a category shows all of it, whichever filter was chosen before.
  const [chosen, setChosen] = useState({ filter: 'all', shownAt });
  const filter = chosen.shownAt === shownAt ? chosen.filter : 'all';
  const setFilter = (value) => setChosen({ filter: value, shownAt });
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  const handleOpen = useCallback(
    (todoId) => navigation.navigate('TodoDetail', { todoId }),
    [navigation],
  );
  const handleAssign = useCallback((todoId) => setSheet({ todoId }), []);
  const handleCategoryOptions = useCallback((categoryId) => setSheet({ categoryId }), []);
  const handleSuggest = () => navigation.navigate('Suggest');

  const handleCategoryAdded = () => showToast({ title: 'Category added' });

  const newCategory = (
    <Button
      small
      variant={isEmpty ? 'plain' : 'secondary'}
      title="Add category"
      icon={FolderPlusIcon}
      onPress={() => setSheet({ newCategory: true })}
      style={styles.tool}
    />
  );
  const welcome = (
    <EmptyState
      icon={SparklesIcon}
      title="No to-dos yet"
      text="Get a dated plan for your goal and keep what fits, or add your own below."
      style={styles.welcome}
    >
      <Button title="Suggest to-dos" icon={SparklesIcon} onPress={handleSuggest} />
      <Row wrap gap={0}>
        <Button
          small
          variant="plain"
          style={styles.tool}
          title="Plan from a brief"
          icon={FileTextIcon}
          onPress={() => navigation.navigate('Suggest', { fromBrief: true })}
        />
        {newCategory}
      </Row>
    </EmptyState>
  );
  const tools = (
    <Row wrap style={styles.tools}>
      <Button
        small
        variant="secondary"
        title="Suggest more"
        icon={SparklesIcon}
        onPress={handleSuggest}
        style={styles.tool}
      />
      {newCategory}
    </Row>
  );
  const header = (
    <>
      {filter === 'all' && (isEmpty ? welcome : tools)}
      <CopiesOffer />
      {(filter === 'all' || filter === 'mine') && <RoutineList onlyMine={filter === 'mine'} />}
    </>
  );
  const nothingHere = (
    <EmptyState icon={ListChecksIcon} {...NOTHING_HERE[filter]}>
      <Button title="Show all" variant="secondary" onPress={() => setFilter('all')} />
    </EmptyState>
  );

  return (
    <Screen scroll={false} edges={[]}>
      <TextTabs
        label="Show"
        options={FILTERS}
        value={filter}
        onChange={setFilter}
        style={styles.tabs}
      />

      <TodoList
        key={shownAt}
        startId={startId}
        filter={filter}
        onOpen={handleOpen}
        onAssign={handleAssign}
        onCategoryOptions={handleCategoryOptions}
        ListHeaderComponent={header}
        ListEmptyComponent={filter === 'all' ? null : nothingHere}
      />

      {sheet?.todoId && <TodoAssigneeSheet todoId={sheet.todoId} onClose={close} />}
      {sheet?.categoryId && <CategoryActions categoryId={sheet.categoryId} onClose={close} />}
      {sheet?.newCategory && <CategoryNameSheet onAdded={handleCategoryAdded} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginTop: spacing.xs, marginHorizontal: 6 },
  welcome: { paddingTop: spacing.xl, paddingBottom: 0 },
  tools: { marginTop: spacing.xs },
  tool: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
