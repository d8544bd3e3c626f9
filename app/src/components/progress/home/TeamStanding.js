import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { roomStanding } from '../../../../../core/progress/standingWords.js';
import { selectProgress } from '../../../store/progressSelectors.js';
import AppText from '../../../ui/AppText.js';
import Badge from '../../../ui/feedback/Badge.js';
import { ChevronRightIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import { sizes, spacing } from '../../../ui/theme.js';
import Touchable from '../../../ui/Touchable.js';
import { themed, useTheme } from '../../../ui/useTheme.js';
import { roomMark } from '../../shared/marks.js';

function selectStanding(state) {
  const progress = selectProgress(state);
  return progress && { ...roomMark(progress), facts: roomStanding(progress).facts };
}

// Apart from the row, so that a tick redraws only these words.
function Words() {
  const styles = useStyles();
  const standing = useSelector(selectStanding, shallowEqual);
  if (!standing) return null;
  const { facts, ...mark } = standing;

  return (
    <View style={styles.words}>
      <Row spread wrap gap={spacing.xs}>
        <AppText variant="label" bold>
          Team progress
        </AppText>
        <Badge {...mark} />
      </Row>
      {/* One line, or a tick that changes the facts would move Today under the finger. */}
      <AppText variant="meta" tone="muted" numberOfLines={1}>
        {facts}
      </AppText>
    </View>
  );
}

/** How the team stands, in one row under its members. */
export default function TeamStanding() {
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('Team')} style={styles.row}>
      <Words />
      <ChevronRightIcon size={20} color={colors.outline} />
    </Touchable>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      minHeight: sizes.button,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xs,
      paddingHorizontal: spacing.card,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
    },
    words: { flex: 1 },
  }),
);
