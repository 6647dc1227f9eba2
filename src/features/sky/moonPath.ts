import type { MoonPhase } from '@/domain/moon';

export const MOON_RADIUS = 100;

/**
 * Returns the SVG path of the lit part of a disc centred on the origin, as seen from the northern
 * hemisphere: a half circle on the lit side, closed by the terminator's half ellipse.
 */
export function buildLitPath({ cycleFraction, illumination }: MoonPhase): string {
  const isWaxing = cycleFraction < 0.5;
  const isGibbous = illumination > 0.5;
  const terminatorRadius = (MOON_RADIUS * Math.abs(2 * illumination - 1)).toFixed(1);
  const limbSweep = isWaxing ? 1 : 0;
  const terminatorSweep = isWaxing === isGibbous ? 1 : 0;
  return [
    `M0 ${-MOON_RADIUS}`,
    `A${MOON_RADIUS} ${MOON_RADIUS} 0 0 ${limbSweep} 0 ${MOON_RADIUS}`,
    `A${terminatorRadius} ${MOON_RADIUS} 0 0 ${terminatorSweep} 0 ${-MOON_RADIUS}Z`,
  ].join(' ');
}
