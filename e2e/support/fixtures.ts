import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { startProgram } from '../../server/src/test-utils';
import { signInAs } from './app';

export { expect };
export * from './app';

export const WEB_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url));

export const test = base.extend({
  timezoneId: 'UTC',
  /** Options of `startProgram`: `test.use({ programOptions: { demo: true } })`. */
  programOptions: [{}, { option: true }],

  /** A real server with a database of its own, serving the web build. */
  async program({ programOptions }, provide) {
    const program = await startProgram({
      ...programOptions,
      env: { WEB_DIR, ...programOptions.env },
    });
    await provide(program);
    await program.stop();
  },

  /**
   * Opens the app on a new device, signed in as `member` if one is given.
   * `now` starts the device's clock at that instant; the other options are the browser context's.
   * An uncaught error in any page fails the test.
   */
  async open({ browser, program }, provide) {
    const contexts = [];
    const errors = [];
    await provide(async (member, { now, ...options } = {}) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
      contexts.push(context);
      context.on('weberror', error => errors.push(error.error()));
      if (now) await context.clock.install({ time: now });
      const page = await context.newPage();
      await page.goto(program.url);
      if (member) await signInAs(page, program, member);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});
