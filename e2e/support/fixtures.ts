import { test as base, expect } from '@playwright/test';
import { Phone } from './phone';

export { expect };

/** Every test fails on a console error, or on a request that leaves the app. */
export const test = base.extend({
  phone: [
    async ({ page, context, baseURL }, provide) => {
      const faults = [];
      const watch = url => {
        const { protocol, host } = new URL(url);
        const local =
          ['blob:', 'data:'].includes(protocol) ||
          host === new URL(baseURL).host;
        if (!local) faults.push(`Request to ${url}`);
      };
      context.on('request', request => watch(request.url()));
      page.on('websocket', socket => watch(socket.url()));
      page.on('pageerror', error => faults.push(error.stack));
      page.on('console', message => {
        if (message.type() === 'error') faults.push(message.text());
      });
      await provide(new Phone(page));
      expect(faults).toEqual([]);
    },
    { auto: true }
  ]
});
