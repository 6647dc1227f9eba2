import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILIES } from '@/components/fonts';
import { usePalette } from '@/components/themeContext';
import { formatCount } from '@/core/text';
import { buildSquaresPath, getCellCenter, getGridLayout, GRID_WIDTH } from './dayGridGeometry';

const STROKE_WIDTH = 1.5;

interface DayGridProps {
  durationDays: number;
  keptDayCount: number;
  /** Null once the challenge has ended. */
  currentDay: number | null;
  /** The last day that the best earlier attempt kept, or 0. */
  bestDay: number;
  noteDays: number[];
}

function describeGrid({
  durationDays,
  keptDayCount,
  currentDay,
  bestDay,
  noteDays,
}: DayGridProps): string {
  const sentences = [`${keptDayCount} of ${formatCount(durationDays, 'day')} kept.`];
  if (currentDay !== null) sentences.push(`Now on day ${currentDay}.`);
  if (bestDay > 0) sentences.push(`Best earlier attempt: ${formatCount(bestDay, 'day')}.`);
  if (noteDays.length > 0) sentences.push(`Notes on ${formatCount(noteDays.length, 'day')}.`);
  return sentences.join(' ');
}

/** States differ in shape as well as colour: solid, outlined, small, dashed and dotted. */
export function DayGrid(props: DayGridProps): ReactElement {
  const { durationDays, keptDayCount, currentDay, bestDay, noteDays } = props;
  const palette = usePalette();
  const grid = getGridLayout(durationDays);
  const days = Array.from({ length: durationDays }, (_, index) => index + 1);
  const upcomingSize = grid.hasDayNumbers ? grid.cellSize : grid.cellSize * 0.7;
  const isSolid = (day: number): boolean => day <= keptDayCount && day !== bestDay;
  const viewWidth = GRID_WIDTH + 2 * STROKE_WIDTH;
  const viewHeight = grid.height + 2 * STROKE_WIDTH;

  function buildCellsPath(cellDays: number[], size: number): string {
    return buildSquaresPath(
      cellDays.map((day) => getCellCenter(grid, day)),
      size,
    );
  }

  function buildDotsPath(dotDays: number[]): string {
    const offset = grid.hasDayNumbers ? grid.cellSize * 0.32 : 0;
    const centers = dotDays
      .map((day) => getCellCenter(grid, day))
      .map(({ x, y }) => ({ x: x + offset, y: y - offset }));
    return buildSquaresPath(centers, 4, 2);
  }

  function getNumberColor(day: number): string {
    if (isSolid(day)) return palette.onBrand;
    if (day === currentDay) return palette.brand;
    return day === bestDay ? palette.amber : palette.secondaryText;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeGrid(props)}
      style={{ aspectRatio: viewWidth / viewHeight }}
    >
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`${-STROKE_WIDTH} ${-STROKE_WIDTH} ${viewWidth} ${viewHeight}`}
      >
        <Path
          d={buildCellsPath(days.slice(keptDayCount), upcomingSize)}
          fill={grid.hasDayNumbers ? palette.fill : palette.outline}
        />
        {bestDay > 0 && (
          <Path
            d={buildCellsPath(
              [bestDay],
              grid.cellSize + (bestDay === currentDay ? STROKE_WIDTH : 0),
            )}
            fill={palette.amberTint}
            stroke={palette.amber}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[3, 2]}
          />
        )}
        <Path d={buildCellsPath(days.filter(isSolid), grid.cellSize)} fill={palette.brand} />
        {currentDay !== null && (
          <Path
            d={buildCellsPath([currentDay], grid.cellSize - STROKE_WIDTH)}
            fill={palette.brandTint}
            stroke={palette.brand}
            strokeWidth={STROKE_WIDTH}
          />
        )}
        <Path d={buildDotsPath(noteDays.filter(isSolid))} fill={palette.onBrand} />
        <Path d={buildDotsPath(noteDays.filter((day) => !isSolid(day)))} fill={palette.brand} />
        {grid.hasDayNumbers &&
          days.map((day) => {
            const { x, y } = getCellCenter(grid, day);
            const fontSize = Math.min(12, grid.cellSize * 0.55);
            return (
              <SvgText
                key={day}
                x={x}
                y={y + fontSize / 3}
                textAnchor="middle"
                fontFamily={FONT_FAMILIES.semiBold}
                fontSize={fontSize}
                fill={getNumberColor(day)}
              >
                {day}
              </SvgText>
            );
          })}
      </Svg>
    </View>
  );
}
