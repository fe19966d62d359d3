import { expect } from '@playwright/test';
import axe from 'axe-core';

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });
export const choice = (scope, name) =>
  scope.getByRole('radio', { name, exact: typeof name === 'string' });
export const field = (scope, name) =>
  scope.getByRole('textbox', { name, exact: typeof name === 'string' });
// Other tabs, covered screens and parts laid out ahead are in the page too. These leave them out.
const shownOf = locator =>
  locator.filter({ visible: true }).locator('xpath=self::*[not(ancestor-or-self::*[@inert])]');
export const text = (scope, words) =>
  shownOf(scope.getByText(words, { exact: typeof words === 'string' }));
export const part = (scope, testId) => shownOf(scope.getByTestId(testId));
export const labelled = (scope, label) => shownOf(scope.getByLabel(label, { exact: true }));

/** Goes to a tab, and to one of its panes. */
export async function openTab(page, tab, pane) {
  await page.getByRole('tab', { name: tab }).click();
  if (pane) await choice(page, pane).click();
}

/** Signs in through the screen, with the code from the mail. */
export async function signInAs(page, program, { email }) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send me a code').click();
  await expect(field(page, 'Code')).toBeVisible();
  const shown = text(page, /Your code is \d{6}/);
  const code = (await shown.count())
    ? (await shown.innerText()).match(/\d{6}/)[0]
    : program.latestCode(email);
  await field(page, 'Code').fill(code);
  await button(page, 'Sign in').click();
  await expect(field(page, 'Code')).toBeHidden();
}

const offlineBar = page => text(page, 'Offline').first();

export async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(offlineBar(page)).toBeVisible();
}

export async function goOnline(page) {
  await page.context().setOffline(false);
  await expect(offlineBar(page)).toBeHidden();
}

/**
 * Kills the app and opens it again with no signal. A phone has its code on board, so the page's
 * own files are still served. Returns the function that brings the signal back.
 */
export async function restartOffline(page) {
  let connected = false;
  const isCall = request => ['xhr', 'fetch'].includes(request.resourceType());
  await page.route('**/*', route =>
    connected || !isCall(route.request()) || route.request().url().endsWith('.wasm')
      ? route.continue()
      : route.abort('internetdisconnected'),
  );
  await page.context().setOffline(false);
  await page.reload();
  await expect(offlineBar(page)).toBeVisible();
  return async () => {
    connected = true;
    await page.context().setOffline(true);
    await goOnline(page);
  };
}

/** Counts what the page itself saw during `task`: each tap, and each value typed into a field. */
export async function countActions(page, task) {
  await page.evaluate(() => {
    window.actions = new Set();
    const count = event => {
      const last = [...window.actions].at(-1);
      const isSameValue = [event, last].every(
        each => each?.type === 'input' && each.target === event.target,
      );
      if (!isSameValue) window.actions.add(event);
    };
    for (const type of ['pointerdown', 'input']) document.addEventListener(type, count, true);
  });
  await task();
  return page.evaluate(() => window.actions.size);
}

/** Fails on anything that axe-core rates serious or critical. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => ({ id, nodes: nodes.map(node => node.html.slice(0, 200)) }));
  expect(serious).toEqual([]);
}
