import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../ui/theme.js';
import { themed } from '../../ui/useTheme.js';
import { showToast } from '../../ui/feedback/toast.js';
import Touchable from '../../ui/Touchable.js';
import FullScreenModal from './FullScreenModal.js';

const SHUTTER_SIZE = 68;

export default function CameraModal({ onTake, onClose }) {
  const styles = useStyles();
  const camera = useRef(null);
  const [isReady, setIsReady] = useState(false);

  function handleFault() {
    onClose();
    showToast({
      type: 'error',
      title: 'The camera is not working',
      text: 'Choose a photo instead.',
    });
  }

  async function handleShutter() {
    setIsReady(false);
    const photo = await camera.current.takePictureAsync().catch(handleFault);
    if (!photo) return;
    onClose();
    onTake(photo);
  }

  return (
    <FullScreenModal
      title="Camera"
      controls={
        <Touchable
          label="Take photo"
          disabled={!isReady}
          onPress={handleShutter}
          style={styles.shutter}
        />
      }
      onClose={onClose}
    >
      <CameraView
        ref={camera}
        onCameraReady={() => setIsReady(true)}
        onMountError={handleFault}
        style={styles.preview}
      />
    </FullScreenModal>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    preview: { flex: 1 },
    shutter: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      marginVertical: spacing.md,
      borderWidth: 5,
      borderColor: colors.brand,
      borderRadius: radius.round,
      backgroundColor: colors.white,
    },
  }),
);
