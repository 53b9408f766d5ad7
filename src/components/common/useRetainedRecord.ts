import { useState } from 'react';

/** Returns `record`, or its last value after a delete, so that its page is intact while it slides away. */
export function useRetainedRecord<Value extends { id: string }>(
  id: string,
  record: Value | undefined,
): Value | undefined {
  const [retainedRecord, setRetainedRecord] = useState(record);
  if (record && record !== retainedRecord) {
    setRetainedRecord(record);
  }
  return record ?? (retainedRecord?.id === id ? retainedRecord : undefined);
}
