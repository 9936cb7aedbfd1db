import type { KeyValueStorage } from './storage';

/** Increment it with any change to a stored shape, and keep reading the earlier versions. */
const FORMAT_VERSION = 1;

export type RecordKey = { userId: string; id: string };

type RecordStorage<StoredRecord> = {
  /** Rejects only when the keys cannot be listed. An unreadable value stays in storage. */
  readAll: () => Promise<{ records: StoredRecord[]; unreadableKeys: RecordKey[] }>;
  write: (record: StoredRecord) => Promise<void>;
  remove: (key: RecordKey) => Promise<void>;
};

/**
 * Stores each record under its own key, `<namespace>/<userId>/<id>`, so that no write can
 * overwrite another record and one damaged value cannot hide the others.
 */
export function createRecordStorage<StoredRecord extends RecordKey>(
  storage: KeyValueStorage,
  namespace: string,
): RecordStorage<StoredRecord> {
  const formatKey = ({ userId, id }: RecordKey): string => `${namespace}/${userId}/${id}`;

  async function listKeys(): Promise<RecordKey[]> {
    return (await storage.getAllKeys()).flatMap((storageKey) => {
      const [keyNamespace, userId, id] = storageKey.split('/');
      return keyNamespace === namespace && userId && id ? [{ userId, id }] : [];
    });
  }

  async function readRecord(key: RecordKey): Promise<StoredRecord | null> {
    try {
      const { formatVersion, record } = JSON.parse((await storage.getItem(formatKey(key))) ?? '');
      return formatVersion === FORMAT_VERSION && record.id === key.id ? record : null;
    } catch {
      return null;
    }
  }

  return {
    async readAll() {
      const keys = await listKeys();
      const results = await Promise.all(keys.map(readRecord));
      return {
        records: results.filter((record) => record !== null),
        unreadableKeys: keys.filter((_, index) => results[index] === null),
      };
    },
    write: (record) =>
      storage.setItem(formatKey(record), JSON.stringify({ formatVersion: FORMAT_VERSION, record })),
    remove: (key) => storage.removeItem(formatKey(key)),
  };
}
