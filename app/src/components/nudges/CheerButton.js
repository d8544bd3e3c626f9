import { useSelector, useStore } from 'react-redux';
import { isMember } from '../../../../core/roomState.js';
import { selectCheerState } from '../../store/notifications/cheerSelectors.js';
import { selectRoomState } from '../../store/roomSelectors.js';
import Chip from '../../ui/Chip.js';
import IconButton from '../../ui/IconButton.js';
import { PartyPopperIcon } from '../../ui/icons.js';
import { useTheme } from '../../ui/useTheme.js';
import { useSave } from '../shared/useSave.js';

/**
 * `deed` is { todoId } or { routineId, date, toIds }, and `subject` names it for screen readers.
 * Shows nothing unless a teammate has done it. `compact` is for rows.
 */
export default function CheerButton({ deed, subject, compact }) {
  const { colors } = useTheme();
  const store = useStore();
  const save = useSave();
  const cheerState = useSelector((state) => selectCheerState(state, deed));
  if (!cheerState) return null;

  function handleCheer() {
    // Those who have left cannot be cheered, and may outnumber a request's limit.
    const toIds = deed.toIds?.filter((id) => isMember(selectRoomState(store.getState()), id));
    save('cheer.give', { body: { ...deed, toIds } });
  }

  const isGiven = cheerState === 'given';
  const title = isGiven ? 'Cheered' : 'Cheer';
  const buttonProps = {
    icon: PartyPopperIcon,
    label: `${title}: ${subject}`,
    selected: isGiven,
    onPress: isGiven ? () => {} : handleCheer,
  };
  if (!compact) return <Chip title={title} {...buttonProps} />;
  return (
    <IconButton
      size={20}
      color={isGiven ? colors.inverse : colors.accent}
      style={isGiven && { backgroundColor: colors.accent }}
      {...buttonProps}
    />
  );
}
