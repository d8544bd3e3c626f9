import ProgressRing from '../../ui/feedback/ProgressRing.js';
import PersonAvatar from '../shared/PersonAvatar.js';
import { ringTone } from '../shared/marks.js';

/** A line without an id is Unassigned, and gets the avatar that stands for nobody. */
export default function PersonRing({ line, size, thickness = 4 }) {
  return (
    <ProgressRing percent={line.percent} size={size} thickness={thickness} tone={ringTone(line)}>
      <PersonAvatar userId={line.id} size={size - 3 * thickness} />
    </ProgressRing>
  );
}
