import { button, expect, openTab, test, text } from './support/fixtures';
import { banner, BENCH, loads, logButton, patientWithPlan, startBench } from './support/training';

/** Gives every done row and banner that has been in view since, however briefly. */
async function watchShown(page) {
  await page.evaluate(() => {
    window.shown = new Set();
    new MutationObserver(() => {
      for (const part of document.querySelectorAll('[aria-label^="Set "], [aria-live] button')) {
        if (part.checkVisibility({ opacityProperty: true })) {
          window.shown.add(part.ariaLabel ?? part.textContent);
        }
      }
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  return () => page.evaluate(() => [...window.shown]);
}

/** Keeps the app's writes waiting behind a transaction, until the result is called. */
async function holdStorage(page) {
  await page.evaluate(async () => {
    const opening = indexedDB.open('coachfit');
    await new Promise(resolve => (opening.onsuccess = resolve));
    const [name] = opening.result.objectStoreNames;
    const store = opening.result.transaction(name, 'readwrite').objectStore(name);
    const keepBusy = () => window.isReleased || (store.count().onsuccess = keepBusy);
    keepBusy();
  });
  return () => page.evaluate(() => (window.isReleased = true));
}

test('a best laid out ahead cannot be seen or reached until its set is logged', async ({
  program,
  open,
}) => {
  const { page } = await startBench({ program, open });
  await logButton(page).click();
  await button(page, 'Increase Weight').click();
  const ahead = page.locator('[aria-label^="Set 2:"], button:has-text("New personal best")');
  const states = () =>
    ahead.evaluateAll(controls =>
      controls.map(control => {
        control.focus();
        return [control.checkVisibility({ opacityProperty: true }), control.matches(':focus')];
      }),
    );
  await expect.poll(states).toEqual(Array(2).fill([false, false]));
  // The header beneath the unseen banner still takes taps.
  await button(page, 'Workout options').click({ trial: true });

  await logButton(page).click();
  await expect.poll(states).toEqual(Array(2).fill([true, true]));
  await expect(button(banner(page), /New personal best/)).toBeInViewport({ ratio: 1 });
});

test('slow storage shows the set that was logged, never what was entered meanwhile', async ({
  program,
  open,
}) => {
  const { patient, page } = await startBench({ program, open });
  await button(page, 'Log set 1').click();
  await expect(button(page, 'Skip the rest')).toBeVisible();
  const [shown, release] = [await watchShown(page), await holdStorage(page)];
  await button(page, 'Log set 2').click();
  await button(page, 'Increase Weight').click();
  await expect(page.getByText('New personal best')).toBeAttached();
  expect(await shown()).toEqual(['Set 1: 100 kg × 5']);

  await release();
  await expect(button(page, 'Log set 3')).toBeVisible();
  expect(await shown()).toEqual(['Set 1: 100 kg × 5', 'Set 2: 100 kg × 5']);
  await expect.poll(() => loads(patient)).toEqual([100, 100]);
});

test('a first set is not shown beating a workout that began after its own', async ({
  program,
  open,
}) => {
  const patient = await patientWithPlan(program, { Push: [BENCH] });
  const minutesAgo = minutes => new Date(Date.now() - minutes * 60_000).toISOString();
  await patient.push([
    {
      type: 'workoutLog',
      id: 'open',
      data: { title: 'Push', startedAt: minutesAgo(10), status: 'draft', exercises: [BENCH] },
    },
    { type: 'workoutLog', id: 'later', data: { startedAt: minutesAgo(5), status: 'completed' } },
    {
      type: 'setLog',
      id: 'set',
      data: {
        workoutLogId: 'later',
        exerciseId: BENCH.exerciseId,
        setIndex: 0,
        reps: 5,
        loadKg: 80,
      },
    },
  ]);
  const page = await open(patient);
  await openTab(page, 'Nutrition');
  await button(page, 'Resume Push').click();
  await expect(button(page, 'Log set 1')).toBeVisible();
  await expect(text(page, /This would be a best/)).toBeHidden();
  const shown = await watchShown(page);
  await button(page, 'Log set 1').click();
  await expect(button(page, 'Log set 2')).toBeVisible();
  expect(await shown()).toEqual(['Set 1: 100 kg × 5']);
});
