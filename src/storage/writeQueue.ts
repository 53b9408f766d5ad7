import type { KeyValueStorage } from '../services/types';
import { sortKeysForWriting } from './keys';

interface WriteQueueOptions {
  storage: KeyValueStorage;
  /** Returns the current text of `key`, or null to remove the key. */
  serializeKey: (key: string) => string | null;
  /** Called when a flush fails or leaves no dirty key; not when it is suspended. */
  onFlushEnd: (hasFailed: boolean) => void;
}

export interface WriteQueue {
  /** Marks `keys` as dirty and starts a flush. */
  enqueueKeys(keys: readonly string[]): void;
  /** Writes the dirty keys in order. Resolves to false at the first failure, whose key stays dirty. */
  flushKeys(): Promise<boolean>;
  /** Runs `task` with no write in flight, then writes the keys that are still dirty. */
  suspendWritesDuring(task: () => Promise<void>): Promise<void>;
  /** Drops the dirty keys without writing them. */
  discardKeys(): void;
}

export function createWriteQueue({ storage, serializeKey, onFlushEnd }: WriteQueueOptions): WriteQueue {
  const dirtyKeys = new Set<string>();
  let activeFlush: Promise<boolean> | null = null;
  let isSuspended = false;

  async function writeKey(key: string): Promise<boolean> {
    dirtyKeys.delete(key);
    try {
      const text = serializeKey(key);
      await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
      return true;
    } catch {
      dirtyKeys.add(key);
      return false;
    }
  }

  async function writeDirtyKeys(): Promise<boolean> {
    // Yields so that all changes of the current task are dirty before the first key is chosen.
    await Promise.resolve();
    let hasFailed = false;
    while (!hasFailed && !isSuspended) {
      const [key] = sortKeysForWriting(dirtyKeys);
      if (key === undefined) {
        break;
      }
      hasFailed = !(await writeKey(key));
    }
    activeFlush = null;
    const isSaved = dirtyKeys.size === 0;
    if (isSaved || hasFailed) {
      onFlushEnd(hasFailed);
    }
    return isSaved;
  }

  function flushKeys(): Promise<boolean> {
    activeFlush ??= writeDirtyKeys();
    return activeFlush;
  }

  return {
    flushKeys,

    enqueueKeys(keys) {
      keys.forEach((key) => dirtyKeys.add(key));
      void flushKeys();
    },

    async suspendWritesDuring(task) {
      isSuspended = true;
      try {
        await activeFlush;
        await task();
      } finally {
        isSuspended = false;
        void flushKeys();
      }
    },

    discardKeys: () => dirtyKeys.clear(),
  };
}
