export interface CommunityTables {}
