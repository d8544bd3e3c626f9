import {
  awayLabel,
  roomStanding,
  STATUS_NAMES,
  statusLabel,
} from '../../../../core/progress/standingWords.js';
import {
  CheckCheckIcon,
  CheckIcon,
  CircleDashedIcon,
  ClockIcon,
  DoorOpenIcon,
  HourglassIcon,
  LifeBuoyIcon,
  MoonIcon,
  PlaneIcon,
  PlayIcon,
  TrendingUpIcon,
} from '../../ui/icons.js';

// A mark is a Badge's props. Each has words and an icon of its own, so none rests on colour.
// Those with a `word` also show on a member's avatar.
const STATUS_LOOKS = {
  nothing: { tone: 'neutral', icon: CircleDashedIcon },
  done: { tone: 'success', icon: CheckCheckIcon },
  onTrack: { tone: 'brand', icon: CheckIcon },
  atRisk: { tone: 'warning', icon: HourglassIcon, word: STATUS_NAMES.atRisk },
  behind: { tone: 'danger', icon: ClockIcon, word: STATUS_NAMES.behind },
};

export const HELP_MARK = { title: 'Needs help', word: 'Help', tone: 'danger', icon: LifeBuoyIcon };

export const STARTED_MARK = { title: 'Started', tone: 'info', icon: PlayIcon };

export const statusMark = (line) => ({ title: statusLabel(line), ...STATUS_LOOKS[line.status] });

export const ringTone = ({ status }) => STATUS_LOOKS[status].tone;

export const barTone = ({ status }) => (status === 'done' ? 'success' : 'brand');

/** What a person's status leaves unsaid. */
export function presenceMarks(line, today) {
  return [
    line.needsHelp > 0 && HELP_MARK,
    line.quiet && { title: 'Quiet', word: 'Quiet', tone: 'info', icon: MoonIcon },
    line.away && { title: awayLabel(line, today), word: 'Away', tone: 'neutral', icon: PlaneIcon },
  ].filter(Boolean);
}

export function marksOf(line, today) {
  if (line.left) return [{ title: 'Left the room', tone: 'neutral', icon: DoorOpenIcon }];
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

export function roomMark(progress) {
  const { period, team } = progress;
  const isWaiting = period.phase === 'before' && team.open > 0;
  const { title } = roomStanding(progress);
  return { ...STATUS_LOOKS[isWaiting ? 'nothing' : team.status], title };
}
