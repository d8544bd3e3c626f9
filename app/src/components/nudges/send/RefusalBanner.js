import { useSelector } from 'react-redux';
import { retrySentence } from '../../../../../core/nudges/nudgeWords.js';
import { selectToday } from '../../../store/deviceSlice.js';
import Banner from '../../../ui/feedback/Banner.js';
import { HourglassIcon } from '../../../ui/icons.js';

export default function RefusalBanner({ refusal: { message, details } }) {
  const today = useSelector(selectToday);
  if (!details.retryAt) return <Banner tone="danger" title="Couldn’t send" text={message} />;
  return (
    <Banner
      tone="warning"
      icon={HourglassIcon}
      title={`${message}.`}
      text={retrySentence(details.retryAt, today)}
    />
  );
}
