import { router } from 'expo-router';

import type { LocalDate } from '../../domain/types';

export type LogSheetParams = {
  categoryId: string;
  date: LocalDate;
  /** Opens the sheet on this entry, to edit it. */
  entryId?: string;
};

/** `navigate` reuses a sheet that is already open, so a double tap cannot stack two. */
export function openLogSheet(params: LogSheetParams): void {
  router.navigate({ pathname: '/log', params });
}
