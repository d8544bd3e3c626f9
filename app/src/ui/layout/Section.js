import { StyleSheet, View } from 'react-native';
import SectionHeader from './SectionHeader.js';
import { spacing } from '../theme.js';

export default function Section({ children, ...headerProps }) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The header's own height already sets it apart from the card above.
  section: { marginTop: -spacing.xs },
});
