import Badge from '../../ui/feedback/Badge.js';
import Row from '../../ui/layout/Row.js';
import { spacing } from '../../ui/theme.js';
import { marksOf } from '../shared/marks.js';

export default function MarkBadges({ line, today, style }) {
  return (
    <Row wrap gap={spacing.xs} style={style}>
      {marksOf(line, today).map((mark) => (
        <Badge key={mark.title} {...mark} />
      ))}
    </Row>
  );
}
