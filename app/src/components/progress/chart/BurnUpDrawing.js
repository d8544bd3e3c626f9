import { useId } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { shortDate } from '../../../../../core/dates.js';
import { fonts } from '../../../ui/fonts';
import { useTheme } from '../../../ui/useTheme.js';
import { useChartLines } from './chartLines.js';

const LABEL_WIDTH = 64;

function Label({ bold, ...textProps }) {
  const { colors } = useTheme();
  const look = bold
    ? { ...fonts.bold, fill: colors.brandInk }
    : { ...fonts.regular, fill: colors.muted };
  return <Text fontSize={12} {...look} {...textProps} />;
}

function Dot(place) {
  const { colors } = useTheme();
  return <Circle r={5} fill={colors.accent} stroke={colors.card} strokeWidth={2} {...place} />;
}

export default function BurnUpDrawing({ progress, days, geometry, pickedDay, width, height }) {
  const { colors } = useTheme();
  const lines = useChartLines();
  const { period, team } = progress;
  const { x, y, top, floor, lastDay, scope, plan, flags, done, forecast } = geometry;
  const fadeId = `fade${useId().replace(/\W/g, '')}`;
  const endX = x(period.days - 1);
  const todayX = x(period.todayIndex);
  const showsToday = period.todayIndex >= 0 && period.todayIndex < days.length;
  const inside = (left, half) => Math.min(width - half, Math.max(half, left));
  const under = height - 5;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.brand} stopOpacity={0.5} />
          <Stop offset="1" stopColor={colors.brand} stopOpacity={0.06} />
        </LinearGradient>
      </Defs>
      <Line x1={x(-1)} x2={x(lastDay)} y1={floor} y2={floor} stroke={colors.border} />
      {forecast && <Path d={forecast.range} fill={colors.blue} fillOpacity={0.16} />}
      {done && <Path d={done.area} fill={`url(#${fadeId})`} />}
      <Line x1={endX} x2={endX} y1={top - 4} y2={floor} stroke={colors.text} />
      {showsToday && (
        <Line x1={todayX} x2={todayX} y1={y(team.done)} y2={floor} stroke={colors.brand} />
      )}
      <Path d={plan} {...lines.Plan} />
      <Path d={scope} {...lines.Total} />
      {flags.map(({ id, pole, cloth, missed }) => (
        <G
          key={id}
          {...lines.Deadline}
          {...(missed && { stroke: colors.danger, fill: colors.danger })}
        >
          <Path d={pole} strokeOpacity={0.4} />
          <Path d={cloth} />
        </G>
      ))}
      {forecast && <Path d={forecast.line} {...lines.Forecast} />}
      {done && <Path d={done.line} {...lines.Done} />}
      {forecast && <Dot cx={endX} cy={y(progress.forecast.likely)} fill={colors.blue} />}
      {showsToday && <Dot cx={todayX} cy={y(team.done)} r={6} />}
      {pickedDay !== null && (
        <Line x1={x(pickedDay)} x2={x(pickedDay)} y1={top} y2={floor} stroke={colors.accent} />
      )}
      {done && days[pickedDay] && <Dot cx={x(pickedDay)} cy={y(days[pickedDay].done)} />}

      {endX > 2 * LABEL_WIDTH && (
        <Label x={x(-1)} y={top - 9}>
          {`${team.total} in all`}
        </Label>
      )}
      <EndLabel period={period} place={(half) => ({ x: inside(endX, half), y: top - 9 })} />
      {!(showsToday && todayX < 1.5 * LABEL_WIDTH) && (
        <Label x={x(-1)} y={under}>
          {shortDate(period.startDate, period.today)}
        </Label>
      )}
      {showsToday && (
        <Label bold x={inside(todayX, 19)} y={under} textAnchor="middle">
          Today
        </Label>
      )}
    </Svg>
  );
}

function EndLabel({ period, place }) {
  const { colors } = useTheme();
  const text = `End ${shortDate(period.endDate, period.today)}`;
  // SVG text cannot be measured before it is drawn; a letter is about 7 points wide.
  return (
    <Label textAnchor="middle" fill={colors.text} {...place(text.length * 3.5)}>
      {text}
    </Label>
  );
}
