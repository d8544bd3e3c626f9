import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PHOTOS_PER_TODO } from '../../../../../core/limits.js';
import { isDone, ownerOf } from '../../../../../core/progress/todoFacts.js';
import { selectName } from '../../../store/roomSelectors.js';
import AppText from '../../../ui/AppText.js';
import Badge from '../../../ui/feedback/Badge.js';
import Row from '../../../ui/layout/Row.js';
import Sheet from '../../../ui/overlays/Sheet.js';
import CheerButton from '../../nudges/CheerButton.js';
import NudgeButton from '../../nudges/send/NudgeButton.js';
import PhotoTile from '../../photos/PhotoTile.js';
import PhotoViewerModal from '../../photos/PhotoViewerModal.js';

const SLOTS = Array.from({ length: PHOTOS_PER_TODO }, (_, index) => index);

/** A teammate's copy of an Everyone to-do, to read only. */
export default function CopySheet({ copy, mark, onClose }) {
  const name = useSelector((state) => selectName(state, ownerOf(copy)));
  const [shownKey, setShownKey] = useState(null);
  const { id, title, assigneeId, memo, photoKeys } = copy;

  return (
    <Sheet title={`${name}’s copy`} subtitle={title} onClose={onClose}>
      <Row>
        <Badge {...mark} />
      </Row>
      {memo !== '' && <AppText selectable>{memo}</AppText>}
      {photoKeys.length > 0 && (
        <Row>
          {SLOTS.map((index) => (
            <View key={index} style={styles.slot}>
              {photoKeys[index] && (
                <PhotoTile
                  photoKey={photoKeys[index]}
                  label={`${name}’s photo ${index + 1}`}
                  onPress={() => setShownKey(photoKeys[index])}
                />
              )}
            </View>
          ))}
        </Row>
      )}
      {memo === '' && photoKeys.length === 0 && <AppText tone="muted">No memo or photos.</AppText>}
      <CheerButton deed={{ todoId: id }} subject={`${name}’s copy`} />
      {!isDone(copy) && <NudgeButton toId={assigneeId} todoId={id} />}
      {photoKeys.includes(shownKey) && (
        <PhotoViewerModal
          photoKeys={photoKeys}
          photoKey={shownKey}
          onShow={setShownKey}
          onLeave={onClose}
          onClose={() => setShownKey(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
});
