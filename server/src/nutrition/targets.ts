import { randomUUID } from 'node:crypto';
import { dayAt, type NewTarget, type NutritionTarget, stampAfter, targetOn } from '@coachfit/core';
import type { Context } from '../context';
import { inTransaction } from '../db/transactions';
import { Refusal } from '../errors';
import { readRecords } from '../sync/store';
import { lockPatient, writeRecords } from '../sync/writer';

type Prescribed = NewTarget & { setBy: string };

const repeats = (stored: NutritionTarget, prescribed: Prescribed) =>
  (Object.keys(prescribed) as (keyof Prescribed)[]).every(key => stored[key] === prescribed[key]);

/** Adds to the history of targets. Sending the same one again, as after a lost reply, adds nothing. */
export const setTarget = (context: Context, patientId: string, prescribed: Prescribed) =>
  inTransaction(context.db, async (tx): Promise<NutritionTarget> => {
    await lockPatient(tx, patientId);
    const targets = await readRecords(tx, patientId, 'nutritionTarget');
    const inForce = targetOn(targets, prescribed.effectiveFrom);
    if (inForce && repeats(inForce, prescribed)) return inForce;

    const id = randomUUID();
    const data = { ...prescribed, setAt: stampAfter(inForce?.setAt, context.now().getTime()) };
    await writeRecords(context, patientId, [{ type: 'nutritionTarget', id, data }], tx);
    return { ...data, id, patientId };
  });

/** Takes back a change that has not begun, with any that it replaced for the same day. */
export const withdrawTarget = (context: Context, patientId: string, targetId: string) =>
  inTransaction(context.db, async tx => {
    const { timeZone } = await lockPatient(tx, patientId);
    const targets = await readRecords(tx, patientId, 'nutritionTarget');
    const start = targets.find(({ id }) => id === targetId)?.effectiveFrom;
    if (start === undefined) return;
    if (start <= dayAt(context.now().getTime(), timeZone)) {
      throw new Refusal(400, 'These targets have already begun. Set new ones instead.');
    }
    const deletions = targets
      .filter(({ effectiveFrom }) => effectiveFrom === start)
      .map(({ id }) => ({ type: 'nutritionTarget' as const, id, data: null }));
    await writeRecords(context, patientId, deletions, tx);
  });
