import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { useSave } from '../shared/useSave.js';
import AppText from '../../ui/AppText.js';
import Badge from '../../ui/feedback/Badge.js';
import Button from '../../ui/Button.js';
import { CircleAlertIcon, CloudOffIcon, RefreshCwIcon, SparklesIcon } from '../../ui/icons.js';
import IconText from '../../ui/IconText.js';
import Row from '../../ui/layout/Row.js';
import { spacing } from '../../ui/theme.js';
import { useTheme } from '../../ui/useTheme.js';

function Waiting() {
  const { colors } = useTheme();
  const isOnline = useSelector(selectIsOnline);
  if (!isOnline) return <IconText icon={CloudOffIcon}>Summary waits for a connection</IconText>;
  return (
    <Row>
      <ActivityIndicator aria-hidden size="small" color={colors.accent} />
      <AppText variant="meta" tone="muted">
        Summarising…
      </AppText>
    </Row>
  );
}

export default function LinkSummary({ link: { id, title, aiState, summary, tags } }) {
  const save = useSave();
  if (aiState === 'pending') return <Waiting />;
  if (aiState === 'failed') {
    return (
      <Row spread>
        <IconText icon={CircleAlertIcon}>Summary unavailable</IconText>
        <Button
          small
          title="Retry"
          label={`Retry the summary of ${title}`}
          variant="secondary"
          icon={RefreshCwIcon}
          onPress={() => save('resource.update', { id, body: { aiState: 'pending' } })}
        />
      </Row>
    );
  }
  if (!summary) return null;
  return (
    <View style={styles.summary}>
      <IconText icon={SparklesIcon}>AI summary</IconText>
      <AppText variant="label">{summary}</AppText>
      <Row wrap gap={6} style={styles.tags}>
        {tags.map((tag) => (
          <Badge key={tag} title={tag} tone="brand" />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  tags: { marginTop: spacing.xs },
});
