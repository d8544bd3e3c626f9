import { useStore } from 'react-redux';
import { APP_VERSION } from '../../config/environment';
import { sendInquiry } from '../../store/accountActions.js';
import { showToast } from '../../ui/feedback/toast.js';

export const BLANK_INQUIRY = { message: '', screenshotUri: null, appVersion: APP_VERSION };

const WAITING = 'It will be sent as soon as the connection allows.';

/**
 * send(values) says in a toast how it went, and resolves with false if the form has to stay. A
 * report about something that the server no longer has calls `onTargetGone` instead.
 */
export function useSendInquiry({ onTargetGone } = {}) {
  const store = useStore();
  return async (values) => {
    const noun = values.abuse ? 'Report' : 'Message';
    try {
      showToast(
        (await sendInquiry(store, values))
          ? { title: `${noun} sent`, text: 'Thank you for writing.' }
          : { type: 'info', title: `${noun} saved`, text: WAITING },
      );
      return true;
    } catch (error) {
      const title = `Couldn’t send your ${noun.toLowerCase()}`;
      // The form has checked all else that the server could find invalid.
      if (values.abuse && error.code === 'invalid') onTargetGone();
      else showToast({ type: 'error', title, text: error.message });
      return false;
    }
  };
}
