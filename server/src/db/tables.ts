import type { AuthTables } from '../auth/tables';
import type { BodyTables } from '../body/tables';
import type { CoachingTables } from '../coaching/tables';
import type { CommunityTables } from '../community/tables';
import type { DevicesTables } from '../devices/tables';
import type { JobsTables } from '../jobs/tables';
import type { MediaTables } from '../media/tables';
import type { MessagesTables } from '../messages/tables';
import type { NutritionTables } from '../nutrition/tables';
import type { ScheduleTables } from '../schedule/tables';
import type { SyncTables } from '../sync/tables';
import type { TrainingTables } from '../training/tables';
import type { TransferTables } from '../transfer/tables';

export interface Tables
  extends
    AuthTables,
    SyncTables,
    JobsTables,
    TrainingTables,
    NutritionTables,
    BodyTables,
    CoachingTables,
    ScheduleTables,
    MessagesTables,
    MediaTables,
    CommunityTables,
    DevicesTables,
    TransferTables {}
