export interface MessagesTables {}
