export interface TrainingTables {}
