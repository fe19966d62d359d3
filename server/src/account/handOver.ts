import type { Member } from '../auth/members';
import type { Db } from '../db/database';

interface HandOver {
  from: Member;
  to: Member;
  /** Only the patient with this e-mail. By default all, ended enrolments too. */
  patientEmail?: string;
}

/** Gives patients another coach, who sees their records from then on. Returns how many moved. */
export async function handOver(db: Db, { from, to, patientEmail }: HandOver): Promise<number> {
  const all = db.updateTable('users').set({ coachId: to.id }).where('coachId', '=', from.id);
  const chosen = patientEmail ? all.where('email', '=', patientEmail) : all;
  return Number((await chosen.executeTakeFirst()).numUpdatedRows);
}
