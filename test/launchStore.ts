import { createDiaryStore } from '../src/store/createDiaryStore';
import { createFakeServices } from './fakes/fakeServices';
import { createFakeStorage } from './fakes/fakeStorage';
import { serializeDiary } from './fakes/storedDiary';

/** Returns a loaded store. Pass `storage` to launch again on existing data, or the contents of a new diary. */
export async function launchStore({ storage, clock, reminderScheduler, ...contents } = {}) {
  const services = createFakeServices({
    storage: storage ?? createFakeStorage(serializeDiary(contents)),
    ...(clock && { clock }),
    ...(reminderScheduler && { reminderScheduler }),
  });
  const store = createDiaryStore(services);
  await store.getState().loadDiary();
  return { ...services, services, getState: store.getState, actions: store.getState() };
}
