import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText.js';
import { CircleDashedIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import ShortList from '../../../ui/layout/ShortList.js';
import Columns from '../../../ui/layout/Columns.js';
import { useIsCramped } from '../../../ui/layout/useIsCramped.js';
import { spacing } from '../../../ui/theme.js';
import { useTheme } from '../../../ui/useTheme.js';
import PersonAvatar from '../../shared/PersonAvatar.js';

const AVATAR_SIZE = 32;
const FIRST_PAGE = 6;

/** A name, usually a person's, over to-dos for reading only. `items` are { id, title, note }. */
export default function TitleList({ userId, name, detail, record, items }) {
  const { colors } = useTheme();
  const isCramped = useIsCramped();
  return (
    <View style={styles.list}>
      <Row>
        {userId === undefined ? (
          <CircleDashedIcon size={AVATAR_SIZE} strokeWidth={1.25} color={colors.outline} />
        ) : (
          <PersonAvatar userId={userId} size={AVATAR_SIZE} />
        )}
        <Row spread wrap style={styles.heading}>
          <AppText bold heading={3} style={styles.shrink}>
            {name}
          </AppText>
          <AppText variant="meta" tone="brand" bold>
            {detail}
          </AppText>
        </Row>
      </Row>
      <AppText variant="meta" style={styles.item}>
        {record}
      </AppText>
      <ShortList items={items} first={FIRST_PAGE}>
        {({ id, title, note }) => (
          <Columns key={id} style={styles.item}>
            <AppText variant="label" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="meta" tone="muted" style={!isCramped && styles.note}>
              {note}
            </AppText>
          </Columns>
        )}
      </ShortList>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, marginTop: spacing.xs },
  heading: { flex: 1, rowGap: 0 },
  shrink: { flexShrink: 1 },
  item: { alignItems: 'baseline', marginLeft: AVATAR_SIZE + spacing.sm },
  title: { flex: 1 },
  note: { maxWidth: '45%', textAlign: 'right' },
});
