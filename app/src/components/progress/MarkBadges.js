import Badge from '../../ui/Badge.js';
import Row from '../../ui/Row.js';
import { spacing } from '../../ui/theme.js';
import { marksOf } from './marks.js';

export default function MarkBadges({ line, today, style }) {
  return (
    <Row wrap gap={spacing.xs} style={style}>
      {marksOf(line, today).map((mark) => (
        <Badge key={mark.title} {...mark} />
      ))}
    </Row>
  );
}
