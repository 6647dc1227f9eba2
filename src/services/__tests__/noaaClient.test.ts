import * as fc from 'fast-check';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { runInThisContext } from 'node:vm';

import { createFakeClock } from '@test/fakeClock';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';

import { createNoaaClient } from '../noaaClient';

// jest-expo replaces the sandbox's fetch with a stub; the main context still has Node's.
const nodeFetch: typeof fetch = runInThisContext('fetch');

const KP_PATH = '/products/noaa-planetary-k-index.json';
const PROPAGATED_PATH = '/products/geospace/propagated-solar-wind-1-hour.json';
const RTSW_PATH = '/json/rtsw/rtsw_wind_1m.json';

const NOW = Date.parse('2026-03-10T12:05:00Z');

const KP_ROWS = [{ time_tag: '2026-03-10T09:00:00', Kp: 4.33, station_count: 8 }];
const PROPAGATED_ROWS = [
  ['time_tag', 'speed', 'density', 'propagated_time_tag'],
  ['2026-03-10T12:00:00Z', 410.5, 3.2, '2026-03-10T12:55:00Z'],
];
const RTSW_ROW = {
  time_tag: '2026-03-10T12:02:00',
  active: true,
  proton_speed: 520.1,
  proton_density: 7.4,
};
const RTSW_ROWS = [{ ...RTSW_ROW, time_tag: '2026-03-10T12:03:00', active: false }, RTSW_ROW];

const EXPECTED_KP = { kp: 4.33, kpTime: Date.parse('2026-03-10T09:00:00Z') };
const PROPAGATED_WIND = { windSpeed: 410.5, windDensity: 3.2, windTime: NOW - 5 * MINUTE_MS };
const RTSW_WIND = { windSpeed: 520.1, windDensity: 7.4, windTime: NOW - 3 * MINUTE_MS };

const handlers = new Map<string | undefined, (response: ServerResponse) => void>();
const server = createServer((request, response) => handlers.get(request.url)?.(response));
const fetchSpy = jest.fn(nodeFetch);
const clock = createFakeClock(NOW);

function serveBody(path: string, body: string) {
  handlers.set(path, (response) => response.end(body));
}

function serveStatus(path: string, statusCode: number) {
  handlers.set(path, (response) => response.writeHead(statusCode).end());
}

/** Resolves with the unanswered response once `path` is requested. */
function holdResponse(path: string) {
  return new Promise<ServerResponse>((resolve) => handlers.set(path, resolve));
}

function getSpaceWeather(timeoutMs?: number) {
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return createNoaaClient(clock, { baseUrl, timeoutMs }).getSpaceWeather();
}

