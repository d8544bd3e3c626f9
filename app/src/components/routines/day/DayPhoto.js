import { useState } from 'react';
import { View } from 'react-native';
import PhotoTile from '../../photos/PhotoTile.js';
import PhotoViewerModal from '../../photos/PhotoViewerModal.js';

export default function DayPhoto({ photoKey, width, onRemove, onLeave }) {
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <View style={{ width }}>
      <PhotoTile photoKey={photoKey} label="Photo" onPress={() => setIsEnlarged(true)} />
      {isEnlarged && (
        <PhotoViewerModal
          photoKeys={[photoKey]}
          photoKey={photoKey}
          onRemove={onRemove}
          onLeave={onLeave}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </View>
  );
}
