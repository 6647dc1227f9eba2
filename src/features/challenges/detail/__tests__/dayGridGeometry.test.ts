import { getCellCenter, getGridLayout, GRID_WIDTH } from '../dayGridGeometry';

const DURATIONS = Array.from({ length: 365 }, (_, index) => index + 1);

it('is never taller than half its width', () => {
  expect(DURATIONS.filter((days) => getGridLayout(days).height > GRID_WIDTH / 2)).toEqual([]);
});

it('has room for the last day of every duration', () => {
  const overflowingDurations = DURATIONS.filter((days) => {
    const grid = getGridLayout(days);
    const { x, y } = getCellCenter(grid, days);
    return x + grid.cellSize / 2 > GRID_WIDTH || y + grid.cellSize / 2 > grid.height;
  });
  expect(overflowingDurations).toEqual([]);
});
