import type { Folder } from '../../services/keyValueStore';
import { newId } from '../../utils/ids';

/** Raise this together with a migration from every earlier format. */
const STORAGE_FORMAT = 1;
const KEY = 'device';
/** Smaller differences are only the time that a reply took to arrive. */
const CLOCK_TOLERANCE_MS = 2000;

interface DeviceFacts {
  format: number;
  id: string;
  clockOffsetMs: number;
}

/** This installation: its id, the format of its storage and how wrong its clock is. */
export class Device {
  private facts: DeviceFacts = { format: STORAGE_FORMAT, id: newId(), clockOffsetMs: 0 };

  constructor(
    private readonly root: Folder,
    private readonly now: () => number,
  ) {}

  async load(): Promise<void> {
    const stored = await this.root.read<DeviceFacts>(KEY);
    if (!stored) return this.root.write({ [KEY]: this.facts });
    if (stored.format !== STORAGE_FORMAT) {
      throw new Error(`Storage format ${stored.format} is newer than this app.`);
    }
    this.facts = stored;
  }

  get id(): string {
    return this.facts.id;
  }

  serverNow(): number {
    return this.now() + this.facts.clockOffsetMs;
  }

  async noteServerTime(serverTime: string): Promise<void> {
    const clockOffsetMs = Date.parse(serverTime) - this.now();
    if (Math.abs(clockOffsetMs - this.facts.clockOffsetMs) < CLOCK_TOLERANCE_MS) return;
    this.facts = { ...this.facts, clockOffsetMs };
    await this.root.write({ [KEY]: this.facts });
  }
}
