import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { loadedImage, loadImage } from '../../../services/browserImages.js';
import { selectIsOnline } from '../../../store/deviceSlice.js';

export function useImageRequest(request, onError) {
  // An image that failed is tried again when the connection returns.
  const isOnline = useSelector((state) => request && selectIsOnline(state));
  const [, setLoaded] = useState(null);

  useEffect(() => {
    if (!request) return;
    loadImage(request).then(() => {
      const source = loadedImage(request);
      if (source) setLoaded(source);
      else onError?.();
    });
  }, [request, isOnline, onError]);

  return request && loadedImage(request);
}
