export interface MediaTables {}
