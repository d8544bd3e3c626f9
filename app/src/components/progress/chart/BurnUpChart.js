import { memo, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { chartGeometry } from '../../../../../core/progress/chartGeometry.js';
import { chartInWords, dayInWords } from '../../../../../core/progress/chartWords.js';
import AppText from '../../../ui/AppText.js';
import Row from '../../../ui/layout/Row.js';
import { sizes, spacing } from '../../../ui/theme.js';
import BurnUpDrawing from './BurnUpDrawing.js';
import { useChartLines } from './chartLines.js';

const HEIGHT = 164;
const KEY_LINE = 'M1.5,6H14.5';
const KEY_FLAG = 'M5,12V1h9l-3,3.5l3,3.5h-9Z';
const STEPS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider over the days: a finger, the arrow keys and a screen reader all read the same figures. */
function BurnUpChart({ progress, chart }) {
  const lines = useChartLines();
  // Starting from the width that it will have saves waiting a frame to be measured.
  const pageWidth = Math.min(useWindowDimensions().width, sizes.column);
  const [width, setWidth] = useState(pageWidth - 2 * (spacing.lg + spacing.card));
  const [touchedDay, setTouchedDay] = useState(null);
  const geometry = useMemo(
    () => chartGeometry(progress, chart, width, HEIGHT),
    [progress, chart, width],
  );
  const onChart = (day) => Math.min(geometry.lastDay, Math.max(0, day));
  const day = onChart(touchedDay ?? progress.period.todayIndex);
  const { title, figures } = dayInWords(day, chart, progress);
  const isAbsent = { Forecast: !geometry.forecast, Deadline: geometry.flags.length === 0 };
  const lineNames = Object.keys(lines).filter((name) => !isAbsent[name]);

  const handleTouch = ({ nativeEvent }) => setTouchedDay(geometry.dayAt(nativeEvent.locationX));
  const handleStep = (name) => name in STEPS && setTouchedDay(onChart(day + STEPS[name]));

  return (
    <View style={styles.chart}>
      <View
        accessible
        focusable
        role="slider"
        aria-label={chartInWords(progress)}
        aria-valuemin={0}
        aria-valuemax={geometry.lastDay}
        aria-valuenow={day}
        aria-valuetext={`${title}: ${figures.join(', ')}`}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => handleStep(nativeEvent.actionName)}
        onKeyDown={({ key }) => handleStep(key)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        style={styles.plot}
      >
        <View aria-hidden style={styles.drawing}>
          {width > 0 && (
            <BurnUpDrawing
              progress={progress}
              days={chart.days}
              geometry={geometry}
              pickedDay={touchedDay === null ? null : day}
              width={width}
              height={HEIGHT}
            />
          )}
        </View>
      </View>
      <Row aria-hidden wrap gap={2} style={styles.key}>
        {lineNames.map((name) => (
          <Row key={name} gap={spacing.xs}>
            <Svg width={16} height={12}>
              <Path d={name === 'Deadline' ? KEY_FLAG : KEY_LINE} {...lines[name]} />
            </Svg>
            <AppText variant="meta" tone="muted">
              {name}
            </AppText>
          </Row>
        ))}
      </Row>
      <AppText aria-hidden variant="meta" tone="muted" center>
        <AppText variant="meta" bold>
          {title}
        </AppText>
        {` · ${figures.join(' · ')}`}
      </AppText>
    </View>
  );
}

export default memo(BurnUpChart);

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  plot: { height: HEIGHT, userSelect: 'none' },
  // Touches must land on the plot, so that their position is measured from its edge.
  drawing: { position: 'absolute', pointerEvents: 'none' },
  key: { justifyContent: 'space-evenly', columnGap: spacing.sm },
});
