import { HOUR_MS, SECOND_MS, type Timestamp } from '@/core/time';
import type { SpaceWeather } from '@/domain/spaceWeather';

import type { Clock } from './clock';
import { parseKpFeed, parseWindFeed, type WindReading } from './noaaFeed';

export interface SpaceWeatherService {
  /** Resolves with every field present and valid, or rejects. */
  getSpaceWeather: () => Promise<SpaceWeather>;
}

interface NoaaClientOptions {
  /** The origin of the feeds, without a trailing slash. */
  baseUrl?: string;
  /** The limit for all the requests of one `getSpaceWeather` call together. */
  timeoutMs?: number;
}

interface RequestContext {
  baseUrl: string;
  signal: AbortSignal;
}

const DEFAULT_BASE_URL = 'https://services.swpc.noaa.gov';
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

const KP_PATH = '/products/noaa-planetary-k-index.json';
const PROPAGATED_WIND_PATH = '/products/geospace/propagated-solar-wind-1-hour.json';
const RTSW_WIND_PATH = '/json/rtsw/rtsw_wind_1m.json';

const PROPAGATED_WIND_MAX_AGE_MS = HOUR_MS;

async function fetchFeed(path: string, { baseUrl, signal }: RequestContext): Promise<string> {
  // The native fetch sends cookies unless told otherwise.
  const response = await fetch(`${baseUrl}${path}`, { credentials: 'omit', signal });
  if (response.status !== 200) throw new Error(`GET ${path} returned status ${response.status}.`);
  return response.text();
}

/**
 * Reads the propagated feed (7 kB), and the rtsw feed (2.7 MB) only when that fails or is outdated.
 * An outdated reading is still returned when the rtsw feed has no newer one.
 */
async function fetchWind(context: RequestContext, now: Timestamp): Promise<WindReading> {
  const propagated = await fetchFeed(PROPAGATED_WIND_PATH, context)
    .then(parseWindFeed)
    .catch(() => null);
  if (propagated !== null && now - propagated.time <= PROPAGATED_WIND_MAX_AGE_MS) return propagated;

  try {
    const rtsw = parseWindFeed(await fetchFeed(RTSW_WIND_PATH, context));
    return propagated !== null && propagated.time > rtsw.time ? propagated : rtsw;
  } catch (error) {
    if (propagated === null) throw error;
    return propagated;
  }
}

export function createNoaaClient(
  clock: Clock,
  { baseUrl = DEFAULT_BASE_URL, timeoutMs = DEFAULT_TIMEOUT_MS }: NoaaClientOptions = {},
): SpaceWeatherService {
  async function getSpaceWeather(): Promise<SpaceWeather> {
    const controller = new AbortController();
    const context = { baseUrl, signal: controller.signal };

    // An abort alone is not enough: on Android, expo/fetch never settles an aborted text().
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      timeoutId = setTimeout(
        () => reject(new Error(`The NOAA requests timed out after ${timeoutMs} ms.`)),
        timeoutMs,
      );
    });

    try {
      const readings = Promise.all([
        fetchFeed(KP_PATH, context).then(parseKpFeed),
        fetchWind(context, clock.getNow()),
      ]);
      const [kpReading, windReading] = await Promise.race([readings, timeout]);
      return {
        kp: kpReading.kp,
        kpTime: kpReading.time,
        windSpeed: windReading.speed,
        windDensity: windReading.density,
        windTime: windReading.time,
        fetchedAt: clock.getNow(),
      };
    } finally {
      clearTimeout(timeoutId);
      // Cancels whatever is still in flight after a timeout or the failure of one feed.
      controller.abort();
    }
  }

  return { getSpaceWeather };
}
