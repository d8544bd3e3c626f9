import { Camera } from 'expo-camera';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { NOT_AN_IMAGE } from '../../../../core/media.js';
import { shrinkImage } from '../../services/shrinkImage.js';
import { CameraIcon, ImageIcon } from '../../ui/icons.js';
import OptionSheet from '../../ui/overlays/OptionSheet.js';
import { showToast } from '../../ui/feedback/toast.js';
import CameraModal from './CameraModal.js';
import PermissionModal from './PermissionModal.js';

const complain = (text) => showToast({ type: 'error', title: 'Couldn’t add a photo', text });

/**
 * Gets up to `limit` pictures, shrinks them and awaits `onPick(uri)` for each. `children` draws the
 * control, from { openMenu, openLibrary, isBusy }.
 */
export default function PhotoPicker({ title, limit = 1, moreOptions = [], onPick, children }) {
  const [open, setOpen] = useState(null);
  const [isBusy, setIsBusy] = useState(false);
  const close = () => setOpen(null);

  async function handleAssets(assets) {
    setIsBusy(true);
    // Browsers and some Android pickers ignore the limit.
    if (assets.length > limit) complain(`There was room for ${limit} of the ${assets.length}.`);
    for (const asset of assets.slice(0, limit)) {
      await shrinkImage(asset)
        .then(onPick)
        .catch((error) => complain(error.message));
    }
    setIsBusy(false);
  }

  async function explainLibraryFailure() {
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === 'denied') setOpen('photosDenied');
    else complain(NOT_AN_IMAGE);
  }

  // The system's picker hands over only what is chosen, so it needs no access to the library.
  async function openLibrary() {
    const options = {
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    };
    const result = await launchImageLibraryAsync(options).catch(explainLibraryFailure);
    if (result?.assets) await handleAssets(result.assets);
  }

  async function openCamera() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setOpen(granted ? 'camera' : 'cameraDenied');
  }

  const sources = [
    { title: 'Choose from library', icon: ImageIcon, onPress: openLibrary },
    { title: 'Take a photo', icon: CameraIcon, onPress: openCamera },
  ];

  return (
    <>
      {children({ openMenu: () => setOpen('menu'), openLibrary, isBusy })}
      <OptionSheet
        visible={open === 'menu'}
        title={title}
        subtitle={limit > 0 ? null : 'It has no room for another photo.'}
        options={limit > 0 ? [...sources, ...moreOptions] : moreOptions}
        onClose={close}
      />
      {open === 'camera' && (
        <CameraModal onTake={(photo) => handleAssets([photo])} onClose={close} />
      )}
      {open === 'cameraDenied' && (
        <PermissionModal subject="camera" onRetry={openCamera} onClose={close} />
      )}
      {open === 'photosDenied' && (
        <PermissionModal subject="photos" onRetry={openLibrary} onClose={close} />
      )}
    </>
  );
}
