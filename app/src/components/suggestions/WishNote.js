import Banner from '../../ui/feedback/Banner.js';
import { CheckIcon, MessageCircleIcon } from '../../ui/icons.js';

const quoted = (text) => `“${text}”`;

/** What the model made of the change that was asked for. */
export default function WishNote({ wish: { add, remove, shorter }, steer }) {
  const points = [
    add && `More on ${quoted(add)}`,
    remove.length > 0 && `Nothing on ${remove.map(quoted).join(' or ')}`,
    shorter && 'A shorter plan',
  ].filter(Boolean);
  if (points.length > 0) {
    return <Banner icon={CheckIcon} title="Understood as" text={points.join('\n')} />;
  }
  return (
    <Banner
      icon={MessageCircleIcon}
      title="Passed on as you wrote it"
      text={`${quoted(steer)} may not be followed. A topic to add or leave out is surer.`}
    />
  );
}
