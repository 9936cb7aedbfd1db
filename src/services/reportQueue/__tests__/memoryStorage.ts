import type { KeyValueStorage } from '../../storage';

type Operation = 'getAllKeys' | 'getItem' | 'setItem' | 'removeItem';

/** A storage that outlives the processes that use it. Operations take `latencyMs`, in order. */
export function createMemoryStorage(latencyMs = 0) {
  const items = new Map<string, string>();
  const failingOperations = new Set<Operation>();

  /** After `disconnect`, operations in progress never complete, as in a killed process. */
  function connect() {
    let isConnected = true;
    async function run<Result>(operation: Operation, getResult: () => Result) {
      await (latencyMs > 0 && new Promise((resolve) => setTimeout(resolve, latencyMs)));
      if (!isConnected) await new Promise(() => {});
      if (failingOperations.has(operation)) throw new Error(`${operation} failed`);
      return getResult();
    }
    const storage: KeyValueStorage = {
      getAllKeys: () => run('getAllKeys', () => [...items.keys()]),
      getItem: (key) => run('getItem', () => items.get(key) ?? null),
      setItem: (key, value) => run('setItem', () => void items.set(key, value)),
      removeItem: (key) => run('removeItem', () => void items.delete(key)),
      multiRemove: (keys) => run('removeItem', () => keys.forEach((key) => items.delete(key))),
    };
    return { storage, disconnect: () => void (isConnected = false) };
  }

  const getKeys = (prefix: string) => [...items.keys()].filter((key) => key.startsWith(prefix));
  return { items, failingOperations, connect, getKeys };
}
