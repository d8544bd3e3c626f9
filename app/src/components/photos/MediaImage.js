import { useCallback, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { mediaUrl } from '../../../../core/media.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { useMediaSource } from '../shared/images/useMediaSource.js';

/** Fills its parent once the image is there. One that failed is tried again on reconnecting. */
export default function MediaImage({
  photoKey,
  size,
  resizeMode,
  placeholder,
  fallback = placeholder,
}) {
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isRetrying = useSelector((state) => hasFailed && selectIsOnline(state));
  // On the web, new handlers would load the image again.
  const handleLoad = useCallback(() => setIsLoaded(true), []);
  const handleError = useCallback(() => setHasFailed(true), []);
  const source = useMediaSource(mediaUrl(photoKey), size, handleError);
  return (
    <>
      {source && (
        <Image
          key={isRetrying}
          testID={`photo-${size}`}
          source={source}
          resizeMode={resizeMode}
          onLoad={handleLoad}
          onError={handleError}
          style={styles.image}
        />
      )}
      {!(source && isLoaded) && (hasFailed ? fallback : placeholder)}
    </>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%' },
});
