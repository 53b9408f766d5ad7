import { setImmediate } from 'node:timers/promises';

import { createFakeStorage } from '../fakes/fakeStorage';

/**
 * Returns a storage whose calls stay pending until the test settles them, one at a time.
 * Abandoning it with calls pending is equivalent to killing the process.
 */
export function createGatedStorage(items) {
  const storage = createFakeStorage(items);
  const pendingCalls = [];
  storage.interceptCalls(
    (call) => new Promise((resolve, reject) => pendingCalls.push({ ...call, resolve, reject })),
  );

  let rejectsAfterWriting = false;
  const { setItem } = storage;
  storage.setItem = async (key, value) => {
    await setItem(key, value);
    if (rejectsAfterWriting) {
      throw new Error(`injected failure after writing key ${key}`);
    }
  };

  return {
    storage,
    pendingCalls,

    /** `outcome` is `success`, `failure` or `lateFailure`, a write that takes effect and still rejects. */
    settleCall(outcome, callIndex = 0) {
      const [call] = pendingCalls.splice(callIndex, 1);
      rejectsAfterWriting = outcome === 'lateFailure' && call.method === 'setItem';
      if (outcome === 'success' || rejectsAfterWriting) {
        call.resolve();
      } else {
        call.reject(new Error(`injected failure of ${call.method} for key ${call.key}`));
      }
      return call;
    },

    /** Resolves when the store can make no more progress without a settled call. */
    waitForMicrotasks: () => setImmediate(),
  };
}
