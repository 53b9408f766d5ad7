import type { EntriesByDate, Entry } from '../domain/types';
import type { Services } from '../services/types';
import { getBackupKey } from './keys';
import type { DataParser } from './parsers';
import { objectSchema } from './schemas';

const FORMAT_VERSION = 1;

export type ReadFailure = 'unreadable' | 'newerVersion';

/** A stored document that must not be overwritten, because its content is unknown. */
export class DocumentReadError extends Error {
  constructor(
    key: string,
    readonly failure: ReadFailure,
  ) {
    super(`document ${key} could not be read: ${failure}`);
  }
}

export function getReadFailure(error: unknown): ReadFailure {
  return error instanceof DocumentReadError ? error.failure : 'unreadable';
}

export interface LoadedDocument<Data> {
  data: Data;
  /** True when part of the stored text was invalid and the text was copied to a backup key. */
  isRecovered: boolean;
}

export function serializeDocument(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

// A change replaces the array of one day, so every other day keeps its text.
const textsByDayEntries = new WeakMap<readonly Entry[], string>();

/** Returns the same text as `serializeDocument`, and serializes only the days that changed since the last call. */
export function serializeMonthDocument(entriesByDate: EntriesByDate): string {
  const dayFields = Object.entries(entriesByDate).map(([date, entries]) => {
    const text = textsByDayEntries.get(entries) ?? JSON.stringify(entries);
    textsByDayEntries.set(entries, text);
    return `"${date}":${text}`;
  });
  return `{"version":${FORMAT_VERSION},"data":{${dayFields.join(',')}}}`;
}

/** Returns an empty object when `text` is not a JSON object. */
function parseEnvelope(text: string): { version?: unknown; data?: unknown } {
  try {
    return objectSchema.parse(JSON.parse(text));
  } catch {
    return {};
  }
}

/**
 * Reads a `key` that storage has listed. Rejects when the read fails, the version is newer than
 * FORMAT_VERSION, or invalid text cannot be backed up.
 */
export async function readDocument<Data>(
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
  key: string,
  parseData: DataParser<Data>,
): Promise<LoadedDocument<Data>> {
  const text = await storage.getItem(key);
  if (text === null) {
    // iOS can return null when a failed read is retried, so a listed key is never treated as missing.
    throw new DocumentReadError(key, 'unreadable');
  }

  const envelope = parseEnvelope(text);
  if (typeof envelope.version === 'number' && envelope.version > FORMAT_VERSION) {
    throw new DocumentReadError(key, 'newerVersion');
  }

  let isRecovered = envelope.version !== FORMAT_VERSION;
  const data = parseData(envelope.data, () => {
    isRecovered = true;
  });
  if (isRecovered) {
    await storage.setItem(getBackupKey(key, clock.getCurrentTime()), text);
  }
  return { data, isRecovered };
}
