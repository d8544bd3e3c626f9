import { Linking, Platform } from 'react-native';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';

/** Explains a denied permission. `subject` is 'camera' or 'photos'. */
export default function PermissionModal({ subject, onRetry, onClose }) {
  // A page cannot open its browser's settings.
  const wayOut =
    Platform.OS === 'web'
      ? {
          text: `Allow the ${subject} for this site in your browser’s settings, then try again.`,
          confirmTitle: 'Try again',
          onConfirm: onRetry,
        }
      : {
          text: `To add a picture, allow Goal Rooms to use your ${subject} in Settings.`,
          confirmTitle: 'Open Settings',
          onConfirm: () => Linking.openSettings(),
        };
  return (
    <ConfirmModal
      title={`No access to your ${subject}`}
      cancelTitle="Not now"
      onClose={onClose}
      {...wayOut}
    />
  );
}
