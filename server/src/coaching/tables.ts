import type { PlanContent } from '@coachfit/core';
import type { JSONColumnType } from 'kysely';

export interface CoachingTables {
  /** Plans that are not assigned yet. Only the patient's coach can read them. */
  planDrafts: { patientId: string; id: string; content: JSONColumnType<PlanContent> };
}
