import type { KeyValueStorage } from '../../src/services/types';

/** Android stores a larger value, then cannot read it. */
export const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

export interface StorageCall {
  method: keyof KeyValueStorage;
  /** Undefined for getAllKeys. multiRemove counts as one call per key. */
  key?: string;
}

/** Matches the calls that equal it in every field that it sets. */
export type CallPattern = Partial<StorageCall>;

export interface FakeStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
  readonly calls: StorageCall[];
  /** Rejects the next `count` matching calls. */
  failCalls(pattern: CallPattern, count?: number): void;
  delayCalls(pattern: CallPattern, delayMs: number): void;
  /** Runs `interceptor` before each call takes effect; the call waits for it, and rejects if it does. */
  interceptCalls(interceptor: (call: StorageCall) => void | Promise<void>): void;
  /** Removes every failure, delay and interceptor. */
  clearFaults(): void;
}

function matchesPattern(call: StorageCall, { method = call.method, key = call.key }: CallPattern): boolean {
  return method === call.method && key === call.key;
}

export function createFakeStorage(initialItems: Record<string, string> = {}): FakeStorage {
  const items = new Map(Object.entries(initialItems));
  const calls: StorageCall[] = [];
  let interceptors: Parameters<FakeStorage['interceptCalls']>[0][] = [];

  async function beginCall(call: StorageCall): Promise<void> {
    calls.push(call);
    for (const interceptor of interceptors) {
      await interceptor(call);
    }
  }

  function interceptCalls(interceptor: (typeof interceptors)[number]): void {
    interceptors = [...interceptors, interceptor];
  }

  return {
    items,
    calls,
    interceptCalls,

    failCalls(pattern, count = Infinity) {
      let remainingCount = count;
      interceptCalls((call) => {
        if (matchesPattern(call, pattern) && remainingCount-- > 0) {
          throw new Error(`injected failure of ${call.method} for key ${call.key}`);
        }
      });
    },

    delayCalls(pattern, delayMs) {
      interceptCalls(async (call) => {
        if (matchesPattern(call, pattern)) {
          await new Promise((resolve) => setTimeout(resolve, delayMs));
        }
      });
    },

    clearFaults() {
      interceptors = [];
    },

    async getAllKeys() {
      await beginCall({ method: 'getAllKeys' });
      return [...items.keys()];
    },

    async getItem(key) {
      await beginCall({ method: 'getItem', key });
      const value = items.get(key) ?? null;
      if (value !== null && new TextEncoder().encode(value).length > ANDROID_ROW_LIMIT_BYTES) {
        throw new Error(`value of key ${key} exceeds ${ANDROID_ROW_LIMIT_BYTES} bytes`);
      }
      return value;
    },

    async setItem(key, value) {
      await beginCall({ method: 'setItem', key });
      items.set(key, value);
    },

    async removeItem(key) {
      await beginCall({ method: 'removeItem', key });
      items.delete(key);
    },

    // Not atomic, as on iOS: an interceptor can stop it between two keys.
    async multiRemove(keys) {
      for (const key of keys) {
        await beginCall({ method: 'multiRemove', key });
        items.delete(key);
      }
    },
  };
}
