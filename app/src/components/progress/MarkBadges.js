import Badge from '../../ui/Badge.js';
import Row from '../../ui/Row.js';
import { spacing } from '../../ui/theme.js';
import { marksOf } from './marks.js';

export default function MarkBadges({ line, today }) {
  return (
    <Row wrap gap={spacing.xs}>
      {marksOf(line, today).map((mark) => (
        <Badge key={mark.title} {...mark} />
      ))}
    </Row>
  );
}
