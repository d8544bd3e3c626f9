import { StyleSheet } from 'react-native';
import ListRow from '../../../ui/layout/ListRow.js';
import { useIsCramped } from '../../../ui/layout/useIsCramped.js';
import { radius } from '../../../ui/theme.js';
import { themed } from '../../../ui/useTheme.js';

/** What a nudge is about, as an outlined row inside its card. */
export default function SubjectLink({ icon, ...rowProps }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return <ListRow chevron icon={!isCramped && icon} style={styles.link} {...rowProps} />;
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    link: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.field },
  }),
);
