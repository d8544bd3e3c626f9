import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { loadedImage, loadImage } from '../../services/browserImages.js';
import { selectIsOnline } from '../../store/deviceSlice.js';

export function useImageRequest(request) {
  // An image that failed is tried again when the connection returns.
  const isOnline = useSelector((state) => request && selectIsOnline(state));
  const [, setLoaded] = useState(null);

  useEffect(() => {
    if (request) loadImage(request).then(() => setLoaded(loadedImage(request)));
  }, [request, isOnline]);

  return request && loadedImage(request);
}
