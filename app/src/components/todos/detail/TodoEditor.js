import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { isDone } from '../../../../../core/progress/todoFacts.js';
import { selectIsVisible } from '../../../store/deviceSlice.js';
import { useSave } from '../../shared/useSave.js';
import Button from '../../../ui/Button.js';
import Card from '../../../ui/layout/Card.js';
import { ListTreeIcon, TrashIcon } from '../../../ui/icons.js';
import ConfirmModal from '../../../ui/overlays/ConfirmModal.js';
import Screen from '../../../ui/layout/Screen.js';
import { sizes, type } from '../../../ui/theme.js';
import DiscardGuard from '../../shared/DiscardGuard.js';
import TodoHistory from '../../history/TodoHistory.js';
import TodoPhotos from '../../photos/TodoPhotos.js';
import DeletedTodoCard from './DeletedTodoCard.js';
import EditedTextField from './EditedTextField.js';
import EveryoneCard from './EveryoneCard.js';
import { returnKeyProps } from '../growingInput.js';
import TodoChoicesCard from './TodoChoicesCard.js';
import TodoStatusCard from './TodoStatusCard.js';
import { useTextEdit } from './useTextEdit.js';

export default function TodoEditor({ todo, isDeleted }) {
  const navigation = useNavigation();
  const save = useSave();
  const title = useTextEdit(todo, 'title', { isDeleted });
  const memo = useTextEdit(todo, 'memo', { isDeleted });
  const [step, setStep] = useState('editing');
  const commitAll = () => [title.commit(), memo.commit()].every(Boolean);
  const showInstead = (todoId) => navigation.setParams({ todoId });

  // The system may end an app that is out of sight.
  const isVisible = useSelector(selectIsVisible);
  const handleHidden = useEffectEvent(commitAll);
  useEffect(() => {
    if (!isVisible) handleHidden();
  }, [isVisible]);

  useEffect(() => {
    if (step === 'leaving') navigation.goBack();
  }, [step, navigation]);

  function handleDelete() {
    if (save('todo.remove', { id: todo.id })) setStep('leaving');
  }

  const titleField = (
    <EditedTextField
      edit={title}
      label="Title"
      inputStyle={styles.title}
      {...returnKeyProps(() => title.commit() && Keyboard.dismiss())}
    />
  );
  const memoField = (
    <EditedTextField edit={memo} label="Memo" placeholder="Notes, links, what is left" joinable />
  );

  return (
    <Screen>
      {isDeleted && step !== 'leaving' ? (
        <DeletedTodoCard
          todo={{ ...todo, title: title.text, memo: memo.text }}
          onRestored={showInstead}
        >
          {titleField}
          {memoField}
        </DeletedTodoCard>
      ) : (
        <>
          <TodoStatusCard todo={todo}>{titleField}</TodoStatusCard>
          {todo.groupId && <EveryoneCard todo={todo} />}
          <TodoChoicesCard todo={todo} onUngrouped={showInstead} />
          {!todo.isOffer && <Card>{memoField}</Card>}
          {!todo.isOffer && <TodoPhotos todoId={todo.id} />}
          {!isDone(todo) && (
            <Button
              variant="secondary"
              icon={ListTreeIcon}
              title="Break this down"
              onPress={() => commitAll() && navigation.navigate('Suggest', { todoId: todo.id })}
            />
          )}
          <Button
            variant="dangerPlain"
            icon={TrashIcon}
            title="Delete to-do"
            onPress={() => setStep('confirming')}
          />
          <TodoHistory key={todo.id} todo={todo} />
          <ConfirmModal
            visible={step === 'confirming'}
            danger
            title="Delete this to-do?"
            text={
              todo.groupId
                ? 'Every member’s copy goes, with its memo and photos.'
                : 'It goes for the whole team, with its memo and photos.'
            }
            confirmTitle="Delete"
            onConfirm={handleDelete}
            onClose={() => setStep('editing')}
          />
        </>
      )}
      <DiscardGuard dirty={step !== 'leaving' && (title.isStuck || memo.isStuck)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { ...type.cardTitle, minHeight: sizes.field },
});
