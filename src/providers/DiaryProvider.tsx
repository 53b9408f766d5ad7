import { createContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Diary } from '../domain/types';
import { createDiaryStore } from '../store/createDiaryStore';
import type { DiaryActions, DiaryState, DiaryStore } from '../store/types';
import { useServices } from './ServicesProvider';
import { useRequiredContext } from './useRequiredContext';

const DiaryStoreContext = createContext<DiaryStore | null>(null);

export function DiaryProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [store] = useState(() => createDiaryStore(services));
  return <DiaryStoreContext value={store}>{children}</DiaryStoreContext>;
}

/** For reading state in an event handler without subscribing to it. */
export function useDiaryStore(): DiaryStore {
  return useRequiredContext(DiaryStoreContext, 'DiaryProvider');
}

/** `children` read a copy of the store that stops updating while `isFrozen`, so changes do not re-render them. */
export function DiarySnapshotProvider({ isFrozen, children }: { isFrozen: boolean; children: ReactNode }) {
  const liveStore = useDiaryStore();
  const [store] = useState(() => createStore(() => liveStore.getState()));

  useLayoutEffect(() => {
    if (isFrozen) {
      return;
    }
    store.setState(liveStore.getState(), true);
    return liveStore.subscribe((state) => store.setState(state, true));
  }, [isFrozen, liveStore, store]);

  return <DiaryStoreContext value={store}>{children}</DiaryStoreContext>;
}

/** `selector` must return a primitive or a reference held by the state; derive other values with useMemo. */
export function useDiaryState<Value>(selector: (state: DiaryState) => Value): Value {
  return useStore(useDiaryStore(), selector);
}

/** The actions keep their identity, and reading them subscribes to nothing. */
export function useDiaryActions(): DiaryActions {
  return useDiaryStore().getInitialState();
}

/** Returns the input of the domain calculations; its identity changes only with its fields. */
export function useDiary(): Diary {
  return useDiaryState(
    useShallow(({ categories, entriesByMonth, currentDate }) => ({
      categories,
      entriesByMonth,
      currentDate,
    })),
  );
}
