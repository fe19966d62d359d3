import { button, choice } from './app';

/**
 * From the Clients tab, opens a client by name and shows one of their panes:
 * History, Plans, Bests, Nutrition, Measurements, Goals, Photos or Schedule.
 */
export async function openClient(page, name, pane) {
  await page.getByRole('button', { name }).click();
  await button(page, 'Profile').waitFor();
  if (pane) await choice(page, pane).click();
}
