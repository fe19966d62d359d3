export interface DevicesTables {}
