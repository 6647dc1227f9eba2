import { formatCount } from './text';
import { splitDuration } from './time';

/** The two largest units: "17d 13h", "4h 12m" or "12m". */
export function formatExactDuration(durationMs: number): string {
  const { days, hours, minutes } = splitDuration(durationMs);
  if (days > 0) return `${days}d ${hours}h`;
  if (hours > 0) return `${hours}h ${minutes}m`;
  return minutes > 0 ? `${minutes}m` : '<1m';
}

/** The largest unit, in words: "12 days", "4 hours" or "12 minutes". */
export function formatDurationInWords(durationMs: number): string {
  const { days, hours, minutes } = splitDuration(durationMs);
  if (days > 0) return formatCount(days, 'day');
  if (hours > 0) return formatCount(hours, 'hour');
  return minutes > 0 ? formatCount(minutes, 'minute') : 'less than a minute';
}
