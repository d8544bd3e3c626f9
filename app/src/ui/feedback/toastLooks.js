import ToastCard from './ToastCard.js';

function look(tone) {
  // The library only slides a hidden toast off the screen, where it could still be read out.
  return function renderToast({ isVisible, text1, text2, props, hide }) {
    if (!isVisible) return null;
    return <ToastCard title={text1} text={text2} onDismiss={hide} {...props} tone={tone} />;
  };
}

export const toastLooks = {
  success: look('brand'),
  info: look('info'),
  error: look('danger'),
};
