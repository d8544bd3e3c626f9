import ProgressRing from '../../ui/feedback/ProgressRing.js';
import PersonAvatar from '../shared/PersonAvatar.js';
import { ringTone } from '../shared/marks.js';

/**
 * A line without an id is Unassigned, and gets the avatar that stands for nobody. With no to-do, the
 * ring shows the routine days kept.
 */
export default function PersonRing({ line, size, thickness = 4 }) {
  const percent = line.percent ?? line.routines?.percent ?? null;
  return (
    <ProgressRing percent={percent} size={size} thickness={thickness} tone={ringTone(line)}>
      <PersonAvatar userId={line.id} size={size - 3 * thickness} />
    </ProgressRing>
  );
}
