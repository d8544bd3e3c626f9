import { countLabel } from '../../../../core/progress/standingWords.js';
import AppText from '../../ui/AppText.js';

/** "2 of 5 · 1 overdue", and then its children. */
export default function CountsText({ line, children }) {
  if (line.total === 0) return null;
  return (
    <AppText variant="meta" tone="muted">
      {countLabel(line)}
      {line.overdue > 0 && (
        <AppText variant="meta" tone="danger">{` · ${line.overdue} overdue`}</AppText>
      )}
      {children}
    </AppText>
  );
}
