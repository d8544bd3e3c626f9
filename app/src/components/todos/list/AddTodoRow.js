import { memo, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectRecord } from '../../../store/roomSelectors.js';
import { useSave } from '../../shared/useSave.js';
import AppText from '../../../ui/AppText.js';
import Button from '../../../ui/Button.js';
import IconButton from '../../../ui/IconButton.js';
import { PlusIcon, XIcon } from '../../../ui/icons.js';
import { sizes, spacing, type } from '../../../ui/theme.js';
import { themed, useTheme } from '../../../ui/useTheme.js';
import { showToast } from '../../../ui/feedback/toast.js';
import AddChoices from './AddChoices.js';
import { useDraft } from './useDraft.js';
import { useGroupCard } from './groupCard.js';
import { GROWS, returnKeyProps } from '../growingInput.js';
import { readTitles } from './typedTitles.js';

/**
 * `onTyping` gets this row's view while its field has the focus, and null afterwards. The row stays
 * open after that, so that a tap further down does not land on what has moved up.
 */
function AddTodoRow({ categoryId, isOpen, choices, asksWho, onOpen, onChoose, onTyping }) {
  const groupCard = useGroupCard();
  const { colors } = useTheme();
  const styles = useStyles();
  const save = useSave();
  const name = useSelector((state) => selectRecord(state, 'categories', categoryId)?.name);
  const [text, setText] = useDraft(categoryId);
  const [focused, setFocused] = useState(false);
  const row = useRef(null);
  const input = useRef(null);
  const { titles, error } = readTitles(text);

  function handleAdd() {
    if (titles.length === 0 || error) return;
    const todos = titles.map((title) => ({ title, categoryId, ...choices }));
    const write =
      todos.length > 1
        ? save('todo.createMany', { body: { todos } })
        : save('todo.create', { body: todos[0] });
    if (!write) return;
    setText('');
    if (todos.length > 1) showToast({ title: `Added ${todos.length} to-dos` });
  }

  function handleAddPress() {
    handleAdd();
    input.current.focus();
  }

  function handleFocusChange(hasFocus) {
    setFocused(hasFocus);
    if (hasFocus) onOpen(categoryId);
    onTyping(hasFocus ? row.current : null);
  }

  function handleClose() {
    input.current.blur();
    onOpen(null);
  }

  return (
    <View ref={row} style={[groupCard.cell, groupCard.bottom, isOpen && styles.open]}>
      <View style={styles.line}>
        <TextInput
          ref={input}
          aria-label={`Add a to-do to ${name}`}
          aria-invalid={Boolean(error)}
          placeholder={focused ? 'Type, or paste a list' : 'Add a to-do'}
          placeholderTextColor={focused ? colors.muted : colors.brandInk}
          selectionColor={colors.brand}
          value={text}
          onChangeText={setText}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          style={styles.input}
          {...returnKeyProps(handleAdd)}
        />
        <View style={styles.plus}>
          <PlusIcon size={20} color={colors.accent} />
        </View>
        {titles.length > 0 && (
          <Button
            small
            title={titles.length > 1 ? `Add ${titles.length}` : 'Add'}
            disabled={Boolean(error)}
            onPress={handleAddPress}
            style={styles.add}
          />
        )}
        {titles.length === 0 && isOpen && (
          <IconButton
            icon={XIcon}
            size={18}
            color={colors.muted}
            label="Stop adding"
            onPress={handleClose}
            style={styles.add}
          />
        )}
      </View>
      <AppText role="alert" variant="meta" tone="danger" style={styles.error}>
        {error}
      </AppText>
      {isOpen && (
        <AddChoices categoryId={categoryId} {...choices} asksWho={asksWho} onChoose={onChoose} />
      )}
    </View>
  );
}

export default memo(AddTodoRow);

const TEXT_INSET = 50;

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    open: { backgroundColor: colors.tint },
    line: { flexDirection: 'row', alignItems: 'flex-end' },
    plus: { position: 'absolute', top: spacing.lg, left: spacing.lg, pointerEvents: 'none' },
    input: {
      ...type.body,
      flex: 1,
      minWidth: 0,
      minHeight: sizes.button,
      maxHeight: 190,
      paddingTop: spacing.card,
      paddingBottom: spacing.card,
      paddingLeft: TEXT_INSET,
      paddingRight: spacing.sm,
      color: colors.text,
      // The row's tint shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
      ...GROWS,
    },
    add: { margin: spacing.xs },
    error: { paddingLeft: TEXT_INSET, paddingRight: spacing.sm, paddingBottom: spacing.sm },
  }),
);
