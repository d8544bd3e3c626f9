import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { mediaKeyOf } from '../../../../../core/media.js';
import { API_URL } from '../../../config/environment';
import { selectIsImageQueued } from '../../../store/mediaUploads.js';
import { selectToken, selectUserId } from '../../../store/sessionSlice.js';
import { useImageRequest } from './useImageRequest';

/**
 * An Image's source for '/media/KEY', or null. `size` is 'full' or 'thumbnail'. A browser fetches
 * before there is an Image to fail, and tells `onError` instead.
 */
export function useMediaSource(url, size = 'full', onError) {
  const token = useSelector(selectToken);
  const userId = useSelector(selectUserId);
  const isQueued = useSelector((state) => selectIsImageQueued(state, url));

  const request = useMemo(() => {
    const key = mediaKeyOf(url);
    if (!key || !token) return null;
    const headers = { Authorization: `Bearer ${token}` };
    return { key, userId, isQueued, uri: `${API_URL}${url}?size=${size}`, headers };
  }, [url, size, token, userId, isQueued]);
  return useImageRequest(request, onError);
}
