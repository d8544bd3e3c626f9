import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { plural } from '../../../../../core/text.js';
import { selectOfferedTodoIds } from '../../../store/todoSelectors.js';
import { useSave } from '../../shared/useSave.js';
import Banner from '../../../ui/feedback/Banner.js';
import { UsersIcon } from '../../../ui/icons.js';
import { spacing } from '../../../ui/theme.js';

/** Offers a later joiner their copies of the Everyone to-dos. */
export default function CopiesOffer() {
  const save = useSave();
  const todoIds = useSelector(selectOfferedTodoIds, shallowEqual);
  if (todoIds.length === 0) return null;

  const handleTake = () => todoIds.every((todoId) => save('todo.takeCopy', { body: { todoId } }));
  return (
    <Banner
      icon={UsersIcon}
      title={`${plural(todoIds.length, 'to-do')} for everyone`}
      text="The others have their copies already."
      action={{ label: 'Add mine', onPress: handleTake }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md },
});
