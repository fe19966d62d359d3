export interface BodyTables {}
