import type { KeyValueStorage } from '../platform';

const FORMAT_VERSION = 1;

/** Android cannot read back a value over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const VALUE_MAX_LENGTH = 660_000;

const QUARANTINE_KEY_PREFIX = 'quarantine/';

interface Envelope<T> {
  version: number;
  data: T;
}

export interface ReadResult<T> {
  valuesByKey: Map<string, T>;
  /** The text of each value that is not JSON of the current format version. */
  unreadableTextsByKey: Map<string, string>;
}

function isCurrentEnvelope<T>(value: unknown): value is Envelope<T> {
  if (typeof value !== 'object' || value === null) return false;
  return 'version' in value && value.version === FORMAT_VERSION && 'data' in value;
}

function parseEnvelope<T>(text: string): Envelope<T> | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return isCurrentEnvelope<T>(value) ? value : undefined;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

function serializeValue(key: string, data: unknown): string {
  const text = JSON.stringify({ version: FORMAT_VERSION, data });
  if (text.length > VALUE_MAX_LENGTH) {
    throw new Error(`Value of key ${key} has length ${text.length}; limit ${VALUE_MAX_LENGTH}`);
  }
  return text;
}

/** JSON values with a format version, under one key namespace. */
export class VersionedStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly namespace: string,
  ) {}

  async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.namespace))
      .map((key) => key.slice(this.namespace.length));
  }

  async readValues<T>(keys: readonly string[]): Promise<ReadResult<T>> {
    const result: ReadResult<T> = { valuesByKey: new Map(), unreadableTextsByKey: new Map() };
    if (keys.length === 0) return result;
    const entries = await this.storage.multiGet(keys.map((key) => this.namespace + key));
    for (const [namespacedKey, text] of entries) {
      if (text === null) continue;
      const key = namespacedKey.slice(this.namespace.length);
      const envelope = parseEnvelope<T>(text);
      if (envelope) result.valuesByKey.set(key, envelope.data);
      else result.unreadableTextsByKey.set(key, text);
    }
    return result;
  }

  /** Undefined when the value is absent or unreadable. For values that can be rebuilt. */
  async readValue<T>(key: string): Promise<T | undefined> {
    return (await this.readValues<T>([key])).valuesByKey.get(key);
  }

  /** Writes the entries in order, then removes the keys whose value is null. */
  async writeValues(entries: readonly (readonly [string, unknown])[]): Promise<void> {
    const writes: [string, string][] = [];
    const removedKeys: string[] = [];
    for (const [key, data] of entries) {
      if (data === null) removedKeys.push(this.namespace + key);
      else writes.push([this.namespace + key, serializeValue(key, data)]);
    }
    if (writes.length > 0) await this.storage.multiSet(writes);
    if (removedKeys.length > 0) await this.storage.multiRemove(removedKeys);
  }

  writeValue(key: string, data: unknown): Promise<void> {
    return this.writeValues([[key, data]]);
  }

  /** Moves each text to a key that nothing reads or overwrites. */
  async quarantineValues(textsByKey: ReadonlyMap<string, string>, uniqueId: string): Promise<void> {
    const prefix = `${this.namespace}${QUARANTINE_KEY_PREFIX}${uniqueId}/`;
    await this.storage.multiSet([...textsByKey].map(([key, text]) => [prefix + key, text]));
    await this.writeValues([...textsByKey.keys()].map((key) => [key, null]));
  }
}
