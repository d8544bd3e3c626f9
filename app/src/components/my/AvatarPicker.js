import { useDispatch } from 'react-redux';
import { mediaUrl } from '../../../../core/media.js';
import { queueImage } from '../../store/mediaUploads.js';
import { useSave } from '../shared/useSave.js';
import Avatar from '../../ui/Avatar.js';
import Button from '../../ui/Button.js';
import { CameraIcon, TrashIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import { spacing } from '../../ui/theme.js';
import PhotoPicker from '../photos/PhotoPicker.js';
import { useMediaSource } from '../shared/images/useMediaSource.js';

export default function AvatarPicker({ user }) {
  const dispatch = useDispatch();
  const save = useSave();
  // The user has an avatarKey only while a new one waits in the outbox.
  const url = user.avatarKey === undefined ? user.avatarUrl : mediaUrl(user.avatarKey);
  const imageSource = useMediaSource(url, 'thumbnail');

  const setAvatar = (avatarKey) => save('me.update', { body: { avatarKey } });
  const handlePick = async (uri) => setAvatar((await dispatch(queueImage(uri))).id);
  const removal = {
    title: 'Remove photo',
    icon: TrashIcon,
    danger: true,
    onPress: () => setAvatar(null),
  };

  return (
    <PhotoPicker title="Profile photo" moreOptions={url ? [removal] : []} onPick={handlePick}>
      {({ openMenu, isBusy }) => (
        <Row gap={spacing.lg} wrap>
          <Avatar id={user.id} name={user.displayName} imageSource={imageSource} size={72} />
          <Button
            title={url ? 'Change photo' : 'Add photo'}
            variant="secondary"
            small
            icon={CameraIcon}
            busy={isBusy}
            onPress={openMenu}
          />
        </Row>
      )}
    </PhotoPicker>
  );
}
