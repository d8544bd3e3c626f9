import { useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { abuseReportOpened } from '../../store/abuseReportSlice.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import IconButton from '../../ui/IconButton.js';
import { ChevronLeftIcon, ChevronRightIcon, ShieldAlertIcon, TrashIcon } from '../../ui/icons.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';
import { spacing } from '../../ui/theme.js';
import { useTheme } from '../../ui/useTheme.js';
import FullScreenModal from './FullScreenModal.js';
import MediaImage from './MediaImage.js';

const MAX_ZOOM = 4;

function Notice({ text, children }) {
  return (
    <View role="status" style={styles.notice}>
      <AppText tone="white" center>
        {text}
      </AppText>
      {children}
    </View>
  );
}

/** With `onLeave`, which closes the viewer and any sheet around it, a photo can be reported. */
export default function PhotoViewerModal({
  photoKeys,
  photoKey,
  onShow,
  onRemove,
  onLeave,
  onClose,
}) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [isConfirming, setIsConfirming] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const index = photoKeys.indexOf(photoKey);

  const control = (icon, label, onPress) => (
    <IconButton icon={icon} label={label} color={colors.white} onPress={onPress} />
  );
  const step = (by) => () => onShow(photoKeys.at((index + by) % photoKeys.length));
  const steps = (
    <>
      {control(ChevronLeftIcon, 'Previous photo', step(-1))}
      {control(ChevronRightIcon, 'Next photo', step(1))}
    </>
  );

  function handleReport() {
    onLeave();
    dispatch(abuseReportOpened({ kind: 'photo', id: photoKey }));
  }

  const actions = (
    <>
      {onLeave && control(ShieldAlertIcon, 'Report abuse', handleReport)}
      {onRemove && control(TrashIcon, 'Remove photo', () => setIsConfirming(true))}
    </>
  );

  const spinner = <ActivityIndicator aria-label="Loading the photo" color={colors.white} />;
  const offlineNotice = <Notice text="This photo shows once you are online." />;
  const failedNotice = (
    <Notice text="Couldn’t load this photo.">
      <Button title="Try again" variant="secondary" onPress={() => setAttempt(attempt + 1)} />
    </Notice>
  );

  return (
    <FullScreenModal
      title={`Photo ${index + 1} of ${photoKeys.length}`}
      actions={actions}
      controls={photoKeys.length > 1 && steps}
      onClose={onClose}
    >
      <ScrollView key={photoKey} maximumZoomScale={MAX_ZOOM} contentContainerStyle={styles.stage}>
        <MediaImage
          key={attempt}
          photoKey={photoKey}
          size="full"
          resizeMode="contain"
          placeholder={isOnline ? spinner : offlineNotice}
          fallback={isOnline ? failedNotice : offlineNotice}
        />
      </ScrollView>
      <ConfirmModal
        visible={isConfirming}
        title="Remove this photo?"
        text="It is removed for everyone in the room."
        confirmTitle="Remove"
        danger
        onConfirm={() => onRemove(photoKey)}
        onClose={() => setIsConfirming(false)}
      />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  notice: { gap: spacing.lg, padding: spacing.xl },
});
