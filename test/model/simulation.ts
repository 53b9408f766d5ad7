import { deepStrictEqual } from 'node:assert';

import { createDiaryStore } from '../../src/store/createDiaryStore';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeServices } from '../fakes/fakeServices';
import { getMonth, listIntegrityErrors, readStoredContents, toContents, toDocuments } from './contents';
import { createDefaultCategories, DiaryModel } from './diaryModel';
import { createGatedStorage } from './gatedStorage';

/** Runs the real store beside a DiaryModel, and compares them after each action and each storage call. */
export class Simulation {
  clock = createFakeClock();
  createdIds = [];

  get state() {
    return this.store.getState();
  }

  /** Kills the running store, if any, and opens `items`. The call at `failingCallIndex` fails once. */
  async launchStore(items, failingCallIndex = -1) {
    this.gate = createGatedStorage(items);
    this.task = null;
    this.hasListingFailed = false;
    const createId = () => {
      this.createdIds.push(`id-${this.createdIds.length}`);
      return this.createdIds.at(-1);
    };
    this.store = createDiaryStore(
      createFakeServices({ storage: this.gate.storage, clock: this.clock, createId }),
    );

    const contents = readStoredContents(this.gate.storage);
    const hasLostCategories = contents.settings.onboardingDone && contents.categories.length === 0;
    this.model = new DiaryModel(contents);
    this.model.applyChanges(hasLostCategories ? { categories: createDefaultCategories() } : {});

    await this.loadDiary(failingCallIndex);
    await this.loadDiary(-1);
    expect(this.state).toMatchObject({ launchStatus: 'ready', recoveredKeys: [] });
  }

  async loadDiary(failingCallIndex) {
    void this.state.loadDiary();
    await this.gate.waitForMicrotasks();
    for (let callIndex = 0; this.gate.pendingCalls.length > 0; callIndex++) {
      this.gate.settleCall(callIndex === failingCallIndex ? 'failure' : 'success');
      await this.gate.waitForMicrotasks();
    }
  }

  /**
   * Tracks an asynchronous action while other actions continue. `onProgress` runs after each storage
   * call, and `onSuccess` or `onFailure` once; they update the model.
   */
  startTask(promise, handlers) {
    // After a failed erase whose key listing failed too, a removed month is unreadable until the next launch.
    const task = { ...handlers, mayFail: this.hasListingFailed };
    promise.then(
      (value) => Object.assign(task, { result: { value } }),
      (error) => Object.assign(task, { result: { error } }),
    );
    this.task = task;
  }

  updateTask() {
    const { task } = this;
    task?.onProgress?.();
    if (!task?.result) {
      return;
    }
    this.task = null;
    if (!('error' in task.result)) {
      task.onSuccess(task.result.value, task.mayFail);
    } else if (task.mayFail) {
      task.onFailure?.();
    } else {
      throw task.result.error;
    }
  }

  /** Settles up to `count` pending calls with `outcome`, skipping those before `callIndex`. */
  async settleCalls(count, outcome, callIndex = 0) {
    for (let index = 0; index < count && this.gate.pendingCalls.length > callIndex; index++) {
      const { method } = this.gate.settleCall(outcome, callIndex);
      if (outcome !== 'success' && this.task) {
        this.task.mayFail = true;
        this.hasListingFailed ||= method === 'getAllKeys';
      }
      await this.verifyState();
    }
  }

  isMonthLoaded(date) {
    return !(getMonth(date) in this.state.unloadedMonths);
  }

  listLoadedEntries() {
    return this.model.contents.entries.filter(({ date }) => this.isMonthLoaded(date));
  }

  getExpectedMemory() {
    return toDocuments({ ...this.model.contents, entries: this.listLoadedEntries() });
  }

  getActualMemory() {
    return toDocuments(toContents(this.state));
  }

  /** Asserts with node:assert, which costs less than `expect` in a check that runs at every step. */
  async verifyState() {
    await this.gate.waitForMicrotasks();
    this.updateTask();
    deepStrictEqual(this.getActualMemory(), this.getExpectedMemory());

    // With no call pending and no failure banner, the user is entitled to believe that everything is saved.
    if (this.gate.pendingCalls.length === 0 && !this.state.hasWriteFailed) {
      this.model.markSaved();
    }
    // The process can be killed at any moment, so storage must be valid at every moment.
    const storedContents = readStoredContents(this.gate.storage);
    deepStrictEqual(this.model.listUnexpectedDocuments(storedContents), []);
    deepStrictEqual(listIntegrityErrors(storedContents), []);
  }
}
