import { test as baseTest, expect } from '@playwright/test';
import { createPhone } from './createPhone.js';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

export const test = baseTest.extend({
  theme: ['system', { option: true }],
  /** The simulated phone. A console error or a non-loopback request fails the test. */
  phone: [
    async ({ page, context, theme }, runTest) => {
      const phone = createPhone(page, theme);
      const failures = [];
      page.on('console', (message) => {
        if (message.type() === 'error')
          failures.push(`${message.text()} (${message.location().url})`);
      });
      page.on('pageerror', (error) => failures.push(`Uncaught ${error.stack}`));
      context.on('request', (request) => {
        const { protocol, hostname, pathname } = new URL(request.url());
        if (!protocol.startsWith('http')) return;
        if (!LOOPBACK_HOSTNAMES.includes(hostname)) failures.push(`Request to ${request.url()}`);
        if (/^\/api\/(translation|dictionary)\//.test(pathname)) phone.onlineRequests.push(request);
      });
      await runTest(phone);
      const isExpected = (failure) =>
        phone.expectedConsoleErrors.some((pattern) => pattern.test(failure));
      expect(failures.filter((failure) => !isExpected(failure))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
