import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../ui/AppText.js';
import Banner from '../../ui/feedback/Banner.js';
import Button from '../../ui/Button.js';
import { DownloadIcon, HourglassIcon, PencilIcon, WifiOffIcon } from '../../ui/icons.js';
import ProgressBar from '../../ui/feedback/ProgressBar.js';
import Row from '../../ui/layout/Row.js';
import { radius, spacing } from '../../ui/theme.js';
import { themed, useTheme } from '../../ui/useTheme.js';

const FAILURE_LOOKS = {
  goal_too_vague: { tone: 'info', icon: PencilIcon, title: 'Say a little more about the goal' },
  invalid: { tone: 'info', icon: PencilIcon, title: 'Check the goal and its dates' },
  exhausted: {
    tone: 'info',
    icon: PencilIcon,
    title: 'Nothing new to add',
    text: 'Name a topic below, or add your own.',
  },
  interrupted: { icon: WifiOffIcon, title: 'Suggestions stopped early' },
};

function waitingWords({ phase, position, progress }) {
  if (phase === 'offline') {
    const text = 'Suggestions start as soon as you are back online.';
    return { icon: WifiOffIcon, title: 'Waiting for a connection', text };
  }
  if (phase === 'waiting') {
    const text = position > 1 ? `You are number ${position} in line.` : 'You are next.';
    return { icon: HourglassIcon, title: 'Waiting in line', text };
  }
  const title =
    progress < 1
      ? `Downloading the language model, ${Math.floor(progress * 100)}%`
      : 'Getting the language model ready';
  return { icon: DownloadIcon, title, text: 'Suggestions start when the server has it ready.' };
}

/** What the request is doing, or why it failed. Nothing once it has ended well. */
export default function PlanStatus({ status, isFromBrief, onStop }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { phase, progress, code, why, text } = status;
  if (phase === 'failed') {
    const look = FAILURE_LOOKS[code] ?? FAILURE_LOOKS[why];
    return <Banner tone="warning" title="Suggestions unavailable" text={text} {...look} />;
  }
  if (phase === 'stopped') return <Banner text="Stopped before the plan was finished." />;
  if (phase === 'asking' || phase === 'writing') {
    const firstStep = isFromBrief ? 'Reading your brief…' : 'Thinking about your goal…';
    return (
      <Row gap={spacing.gap} style={styles.working}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText role="status" aria-live="polite" variant="label" tone="brand" style={styles.words}>
          {phase === 'asking' ? firstStep : 'Writing suggestions…'}
        </AppText>
        <Button small variant="plain" title="Stop" onPress={onStop} />
      </Row>
    );
  }
  if (!['offline', 'waiting', 'downloading'].includes(phase)) return null;
  return (
    <View style={styles.waiting}>
      <Banner {...waitingWords(status)} action={{ label: 'Stop', onPress: onStop }} />
      {progress < 1 && <ProgressBar label="Model download" percent={Math.floor(progress * 100)} />}
    </View>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    working: { paddingLeft: spacing.md, borderRadius: radius.field, backgroundColor: colors.tint },
    words: { flex: 1, paddingVertical: spacing.sm },
    waiting: { gap: spacing.sm },
  }),
);
