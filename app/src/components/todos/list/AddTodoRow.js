import { memo, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { selectToday } from '../../../store/deviceSlice.js';
import { selectMembers, selectRecord } from '../../../store/roomSelectors.js';
import { useSave } from '../../shared/useSave.js';
import AppText from '../../../ui/AppText.js';
import Button from '../../../ui/Button.js';
import IconButton from '../../../ui/IconButton.js';
import { PlusIcon, XIcon } from '../../../ui/icons.js';
import { useIsCramped } from '../../../ui/layout/useIsCramped.js';
import { sizes, spacing, type } from '../../../ui/theme.js';
import { themed, useTheme } from '../../../ui/useTheme.js';
import AddChoices from './AddChoices.js';
import { useDraft } from './useDraft.js';
import { useGroupCard } from './groupCard.js';
import { GROWS, returnKeyProps } from '../growingInput.js';
import PasteSheet from '../paste/PasteSheet.js';
import { readPasted } from '../paste/readPasted.js';

/**
 * `onTyping` gets this row's view while its field has the focus, and null afterwards. The row stays
 * open after that, so that a tap further down does not land on what has moved up.
 */
function AddTodoRow({ categoryId, isOpen, choices, asksWho, onOpen, onChoose, onTyping }) {
  const groupCard = useGroupCard();
  const { colors } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const save = useSave();
  const name = useSelector((state) => selectRecord(state, 'categories', categoryId)?.name);
  const [text, setText] = useDraft(categoryId);
  const [focused, setFocused] = useState(false);
  const row = useRef(null);
  const input = useRef(null);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const store = useStore();
  const { items, isList, error } = useMemo(() => {
    const state = store.getState();
    return readPasted(text, { members: selectMembers(state), today: selectToday(state) });
  }, [text, store]);
  const count = items.filter(({ isHeading }) => !isHeading).length;
  const isStacked = useIsCramped() && items.length > 0;
  const shared = { categoryId, ...choices };

  function handleAdd() {
    if (items.length === 0 || error) return;
    if (isList) {
      Keyboard.dismiss();
      setIsPreviewing(true);
    } else if (save('todo.create', { body: { title: items[0].title, ...shared } })) {
      setText('');
    }
  }

  function handleAddPress() {
    handleAdd();
    if (!isList) input.current.focus();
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
      <View style={!isStacked && styles.line}>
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
          style={[styles.input, !isStacked && styles.beside]}
          {...returnKeyProps(handleAdd)}
        />
        <View style={[styles.plus, { height: type.body.lineHeight * fontScale }]}>
          <PlusIcon size={20} color={colors.accent} />
        </View>
        {items.length > 0 && (
          <Button
            small
            title={count > 1 ? `Add ${count}` : 'Add'}
            disabled={Boolean(error)}
            onPress={handleAddPress}
            style={isStacked ? styles.addBelow : styles.add}
          />
        )}
        {items.length === 0 && isOpen && (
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
      {isPreviewing && (
        <PasteSheet
          items={items}
          shared={shared}
          categoryName={name}
          onAdded={() => setText('')}
          onClose={() => setIsPreviewing(false)}
        />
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
    plus: {
      position: 'absolute',
      top: spacing.card,
      left: spacing.lg,
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    beside: { flex: 1, minWidth: 0 },
    input: {
      ...type.body,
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
    addBelow: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
    error: { paddingLeft: TEXT_INSET, paddingRight: spacing.sm, paddingBottom: spacing.sm },
  }),
);
