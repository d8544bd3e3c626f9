import { forecastParts } from '../../../../core/progress/forecastWords.js';
import AppText from '../../ui/AppText.js';

export default function ForecastText({ progress }) {
  const [lead, answer] = forecastParts(progress);
  return (
    <AppText variant="label">
      {lead}
      {answer && <AppText variant="heading">{`\n${answer}`}</AppText>}
    </AppText>
  );
}
