import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { App } from './app';

interface Fixtures {
  /** Loopback servers of the test's own that the app may call. */
  allowedOrigins: Set<string>;
  watch: (context: BrowserContext) => Promise<void>;
  app: App;
  /** The app in another browser profile, as on a second phone. */
  newApp: (options?: BrowserContextOptions) => Promise<App>;
}

/** Fails on any uncaught error, and on any request that leaves the app's origin. */
export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  baseURL: async ({}, provide) => provide(process.env.APP_ORIGIN),

  allowedOrigins: async ({ baseURL }, provide) => provide(new Set([baseURL!])),

  watch: async ({ allowedOrigins }, provide) => {
    const faults: string[] = [];
    const leaves = (url: URL) =>
      /^(http|ws)/.test(url.protocol) && !allowedOrigins.has(url.origin);
    await provide(async (context) => {
      context.on('weberror', (error) =>
        faults.push(`uncaught: ${error.error().stack}`)
      );
      context.on('page', (page) =>
        page.on('websocket', (socket) => faults.push(`socket: ${socket.url()}`))
      );
      await context.route(leaves, (route) => {
        faults.push(`request: ${route.request().url()}`);
        return route.abort();
      });
    });
    expect(faults).toEqual([]);
  },

  context: async ({ context, watch }, provide) => {
    await watch(context);
    await provide(context);
  },

  app: async ({ page }, provide) => provide(new App(page)),

  newApp: async ({ browser, watch }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await watch(context);
      return new App(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
