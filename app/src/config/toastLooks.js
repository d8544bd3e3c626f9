import { colors } from '../ui/theme.js';
import ToastCard from '../ui/feedback/ToastCard.js';

function look(cardProps) {
  // The library only slides a hidden toast off the screen, where it could still be read out.
  return function renderToast({ isVisible, text1, text2, props, hide }) {
    if (!isVisible) return null;
    return <ToastCard title={text1} text={text2} onDismiss={hide} {...props} {...cardProps} />;
  };
}

export const toastLooks = {
  success: look({ edgeColor: colors.brand }),
  info: look({ edgeColor: colors.blue }),
  error: look({ edgeColor: colors.coral, dark: true }),
};
