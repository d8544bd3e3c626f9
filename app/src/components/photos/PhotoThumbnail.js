import { StyleSheet, View } from 'react-native';
import { ImageIcon } from '../../ui/icons.js';
import { colors, radius } from '../../ui/theme.js';
import MediaImage from './MediaImage.js';

export default function PhotoThumbnail({ photoKey, size = 40 }) {
  if (!photoKey) return null;
  return (
    <View aria-hidden style={[styles.frame, { width: size }]}>
      <MediaImage
        photoKey={photoKey}
        size="thumbnail"
        resizeMode="cover"
        placeholder={<ImageIcon size={20} color={colors.outline} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
});
