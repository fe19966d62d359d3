export interface TransferTables {}
