import { Image, StyleSheet, View } from 'react-native';
import { initialsOf } from '../../../core/shortNames.js';
import AppText from './AppText.js';
import { UserIcon } from './icons.js';
import { radius } from './theme.js';
import { useTheme } from './useTheme.js';

function colorOf(id, avatarColors) {
  const hash = [...id].reduce((sum, letter) => (sum * 31 + letter.codePointAt(0)) % 9973, 0);
  return avatarColors[hash % avatarColors.length];
}

/** Silent to screen readers. With no name it stands for nobody. */
export default function Avatar({ id, name, imageSource, size = 36 }) {
  const { avatarColors, colors } = useTheme();
  const initial = initialsOf(name ?? '');
  const fontSize = size * (initial.length > 1 ? 0.36 : 0.44);
  const backgroundColor = id && initial ? colorOf(id, avatarColors) : colors.field;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {initial ? (
        <AppText bold allowFontScaling={false} style={{ fontSize, lineHeight: size }}>
          {initial}
        </AppText>
      ) : (
        <UserIcon size={size * 0.55} color={colors.outline} />
      )}
      {/* Over the initial, which shows while the picture loads and if it fails. */}
      {imageSource && <Image source={imageSource} style={styles.picture} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
  },
  picture: { position: 'absolute', width: '100%', height: '100%' },
});
