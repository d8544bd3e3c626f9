import { StyleSheet, View } from 'react-native';
import { EVERYONE } from '../../../../core/schemas/todo.js';
import { UsersIcon } from '../../ui/icons.js';
import { radius } from '../../ui/theme.js';
import { themed, useTheme } from '../../ui/useTheme.js';
import PersonAvatar from '../shared/PersonAvatar.js';

/** `assigneeId` is a person's id, EVERYONE or null. */
export default function AssigneeAvatar({ assigneeId, size = 36 }) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (assigneeId !== EVERYONE) return <PersonAvatar userId={assigneeId} size={size} />;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <UsersIcon size={size * 0.55} color={colors.accent} />
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.tint,
    },
  }),
);