beforeAll(async () => {
  globalThis.fetch = fetchSpy;
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

beforeEach(() => {
  fetchSpy.mockReset().mockImplementation(nodeFetch);
  clock.setNow(NOW);
  serveBody(KP_PATH, JSON.stringify(KP_ROWS));
  serveBody(PROPAGATED_PATH, JSON.stringify(PROPAGATED_ROWS));
  serveBody(RTSW_PATH, JSON.stringify(RTSW_ROWS));
});

afterEach(() => {
  jest.useRealTimers();
});

afterAll(async () => {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
});

describe('getSpaceWeather', () => {
  it('returns Kp, the propagated wind and the time of the fetch', async () => {
    expect(await getSpaceWeather()).toEqual({ ...EXPECTED_KP, ...PROPAGATED_WIND, fetchedAt: NOW });
  });

  it('requests Kp and wind concurrently', async () => {
    const responses = Promise.all([holdResponse(KP_PATH), holdResponse(PROPAGATED_PATH)]);
    const weather = getSpaceWeather();

    const [kpResponse, windResponse] = await responses;
    kpResponse.end(JSON.stringify(KP_ROWS));
    windResponse.end(JSON.stringify(PROPAGATED_ROWS));

    expect(await weather).toMatchObject({ ...EXPECTED_KP, ...PROPAGATED_WIND });
  });

  it('omits credentials from every request', async () => {
    serveStatus(PROPAGATED_PATH, 404);

    await getSpaceWeather();

    expect(fetchSpy.mock.calls.map(([, init]) => init?.credentials)).toEqual([
      'omit',
      'omit',
      'omit',
    ]);
  });

  it.each([404, 500])('rejects when the Kp feed returns status %d', async (statusCode) => {
    serveStatus(KP_PATH, statusCode);

    await expect(getSpaceWeather()).rejects.toThrow(`status ${statusCode}`);
  });

  it('aborts the wind request when the Kp feed fails', async () => {
    serveStatus(KP_PATH, 404);
    handlers.delete(PROPAGATED_PATH);

    await expect(getSpaceWeather()).rejects.toThrow();

    const windCall = fetchSpy.mock.calls.find(([url]) => String(url).endsWith(PROPAGATED_PATH));
    expect(windCall?.[1]?.signal?.aborted).toBe(true);
  });
});

describe('rtsw fallback', () => {
  it('is not requested while the propagated feed has a row from the last hour', async () => {
    clock.setNow(PROPAGATED_WIND.windTime + HOUR_MS);

    await getSpaceWeather();

    expect(fetchSpy).not.toHaveBeenCalledWith(
      expect.stringContaining(RTSW_PATH),
      expect.anything(),
    );
  });

  it.each([
    ['returns 404', () => serveStatus(PROPAGATED_PATH, 404)],
    ['has only a header', () => serveBody(PROPAGATED_PATH, JSON.stringify([PROPAGATED_ROWS[0]]))],
    ['is unparseable', () => serveBody(PROPAGATED_PATH, '<html></html>')],
    ['drops the connection', () => handlers.set(PROPAGATED_PATH, (response) => response.destroy())],
    ['is over an hour old', () => clock.setNow(PROPAGATED_WIND.windTime + HOUR_MS + 1)],
  ])('is used when the propagated feed %s', async (_description, arrangeFailure) => {
    arrangeFailure();

    expect(await getSpaceWeather()).toMatchObject(RTSW_WIND);
  });

  it('keeps an outdated propagated row when rtsw fails', async () => {
    clock.advanceBy(2 * HOUR_MS);
    serveStatus(RTSW_PATH, 404);

    expect(await getSpaceWeather()).toMatchObject(PROPAGATED_WIND);
  });

  it('keeps an outdated propagated row when rtsw is older', async () => {
    clock.advanceBy(2 * HOUR_MS);
    serveBody(RTSW_PATH, JSON.stringify([{ ...RTSW_ROW, time_tag: '2026-03-09T12:00:00' }]));

    expect(await getSpaceWeather()).toMatchObject(PROPAGATED_WIND);
  });

  it('rejects when both wind feeds fail', async () => {
    serveStatus(PROPAGATED_PATH, 404);
    serveStatus(RTSW_PATH, 404);

    await expect(getSpaceWeather()).rejects.toThrow('status 404');
  });
});

describe('timeout', () => {
  const SHORT_TIMEOUT_MS = 100;

  it('rejects when a feed stalls before its headers', async () => {
    handlers.delete(KP_PATH);

    await expect(getSpaceWeather(SHORT_TIMEOUT_MS)).rejects.toThrow('timed out');
  });

  it('rejects when a feed stalls in its body', async () => {
    handlers.set(PROPAGATED_PATH, (response) => response.write('[["time_tag",'));

    await expect(getSpaceWeather(SHORT_TIMEOUT_MS)).rejects.toThrow('timed out');
  });

  it('rejects when text() ignores the abort, as on Android', async () => {
    fetchSpy.mockResolvedValue({ status: 200, text: () => new Promise(() => {}) } as Response);

    await expect(getSpaceWeather(SHORT_TIMEOUT_MS)).rejects.toThrow('timed out');
  });

  it('applies one 10 s limit to the propagated feed and its fallback together', async () => {
    jest.useFakeTimers();
    // Every feed returns the Kp rows after 6 s, so the fallback would finish after 12 s.
    const response = { status: 200, text: async () => JSON.stringify(KP_ROWS) } as Response;
    fetchSpy.mockImplementation(
      () => new Promise((resolve) => setTimeout(() => resolve(response), 6 * SECOND_MS)),
    );
    const onRejected = jest.fn();
    getSpaceWeather().catch(onRejected);

    await jest.advanceTimersByTimeAsync(10 * SECOND_MS - 1);
    expect(onRejected).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onRejected).toHaveBeenCalledWith(
      new Error('The NOAA requests timed out after 10000 ms.'),
    );
  });
});

describe('corrupt responses', () => {
  // JSON.stringify drops an object's field whose value is undefined.
  const invalidValue = fc.constantFrom<unknown>(
    undefined,
    null,
    false,
    '',
    'n/a',
    -9999,
    1e9,
    [],
    {},
  );

  function createCorruptValueArbitrary(value: unknown): fc.Arbitrary<unknown> {
    let sameShape: fc.Arbitrary<unknown>;
    if (Array.isArray(value)) {
      sameShape = fc.tuple(...value.map(createCorruptValueArbitrary));
    } else if (typeof value === 'object' && value !== null) {
      const fields = Object.entries(value).map(([key, field]) => [
        key,
        createCorruptValueArbitrary(field),
      ]);
      sameShape = fc.record(Object.fromEntries(fields));
    } else {
      sameShape = fc.constantFrom(value, String(value));
    }
    return fc.oneof({ arbitrary: sameShape, weight: 15 }, { arbitrary: invalidValue, weight: 1 });
  }

  function createCorruptBodyArbitrary(rows: unknown[]): fc.Arbitrary<string> {
    const body = JSON.stringify(rows);
    const retyped = createCorruptValueArbitrary(rows).map((value) => JSON.stringify(value) ?? '');
    const truncated = fc.nat(body.length - 1).map((length) => body.slice(0, length));
    return fc.oneof({ arbitrary: retyped, weight: 5 }, { arbitrary: truncated, weight: 1 });
  }

  it('returns the complete readings of intact rows, or rejects', async () => {
    const validOutcomes = [
      { ...EXPECTED_KP, ...PROPAGATED_WIND, fetchedAt: NOW },
      { ...EXPECTED_KP, ...RTSW_WIND, fetchedAt: NOW },
      'rejected',
    ];
    const outcomes: unknown[] = [];

    await fc.assert(
      fc.asyncProperty(
        createCorruptBodyArbitrary(KP_ROWS),
        createCorruptBodyArbitrary(PROPAGATED_ROWS),
        createCorruptBodyArbitrary(RTSW_ROWS),
        async (kpBody, propagatedBody, rtswBody) => {
          serveBody(KP_PATH, kpBody);
          serveBody(PROPAGATED_PATH, propagatedBody);
          serveBody(RTSW_PATH, rtswBody);

          const outcome = await getSpaceWeather().catch(() => 'rejected');

          expect(validOutcomes).toContainEqual(outcome);
          outcomes.push(outcome);
        },
      ),
      { seed: 20260310, numRuns: 100 },
    );

    // Guards against generators that only ever produce rejections.
    expect(outcomes).toEqual(expect.arrayContaining(validOutcomes));
  });
});
