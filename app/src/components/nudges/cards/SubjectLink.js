import { StyleSheet } from 'react-native';
import ListRow from '../../../ui/layout/ListRow.js';
import { radius } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';

/** What a nudge is about, as an outlined row inside its card. */
export default function SubjectLink(rowProps) {
  const styles = useStyles();
  return <ListRow chevron style={styles.link} {...rowProps} />;
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    link: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.field },
  }),
);
