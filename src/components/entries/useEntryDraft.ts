import { useState } from 'react';

import { findCategory } from '../../domain/categories';
import type { Category, Entry, Food, LocalDate } from '../../domain/types';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import type { EntryFields } from '../../store/entriesSlice';
import { useLogActions } from '../common/useLogActions';
import { useFoodChoices } from './useFoodChoices';

const DEFAULT_FIELDS: EntryFields = { foodId: null, servings: 1, meal: null };

export interface EntryDraftOptions {
  initialCategory: Category;
  date: LocalDate;
  /** The entry to edit; undefined for a new one. */
  entry: Entry | undefined;
}

/** Holds the unsaved fields and the search text of the log sheet. */
export function useEntryDraft({ initialCategory, date, entry }: EntryDraftOptions) {
  const { updateEntry, assignFoodToEntry } = useDiaryActions();
  const { addEntry } = useLogActions();
  const categories = useDiaryState((state) => state.categories);
  const [category, setCategory] = useState(initialCategory);
  const [draft, setDraft] = useState<EntryFields>(entry ?? DEFAULT_FIELDS);
  const [query, setQuery] = useState('');
  const { foods, isSearching, matchedFood } = useFoodChoices(category.id, query);
  const selectedFood = useDiaryState((state) =>
    draft.foodId === null ? undefined : state.foodsById.get(draft.foodId),
  );
  const food = matchedFood ?? selectedFood;
  const fields = {
    categoryId: category.id,
    foodId: food?.id ?? null,
    servings: draft.servings,
    meal: draft.meal,
  };

  function updateFields(changes: Partial<EntryFields>): void {
    setDraft({ ...draft, ...changes });
  }

  /** A search result from another category moves the entry to that category, until it is deselected. */
  function selectFood(pressedFood: Food): void {
    const isDeselected = pressedFood.id === draft.foodId && !isSearching;
    updateFields({ foodId: isDeselected ? null : pressedFood.id });
    if (isDeselected) {
      setCategory(initialCategory);
    } else if (isSearching) {
      setCategory(findCategory(categories, pressedFood.categoryId) ?? category);
    }
    setQuery('');
  }

  function saveEntry(): void {
    if (!entry) {
      addEntry(fields, date);
    } else if (
      fields.servings !== entry.servings ||
      fields.meal !== entry.meal ||
      category.id !== entry.categoryId
    ) {
      updateEntry(entry, fields);
    } else if (fields.foodId !== entry.foodId) {
      assignFoodToEntry(entry, fields.foodId);
    }
  }

  return {
    category,
    food,
    fields,
    foods,
    query,
    isSearching,
    /** False while the search text identifies no food, because saving would drop that text. */
    canSave: !isSearching || matchedFood !== undefined,
    setQuery,
    updateFields,
    selectFood,
    saveEntry,
  };
}
