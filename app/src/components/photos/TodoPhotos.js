import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PHOTOS_PER_TODO } from '../../../../core/limits.js';
import { selectRecord } from '../../store/roomSelectors.js';
import { useSave } from '../shared/useSave.js';
import Card from '../../ui/layout/Card.js';
import { ImagePlusIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import SectionHeader from '../../ui/layout/SectionHeader.js';
import { radius } from '../../ui/theme.js';
import { themed, useTheme } from '../../ui/useTheme.js';
import Touchable from '../../ui/Touchable.js';
import PhotoPicker from './PhotoPicker.js';
import PhotoTile from './PhotoTile.js';
import PhotoViewerModal from './PhotoViewerModal.js';
import { useAddPhoto } from './useAddPhoto.js';

const SLOTS = Array.from({ length: PHOTOS_PER_TODO }, (_, index) => index);

export default function TodoPhotos({ todoId }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const addPhoto = useAddPhoto();
  const save = useSave();
  const todo = useSelector((state) => selectRecord(state, 'todos', todoId));
  const [shownKey, setShownKey] = useState(null);
  if (!todo) return null;

  const { roomId, photoKeys } = todo;
  const handleRemove = (key) =>
    save('todo.update', { roomId, id: todoId, body: { removePhotoKeys: [key] } });

  function renderSlot(index, { openMenu, isBusy }) {
    const key = photoKeys[index];
    if (key) {
      return (
        <PhotoTile
          key={key}
          photoKey={key}
          label={`Photo ${index + 1}`}
          onPress={() => setShownKey(key)}
        />
      );
    }
    if (index > photoKeys.length) return null;
    return (
      <Touchable label="Add photo" disabled={isBusy} onPress={openMenu} style={styles.add}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <ImagePlusIcon size={24} color={colors.accent} />
        )}
      </Touchable>
    );
  }

  return (
    <Card>
      <SectionHeader
        title="Photos"
        detail={`${photoKeys.length} of ${PHOTOS_PER_TODO}`}
        style={styles.header}
      />
      <PhotoPicker
        title="Add photo"
        limit={PHOTOS_PER_TODO - photoKeys.length}
        onPick={(uri) => addPhoto(todo, uri)}
      >
        {(picker) => (
          <Row>
            {SLOTS.map((index) => (
              <View key={index} style={styles.slot}>
                {renderSlot(index, picker)}
              </View>
            ))}
          </Row>
        )}
      </PhotoPicker>
      {photoKeys.includes(shownKey) && (
        <PhotoViewerModal
          photoKeys={photoKeys}
          photoKey={shownKey}
          onShow={setShownKey}
          onRemove={handleRemove}
          onLeave={() => setShownKey(null)}
          onClose={() => setShownKey(null)}
        />
      )}
    </Card>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    header: { minHeight: 0 },
    slot: { flex: 1 },
    add: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.card,
      backgroundColor: colors.tint,
    },
  }),
);
