import { getMonthKey, sortKeysForErasing, STORAGE_KEYS } from '../storage/keys';
import { createEmptyState } from './initialState';
import type { SliceContext } from './types';

/**
 * Makes storage and memory agree after a removal that stopped partway: the documents in memory are
 * written again, and a month that was removed before it had loaded counts as empty.
 */
async function reconcileFailedErase({
  storage,
  getState,
  setState,
  writeQueue,
}: SliceContext): Promise<void> {
  const { launchStatus, entriesByMonth, unloadedMonths } = getState();
  if (launchStatus !== 'ready') {
    return;
  }
  writeQueue.enqueueKeys([...Object.values(STORAGE_KEYS), ...Object.keys(entriesByMonth).map(getMonthKey)]);

  // Without a key list, a removed month reads as unreadable until the next launch.
  const remainingKeys = await storage.getAllKeys().catch(() => null);
  if (remainingKeys) {
    const remainingMonths = Object.entries(unloadedMonths).filter(([month]) =>
      remainingKeys.includes(getMonthKey(month)),
    );
    setState({ unloadedMonths: Object.fromEntries(remainingMonths) });
  }
}

/** Removes every key and resets the state. Call it inside `runStorageTask`. */
export function eraseAllData(context: SliceContext): Promise<void> {
  const { storage, getState, setState, writeQueue } = context;
  return writeQueue.suspendWritesDuring(async () => {
    // iOS stops listing a key whose read has failed, so the known keys are named too.
    const keys = new Set([
      ...(await storage.getAllKeys()),
      ...Object.values(STORAGE_KEYS),
      ...Object.keys(getState().unloadedMonths).map(getMonthKey),
    ]);
    try {
      // clear() would also drop the iOS flag that excludes the directory from backups.
      await storage.multiRemove(sortKeysForErasing([...keys]));
    } catch (error) {
      await reconcileFailedErase(context);
      throw error;
    }
    writeQueue.discardKeys();
    setState({ ...createEmptyState(), launchStatus: 'ready' });
  });
}
