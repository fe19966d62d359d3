export interface Version {
  changedAt: string;
  deviceId: string;
}

/** The later edit wins, and the device id breaks a tie. A version never beats itself. */
export const isLaterVersion = (version: Version, than: Version): boolean =>
  version.changedAt === than.changedAt
    ? version.deviceId > than.deviceId
    : version.changedAt > than.changedAt;

/** The time of an edit: now, but always after the version it replaces, whatever the clock says. */
export const stampAfter = (replaced: string | undefined, nowMs: number): string =>
  new Date(Math.max(nowMs, replaced ? Date.parse(replaced) + 1 : 0)).toISOString();
