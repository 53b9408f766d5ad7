import * as fc from 'fast-check';

import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { CURRENT_DATE } from '../../test/fakes/records';
import { version1Documents, version1Items } from '../../test/fixtures/version1Diary';
import { launchStore } from '../../test/launchStore';
import { getFigures, listNonFiniteNumbers } from '../../test/properties/figures';
import { getRunParameters } from '../../test/properties/runParameters';
import { rankFoodsByUsage } from '../domain/foodUsage';
import { parseMonthKey, STORAGE_KEYS } from './keys';

const DOCUMENT_KEYS = Object.keys(version1Items).filter((key) => !key.startsWith('gajo/backup/'));

/** Values close to valid ones. Undefined removes the field. */
const BOUNDARY_VALUES = [
  ...[undefined, null, true, false, [], {}, [[]], [null], -1, 0, 0.3, 2, 1e308],
  ...['', '1', 'weekly', 'fruits', 'constructor', '__proto__', '2027-02-30', '0000-01-01', '9999-12-31'],
];

/** Returns the path of every value in `node`, the root included. */
function listPaths(node) {
  const children = typeof node === 'object' && node !== null ? Object.entries(node) : [];
  return [[], ...children.flatMap(([name, child]) => listPaths(child).map((path) => [name, ...path]))];
}

function listLeafValues(node) {
  return typeof node === 'object' && node !== null ? Object.values(node).flatMap(listLeafValues) : [node];
}

function replaceAtPath(node, [name, ...childPath], value) {
  if (name === undefined) {
    return value;
  }
  return Object.assign(Array.isArray(node) ? [...node] : { ...node }, {
    [name]: replaceAtPath(node[name], childPath, value),
  });
}

function createDamagedTextArbitrary(key) {
  const text = version1Items[key];
  const indexArbitrary = fc.nat(text.length - 1);
  const mistypedTextArbitrary = fc
    .tuple(
      fc.constantFrom(...listPaths(version1Documents[key])),
      fc.oneof(fc.constantFrom(...BOUNDARY_VALUES), fc.jsonValue({ maxDepth: 2 })),
    )
    .map(([path, value]) => JSON.stringify(replaceAtPath(version1Documents[key], path, value)) ?? '');
  return fc.oneof(
    { weight: 4, arbitrary: mistypedTextArbitrary },
    indexArbitrary.map((length) => text.slice(0, length)),
    fc
      .tuple(indexArbitrary, fc.string({ maxLength: 2 }))
      .map(([index, insertion]) => text.slice(0, index) + insertion + text.slice(index + 1)),
    fc.constantFrom(...Object.values(version1Items)),
  );
}

const damageArbitrary = fc.oneof(
  ...DOCUMENT_KEYS.map((key) => fc.record({ key: fc.constant(key), text: createDamagedTextArbitrary(key) })),
);

async function openWholeDiary(storage) {
  const { actions, getState } = await launchStore({ storage });
  await actions.loadMonths({ startDate: '2026-01-01', endDate: CURRENT_DATE });
  await actions.flushWrites();
  return getState();
}

/** Passes `assertProperty` a storage that holds the version 1 diary with one damaged document. */
function assertForEveryDamage(assertProperty) {
  return fc.assert(
    fc.asyncProperty(damageArbitrary, (damage) =>
      assertProperty(createFakeStorage({ ...version1Items, [damage.key]: damage.text }), damage),
    ),
    getRunParameters(100),
  );
}

it('opens, unless the damaged document claims a newer version', async () => {
  await assertForEveryDamage(async (storage, { text }) => {
    const { launchStatus } = await openWholeDiary(storage);

    const claimsVersion1 = text.startsWith('{"version":1,');
    expect(claimsVersion1 ? ['ready'] : ['ready', 'newerVersion']).toContain(launchStatus);
  });
});

it('gives finite figures', async () => {
  await assertForEveryDamage(async (storage) => {
    const state = await openWholeDiary(storage);

    const figures = ['2026-12-31', CURRENT_DATE].map((date) => getFigures(state, date));
    const rankedFoods = rankFoodsByUsage(state, state.foodsById, 'vegetables', []);

    expect(listNonFiniteNumbers([figures, rankedFoods])).toEqual([]);
  });
});

it('keeps the damaged text in storage even when a write fails', async () => {
  await assertForEveryDamage(async (storage, { text }) => {
    storage.failCalls({ method: 'setItem' }, 1);

    await openWholeDiary(storage);

    expect([...storage.items.values()]).toContain(text);
  });
});

it('backs up the damaged text before it changes the document', async () => {
  await assertForEveryDamage(async (storage, { key, text }) => {
    const isBackedUp = () =>
      [...storage.items].some(
        ([otherKey, otherText]) => otherKey.startsWith(`gajo/backup/${key}/`) && otherText === text,
      );
    const unsafeCalls = [];
    storage.interceptCalls((call) => {
      if (call.key === key && call.method !== 'getItem' && !isBackedUp()) {
        unsafeCalls.push(call);
      }
    });

    await openWholeDiary(storage);

    expect(unsafeCalls).toEqual([]);
  });
});

it('loads every stored value of a document that it does not back up', async () => {
  await assertForEveryDamage(async (storage, { key, text }) => {
    const state = await openWholeDiary(storage);
    const collectionName = Object.keys(STORAGE_KEYS).find((name) => STORAGE_KEYS[name] === key);
    const loadedData = state[collectionName] ?? state.entriesByMonth[parseMonthKey(key)];
    fc.pre(state.launchStatus === 'ready' && loadedData !== undefined && !state.recoveredKeys.includes(key));

    expect(listLeafValues(loadedData)).toEqual(expect.arrayContaining(listLeafValues(JSON.parse(text).data)));
  });
});

it('changes no other document', async () => {
  await assertForEveryDamage(async (storage, { key }) => {
    await openWholeDiary(storage);

    expect(
      DOCUMENT_KEYS.filter(
        (otherKey) => otherKey !== key && storage.items.get(otherKey) !== version1Items[otherKey],
      ),
    ).toEqual([]);
  });
});

it('needs no recovery at the next launch', async () => {
  await assertForEveryDamage(async (storage) => {
    await openWholeDiary(storage);

    expect((await openWholeDiary(storage)).recoveredKeys).toEqual([]);
  });
});
