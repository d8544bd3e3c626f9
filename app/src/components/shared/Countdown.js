import { useSelector } from 'react-redux';
import { countdownLabel, isMissed } from '../../../../core/progress/deadlines.js';
import { selectToday } from '../../store/deviceSlice.js';
import AppText from '../../ui/AppText.js';
import { FlagIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import { spacing } from '../../ui/theme.js';
import { useTheme } from '../../ui/useTheme.js';

/** A flag and "D-5" for a category's { dueDate, open, total }, if it has a deadline. */
export default function Countdown({ line }) {
  const { tones } = useTheme();
  const today = useSelector(selectToday);
  if (!line.dueDate) return null;
  const isMet = line.total > 0 && line.open === 0;
  const tone = isMissed(line, today) ? 'danger' : isMet ? 'neutral' : 'brand';
  return (
    <Row gap={spacing.xs}>
      <FlagIcon size={13} strokeWidth={2.5} color={tones[tone].ink} />
      <AppText variant="meta" tone={tone} bold={!isMet}>
        {countdownLabel(line, today)}
      </AppText>
    </Row>
  );
}
