import { StyleSheet, View } from 'react-native';
import { ImageIcon } from '../../ui/icons.js';
import { radius } from '../../ui/theme.js';
import { themed, useTheme } from '../../ui/useTheme.js';
import MediaImage from './MediaImage.js';

export default function PhotoThumbnail({ photoKey, size = 40 }) {
  const { colors } = useTheme();
  const styles = useStyles();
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

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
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
  }),
);
