import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { mediaUrl } from '../../../../core/media.js';
import { selectIsImageQueued } from '../../store/mediaUploads.js';
import { CloudUploadIcon } from '../../ui/icons.js';
import { radius, spacing } from '../../ui/theme.js';
import { themed, useTheme } from '../../ui/useTheme.js';
import Touchable from '../../ui/Touchable.js';
import PhotoThumbnail from './PhotoThumbnail.js';

export default function PhotoTile({ photoKey, label, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isQueued = useSelector((state) => selectIsImageQueued(state, mediaUrl(photoKey)));
  return (
    <Touchable label={isQueued ? `${label}, waiting to upload` : label} onPress={onPress}>
      <PhotoThumbnail photoKey={photoKey} size="100%" />
      {isQueued && (
        <View style={styles.mark}>
          <CloudUploadIcon size={14} color={colors.accent} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    mark: {
      position: 'absolute',
      right: spacing.xs,
      bottom: spacing.xs,
      padding: spacing.xs,
      borderRadius: radius.round,
      backgroundColor: colors.card,
    },
  }),
);
