import { test as base, expect } from '@playwright/test';
import { Driver } from './driver';

const LOCAL = /^(data:|blob:|(http|ws):\/\/(localhost|127\.0\.0\.1):)/;

/** Every test that uses `app` also fails on a console error, or on a request beyond localhost. */
export const test = base.extend<{ app: Driver; expectedErrors: RegExp | null }>({
  expectedErrors: [null, { option: true }],
  async app({ page, context, expectedErrors }, run) {
    const errors = [];
    const requests = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('websocket', (socket) => requests.push(socket.url()));
    context.on('request', (request) => requests.push(request.url()));

    // Without these APIs, React's development build skips its profiling. Its warnings are unaffected.
    await context.addInitScript(() => {
      delete console.timeStamp;
      delete console.createTask;
    });

    await run(new Driver(page));

    expect(errors.filter((error) => !expectedErrors?.test(error))).toEqual([]);
    expect(requests).not.toEqual([]);
    expect(requests.filter((url) => !LOCAL.test(url))).toEqual([]);
  },
});

export { expect };

export const inLine = (...lasts: number[]) => lasts.map((last) => `192.168.1.${last}`);
