import { leadLabel } from '../../../../core/progress/forecastWords.js';
import { awayLabel, statusLabel } from '../../../../core/progress/standingWords.js';
import {
  CheckCheckIcon,
  CheckIcon,
  CircleDashedIcon,
  ClockIcon,
  LifeBuoyIcon,
  MoonIcon,
  PlaneIcon,
  TrendingUpIcon,
} from '../../ui/icons.js';

// A mark is a Badge's props. Each has words and an icon of its own, so none rests on colour.
const STATUS_LOOKS = {
  nothing: { tone: 'neutral', icon: CircleDashedIcon },
  done: { tone: 'success', icon: CheckCheckIcon },
  onTrack: { tone: 'brand', icon: CheckIcon },
  behind: { tone: 'warning', icon: ClockIcon },
};

export const HELP_MARK = { title: 'Needs help', tone: 'danger', icon: LifeBuoyIcon };

export const statusMark = (line) => ({ title: statusLabel(line), ...STATUS_LOOKS[line.status] });

export const ringTone = ({ status }) => STATUS_LOOKS[status].tone;

export const barTone = ({ status }) => (status === 'done' ? 'success' : 'brand');

/** What a person's status leaves unsaid. */
export function presenceMarks(line, today) {
  return [
    line.needsHelp > 0 && HELP_MARK,
    line.quiet && { title: 'Quiet', tone: 'info', icon: MoonIcon },
    line.away && { title: awayLabel(line, today), tone: 'neutral', icon: PlaneIcon },
  ].filter(Boolean);
}

export function marksOf(line, today) {
  // Work that nobody has is not "on track".
  if (!line.id && line.status === 'onTrack') {
    return [{ ...STATUS_LOOKS.nothing, title: `${line.open} to share out` }];
  }
  const ahead = line.status === 'onTrack' && line.aheadBy > 0;
  return [
    statusMark(line),
    ...(ahead ? [{ title: `${line.aheadBy} ahead`, tone: 'success', icon: TrendingUpIcon }] : []),
    ...presenceMarks(line, today),
  ];
}

/** The room's standing: by its forecast once it has one, and until then by what was expected. */
export function roomMark({ forecast, period, team }) {
  if (forecast.kind === 'empty') return { ...STATUS_LOOKS.nothing, title: 'No to-dos' };
  if (period.phase === 'before') return { ...STATUS_LOOKS.nothing, title: 'Not started' };
  if (period.phase === 'ended' && team.open > 0) {
    return { ...STATUS_LOOKS.behind, title: `${team.open} still open` };
  }
  if (forecast.kind === 'stalled') return { ...STATUS_LOOKS.behind, title: 'Slowed down' };
  if (forecast.kind !== 'dated') return statusMark(team);
  const isLate = forecast.finish.daysLate > 0;
  return { ...STATUS_LOOKS[isLate ? 'behind' : 'onTrack'], title: leadLabel(forecast.finish) };
}
