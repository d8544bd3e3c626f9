import { StyleSheet, View } from 'react-native';
import { countLabel } from '../../../../core/progress/standingWords.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/Card.js';
import ProgressBar from '../../ui/ProgressBar.js';
import Row from '../../ui/Row.js';
import { spacing } from '../../ui/theme.js';

export default function CategoriesCard({ categories }) {
  return (
    <Card style={styles.card}>
      {categories.map((category) => (
        <View key={category.id} style={styles.category}>
          <Row>
            <AppText variant="label" style={styles.name}>
              {category.name}
            </AppText>
            {category.overdue > 0 && (
              <AppText variant="meta" tone="danger">
                {category.overdue} overdue
              </AppText>
            )}
            <AppText variant="meta" tone="muted">
              {countLabel(category)}
            </AppText>
          </Row>
          <ProgressBar
            percent={category.percent}
            tone={category.status === 'done' ? 'success' : 'brand'}
            label={category.name}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.card },
  category: { gap: 6 },
  name: { flex: 1 },
});
