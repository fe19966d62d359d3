/** The part of AsyncStorage that the app uses. `setMany` is one transaction on every platform. */
export interface KeyValueStore {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** JSON values under one prefix of a key-value store. */
export class Folder {
  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix = '',
  ) {}

  folder(name: string): Folder {
    return new Folder(this.store, `${this.prefix}${name}/`);
  }

  async keys(): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length));
  }

  async read<Value>(key: string): Promise<Value | undefined> {
    return (await this.readMany<Value>([key])).get(key);
  }

  async readMany<Value>(keys: string[]): Promise<Map<string, Value>> {
    const texts = await this.store.getMany(keys.map(key => this.prefix + key));
    const values = new Map<string, Value>();
    for (const key of keys) {
      const text = texts[this.prefix + key];
      if (text) values.set(key, JSON.parse(text));
    }
    return values;
  }

  /** Writes all of the entries or none. */
  write(entries: Record<string, unknown>): Promise<void> {
    return this.store.setMany(
      Object.fromEntries(
        Object.entries(entries).map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
      ),
    );
  }

  remove(keys: string[]): Promise<void> {
    return this.store.removeMany(keys.map(key => this.prefix + key));
  }

  async clear(): Promise<void> {
    await this.remove(await this.keys());
  }
}
