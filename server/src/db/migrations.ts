import type { Migration } from 'kysely';
import { authMigration } from '../auth/migration';
import { bodyMigration } from '../body/migration';
import { coachingMigration } from '../coaching/migration';
import { communityMigration } from '../community/migration';
import { devicesMigration } from '../devices/migration';
import { jobsMigration } from '../jobs/migration';
import { mediaMigration } from '../media/migration';
import { messagesMigration } from '../messages/migration';
import { nutritionMigration } from '../nutrition/migration';
import { scheduleMigration } from '../schedule/migration';
import { syncMigration } from '../sync/migration';
import { trainingMigration } from '../training/migration';
import { transferMigration } from '../transfer/migration';

/** Applied in the order of their names, in one transaction. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-auth': authMigration,
  '002-sync': syncMigration,
  '003-jobs': jobsMigration,
  '004-training': trainingMigration,
  '005-nutrition': nutritionMigration,
  '006-body': bodyMigration,
  '007-coaching': coachingMigration,
  '008-schedule': scheduleMigration,
  '009-messages': messagesMigration,
  '010-media': mediaMigration,
  '011-community': communityMigration,
  '012-devices': devicesMigration,
  '013-transfer': transferMigration,
};
