/** The grid's width in SVG units. One unit is about one point on a 390-point screen. */
export const GRID_WIDTH = 330;

export interface GridLayout {
  columnCount: number;
  /** The distance between the centres of neighbouring cells. */
  pitch: number;
  cellSize: number;
  height: number;
  hasDayNumbers: boolean;
}

export interface Point {
  x: number;
  y: number;
}

const MAX_DAYS_IN_LARGE_CELLS = 50;
const MAX_NUMBERED_DAYS = 99;

function getColumnCount(durationDays: number): number {
  // An eleventh column keeps day 21, for example, from having a row to itself.
  if (durationDays <= MAX_DAYS_IN_LARGE_CELLS) return durationDays % 10 === 1 ? 11 : 10;
  return durationDays <= MAX_NUMBERED_DAYS ? 15 : 30;
}

/** Longer challenges get more columns, so the grid is never taller than half its width. */
export function getGridLayout(durationDays: number): GridLayout {
  const columnCount = getColumnCount(durationDays);
  const pitch = GRID_WIDTH / columnCount;
  return {
    columnCount,
    pitch,
    cellSize: Math.floor(pitch * 0.88),
    height: Math.ceil(durationDays / columnCount) * pitch,
    hasDayNumbers: durationDays <= MAX_NUMBERED_DAYS,
  };
}

export function getCellCenter({ columnCount, pitch }: GridLayout, dayNumber: number): Point {
  const index = dayNumber - 1;
  return {
    x: ((index % columnCount) + 0.5) * pitch,
    y: (Math.floor(index / columnCount) + 0.5) * pitch,
  };
}

/** Returns one SVG path with a rounded square at each of `centers`, so 365 cells are one element. */
export function buildSquaresPath(centers: Point[], size: number, radius = size / 5): string {
  const edge = size - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  const outline = [
    `h${edge}${arc} ${radius} ${radius}`,
    `v${edge}${arc} ${-radius} ${radius}`,
    `h${-edge}${arc} ${-radius} ${-radius}`,
    `v${-edge}${arc} ${radius} ${-radius}z`,
  ].join('');
  return centers.map(({ x, y }) => `M${x - edge / 2} ${y - size / 2}${outline}`).join('');
}
