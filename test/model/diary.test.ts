import * as fc from 'fast-check';

import { MEALS, PERIODS } from '../../src/domain/types';
import {
  appendCustomCategory,
  createBuiltInCategories,
  createCustomFood,
  createEntry,
} from '../fakes/records';
import { serializeDiary } from '../fakes/storedDiary';
import { getRunParameters } from '../properties/runParameters';
import { completeOnboarding, diaryCommands } from './diaryCommands';
import { environmentCommands } from './environmentCommands';
import { Simulation } from './simulation';
import { taskCommands } from './taskCommands';

const COMMANDS = { ...diaryCommands, ...taskCommands, ...environmentCommands };

/** Every other command has weight 1. */
const COMMAND_WEIGHTS = { addEntry: 5, undoLastAction: 3, deleteCategory: 2, completeCalls: 7, failCall: 3 };

/** The months of 2026-06 and 2026-09 are not loaded at launch. */
const INITIAL_ITEMS = serializeDiary({
  categories: appendCustomCategory(createBuiltInCategories()),
  customFoods: [createCustomFood({ id: 'hemp', name: 'Hemp', categoryId: 'seeds' })],
  entries: [
    createEntry({ date: '2026-06-28', categoryId: 'seeds', foodId: 'hemp' }),
    createEntry({ date: '2026-09-16', categoryId: 'seeds' }),
    createEntry({ date: '2026-09-16', categoryId: 'fruits', foodId: 'apple' }),
    createEntry({ date: '2027-01-13', categoryId: 'fruits' }),
  ],
});

/** Each command reads the parameters that it needs. An index wraps around the list that it selects from. */
const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(COMMANDS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: COMMAND_WEIGHTS[name] ?? 1,
    })),
  ),
  index: fc.nat(15),
  foodIndex: fc.option(fc.nat(15), { freq: 3 }),
  daysAgo: fc.constantFrom(0, 0, 0, 1, 30, 120, 200),
  servings: fc.constantFrom(0.5, 1, 5),
  meal: fc.constantFrom(null, ...MEALS),
  setting: fc.record({
    period: fc.constantFrom(...PERIODS),
    target: fc.constantFrom(0, 2.5, 14),
    active: fc.boolean(),
  }),
  archived: fc.boolean(),
  callCount: fc.constantFrom(1, 1, 2, 3, 5, 8),
  failure: fc.constantFrom('failure', 'lateFailure'),
  dayOffset: fc.constantFrom(-20, -1, 1, 7, 100),
});

async function runCommand(simulation, command) {
  const isDiaryLocked = !simulation.model.contents.settings.onboardingDone;
  if (isDiaryLocked && !(command.name in environmentCommands)) {
    completeOnboarding(simulation);
  } else if (simulation.task && command.name in taskCommands) {
    await environmentCommands.completeCalls(simulation, command);
  } else {
    await COMMANDS[command.name](simulation, command);
  }
  await simulation.verifyState();
}

async function saveAndRelaunch(simulation) {
  await simulation.settleCalls(Infinity, 'success');
  await runCommand(simulation, { name: 'retryWrites' });
  await simulation.settleCalls(Infinity, 'success');
  const { categories, userFoods, settings, hasWriteFailed } = simulation.state;
  expect(hasWriteFailed).toBe(false);

  await runCommand(simulation, { name: 'relaunch' });
  expect(simulation.state).toMatchObject({ categories, userFoods, settings });
}

it('agrees with the model through failed, delayed and interrupted storage calls', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 80, size: 'max' });

  await fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const simulation = new Simulation();
      await simulation.launchStore(INITIAL_ITEMS);
      for (const command of commands) {
        await runCommand(simulation, command);
      }
      await saveAndRelaunch(simulation);
    }),
    getRunParameters(100),
  );
});
