import { chatMessageFor } from '../../../store/notifications/nudgeActions.js';
import { shareText } from '../../../ui/sharing/shareText';

/** A toast's action that passes a nudge on to a messenger. */
export const chatAction = (dispatch, nudge) => ({
  label: 'Send in chat',
  onPress: () => shareText(dispatch(chatMessageFor(nudge))),
});
