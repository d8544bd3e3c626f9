import { memo } from 'react';
import { useSelector } from 'react-redux';
import { selectRecord } from '../../store/roomSelectors.js';
import Avatar from '../../ui/Avatar.js';
import { useMediaSource } from './images/useMediaSource.js';

// Selects single fields, because the person's record changes with every write of theirs.
function PersonAvatar({ userId, size }) {
  const name = useSelector((state) => selectRecord(state, 'people', userId)?.displayName);
  const avatarUrl = useSelector((state) => selectRecord(state, 'people', userId)?.avatarUrl);
  const imageSource = useMediaSource(avatarUrl, 'thumbnail');
  return <Avatar id={userId} name={name} imageSource={imageSource} size={size} />;
}

export default memo(PersonAvatar);
