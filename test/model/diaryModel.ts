import { BUILT_IN_CATEGORY_IDS } from '../../src/domain/types';
import { defaultTargets } from '../../src/content/presets';
import { BUILT_IN_FOODS, EMPTY_CONTENTS, getMonth, toDocuments } from './contents';

export const isBuiltInCategory = ({ id }) => BUILT_IN_CATEGORY_IDS.includes(id);

export const findBuiltInFood = (foodId) => BUILT_IN_FOODS.find(({ id }) => id === foodId);

export function updateById(records, id, changes) {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

export function removeById(records, id) {
  return records.filter((record) => record.id !== id);
}

export function createDefaultCategories() {
  return BUILT_IN_CATEGORY_IDS.map((id) => ({
    id,
    ...defaultTargets[id],
    active: id !== 'water',
    archived: false,
  }));
}

/** What the user must see, and which states storage may hold when the process is killed. */
export class DiaryModel {
  constructor(contents) {
    this.contents = contents;
    /** Snapshots of the changed lists, oldest first. */
    this.undoStack = [];
    this.markSaved();
  }

  /** From here on, storage must never fall back to an earlier state. */
  markSaved() {
    this.permittedDocuments = [toDocuments(this.contents)];
  }

  permitContents(contents) {
    this.permittedDocuments.push(toDocuments(contents));
  }

  /** Returns the names of the documents that equal none of their versions since `markSaved`. */
  listUnexpectedDocuments(storedContents) {
    const storedDocuments = toDocuments(storedContents);
    const names = Object.keys({ ...storedDocuments, ...this.permittedDocuments[0] });
    return names.filter(
      (name) => !this.permittedDocuments.some((documents) => documents[name] === storedDocuments[name]),
    );
  }

  applyChanges(changes) {
    this.contents = { ...this.contents, ...changes };
    this.permitContents(this.contents);
  }

  applyUndoableChange(listName, records, addedEntryId) {
    this.undoStack.push({ snapshot: { [listName]: this.contents[listName] }, addedEntryId });
    this.applyChanges({ [listName]: records });
  }

  applyFinalChanges(changes) {
    this.undoStack = [];
    this.applyChanges(changes);
  }

  undoLastChange() {
    this.applyChanges(this.undoStack.pop()?.snapshot);
  }

  eraseContents() {
    this.applyFinalChanges(EMPTY_CONTENTS);
  }

  /** Removes the entries of `months` as if they had never existed. */
  discardMonths(months) {
    const filterEntries = (entries) => entries.filter(({ date }) => !months.includes(getMonth(date)));
    for (const { snapshot } of this.undoStack.filter(({ snapshot }) => snapshot.entries)) {
      snapshot.entries = filterEntries(snapshot.entries);
    }
    this.applyChanges({ entries: filterEntries(this.contents.entries) });
  }

  /** Removes the entries of the category; without any, its foods; without any, the category. */
  applyDeletionStep(categoryId) {
    const { categories, foods, entries } = this.contents;
    const isInCategory = (record) => record.categoryId === categoryId;
    const relocateFood = (food) => {
      const builtInFood = findBuiltInFood(food.id);
      if (builtInFood) {
        return { ...food, categoryId: builtInFood.categoryId };
      }
      const latestEntry = entries
        .filter(({ foodId }) => foodId === food.id)
        .sort((first, second) => Date.parse(first.date) - Date.parse(second.date))
        .at(-1);
      return latestEntry ? { ...food, categoryId: latestEntry.categoryId, archived: true } : [];
    };

    if (entries.some(isInCategory)) {
      this.applyFinalChanges({ entries: entries.filter((entry) => !isInCategory(entry)) });
    } else if (foods.some(isInCategory)) {
      this.applyFinalChanges({
        foods: foods.flatMap((food) => (isInCategory(food) ? relocateFood(food) : food)),
      });
    } else {
      this.applyFinalChanges({ categories: removeById(categories, categoryId) });
    }
  }
}
