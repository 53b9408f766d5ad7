import type { YearMonth } from '../domain/types';
import { getReadFailure, readDocument } from '../storage/documents';
import { getMonthKey } from '../storage/keys';
import { createMonthParser } from '../storage/parsers';
import type { SliceContext } from './types';

/**
 * Reads those of `months` that are stored and not loaded, and publishes them in one state change.
 * A month that fails stays in `unloadedMonths` with its failure. Call it inside `runStorageTask`.
 */
export async function readMonths(context: SliceContext, months: readonly YearMonth[]): Promise<void> {
  const { getState, setState, writeQueue } = context;
  const pendingMonths = months.filter((month) => month in getState().unloadedMonths);
  if (pendingMonths.length === 0) {
    return;
  }

  const results = await Promise.all(
    pendingMonths.map((month) =>
      readDocument(context, getMonthKey(month), createMonthParser(month)).then(
        (document) => ({ month, document }),
        (error: unknown) => ({ month, failure: getReadFailure(error) }),
      ),
    ),
  );

  const entriesByMonth = { ...getState().entriesByMonth };
  const unloadedMonths = { ...getState().unloadedMonths };
  const recoveredKeys: string[] = [];
  for (const result of results) {
    if ('failure' in result) {
      unloadedMonths[result.month] = result.failure;
      continue;
    }
    entriesByMonth[result.month] = result.document.data;
    delete unloadedMonths[result.month];
    if (result.document.isRecovered) {
      recoveredKeys.push(getMonthKey(result.month));
    }
  }
  setState({
    entriesByMonth,
    unloadedMonths,
    recoveredKeys: [...getState().recoveredKeys, ...recoveredKeys],
  });
  writeQueue.enqueueKeys(recoveredKeys);
}

/** Reads every stored month, and rejects when one fails. Call it inside `runStorageTask`. */
export async function loadAllMonths(context: SliceContext): Promise<void> {
  await readMonths(context, Object.keys(context.getState().unloadedMonths));
  const failedMonths = Object.keys(context.getState().unloadedMonths);
  if (failedMonths.length > 0) {
    throw new Error(`months ${failedMonths.join(', ')} could not be read`);
  }
}
