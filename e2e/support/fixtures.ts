import { test as baseTest, expect } from '@playwright/test';
import { serveDirectory } from '../../scripts/serveDirectory';

export const NOAA_ORIGIN = 'https://services.swpc.noaa.gov';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

function buildNoaaPayload(url) {
  const timeTag = new Date().toISOString();
  return url.includes('k-index')
    ? [{ time_tag: timeTag.slice(0, 19), Kp: 4.33 }]
    : [
        ['time_tag', 'speed', 'density'],
        [timeTag, 512.3, 6.1],
      ];
}

export const test = baseTest.extend({
  baseURL: async ({ baseURL }, provide) => {
    const server = baseURL ? null : await serveDirectory('dist/web');
    await provide(baseURL ?? server.url);
    server?.close();
  },

  /** Every request to another host. NOAA's are answered here and the rest are aborted. */
  externalRequests: [
    async ({ context }, provide) => {
      const requests = [];
      await context.route(
        (url) => url.protocol.startsWith('http') && !LOOPBACK_HOSTNAMES.includes(url.hostname),
        (route, request) => {
          requests.push(request);
          if (!request.url().startsWith(NOAA_ORIGIN)) return route.abort();
          return route.fulfill({ json: buildNoaaPayload(request.url()) });
        },
      );
      await provide(requests);
    },
    { auto: true },
  ],

  /** Fails any test that ends with an error or a warning in this list. */
  consoleProblems: [
    async ({ context }, provide) => {
      const messages = [];
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      context.on('weberror', (webError) => messages.push(webError.error().message));
      await provide(messages);
      expect(messages).toEqual([]);
    },
    { auto: true },
  ],
});
