import { readFileSync } from 'node:fs';
import { strongFile } from '../server/src/transfer/__tests__/files';
import { button, choice, expect, expectAccessible, part, test, text } from './support/fixtures';
import { pickExercise } from './support/training';
import { logLift, patientWithPlan } from './support/training';

async function chooseFile(page, name, content) {
  await button(page, 'Settings').click();
  await button(page, /^Import history/).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('a patient imports past workouts, and then earns a best against them', async ({
  program,
  open,
}) => {
  const bench = { exerciseId: 'ex-bench-press', targetSets: 3, targetReps: 5 };
  const patient = await patientWithPlan(program, { Push: [bench] });
  const page = await open(patient);
  await chooseFile(
    page,
    'strong.csv',
    strongFile(
      ['2024-01-15', 'Bench Press (Barbell)', 95, 5],
      ['2024-01-22', 'Bench Press (Barbell)', 100, 5],
      ['2024-01-22', 'Kniebeuge', 80, 5],
      ['2024-01-22', 'Kniebeuge', 8000, 5],
    ),
  );

  await expect(button(page, 'Continue')).toBeDisabled();
  await choice(page, 'Kilograms').click();
  await button(page, 'Continue').click();

  await expect(text(page, 'Counts as Bench Press')).toBeVisible();
  await expect(text(page, '1 row skipped')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Kniebeuge/).click();
  await pickExercise(page, 'Squat');
  await expect(text(page, 'Counts as Squat')).toBeVisible();
  await button(page, /^Kniebeuge/).click();
  await button(page, 'Count as another exercise').click();
  await button(page.getByRole('dialog'), /^Goblet Squat/).click();
  await expect(text(page, 'Counts as Goblet Squat')).toBeVisible();
  await button(page, 'Import 3 sets').click();
  await expect(text(page, '3 sets imported')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Back').click();

  const banner = part(page, 'best-banner');
  await expect(banner).toBeHidden();
  await button(page, 'Start workout').click();
  // With nothing imported, this first set would only be a baseline.
  await logLift(page, 102.5);
  await expect(banner).toContainText('New personal best');
  await expect(banner).toContainText('100 kg');
});

test('a patient matches translated columns, exports the result and undoes the import', async ({
  program,
  open,
}) => {
  const patient = await program.addPatient();
  const page = await open(patient);
  await chooseFile(
    page,
    'Gewicht.csv',
    '\ufeffDatum;Gewicht (kg)\r\n01.02.2024;82,5\r\n08.02.2024;81,9\r\n',
  );

  await expect(button(page, 'Continue')).toBeDisabled();
  await expectAccessible(page);
  await button(page, /^Gewicht/).click();
  await choice(page, 'Weight').click();
  await button(page, 'Continue').click();
  await choice(page, 'The day').click();
  await button(page, 'Continue').click();
  await expect(text(page, '81.9 kg')).toBeVisible();
  await button(page, 'Import 2 readings').click();
  await button(page, 'Done').click();

  const download = page.waitForEvent('download');
  await button(page, 'Export measurements').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(
    /^\ufeffDate,.*\r\n2024-02-01,.*,Weight,82\.5,kg/,
  );

  await button(page, /^Import history/).click();
  await button(page, 'Undo the import of Gewicht.csv').click();
  await expectAccessible(page);
  await button(page, 'Undo import').click();
  await expect(text(page, 'Import undone')).toBeVisible();
  expect(await patient.records('measurement')).toEqual([]);
});
