import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText.js';
import Card from '../../../ui/layout/Card.js';
import ProgressBar from '../../../ui/feedback/ProgressBar.js';
import Row from '../../../ui/layout/Row.js';
import Columns from '../../../ui/layout/Columns.js';
import { spacing } from '../../../ui/theme.js';
import CountsText from '../CountsText.js';
import Countdown from '../../shared/Countdown.js';
import { barTone } from '../../shared/marks.js';

export default function CategoriesCard({ categories }) {
  return (
    <Card style={styles.card}>
      {categories.map((category) => (
        <View key={category.id} style={styles.category}>
          <Columns>
            <Row wrap style={styles.name}>
              <AppText variant="label" style={styles.shrink}>
                {category.name}
              </AppText>
              <Countdown line={category} />
            </Row>
            <CountsText line={category} />
          </Columns>
          <ProgressBar percent={category.percent} tone={barTone(category)} label={category.name} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.card },
  category: { gap: 6 },
  name: { flex: 1, rowGap: 0 },
  shrink: { flexShrink: 1 },
});
