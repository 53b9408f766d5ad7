import { getDayProgress } from '../../src/domain/dayProgress';
import { getWeekVariety } from '../../src/domain/variety';
import { getWeekProgress } from '../../src/domain/weekProgress';

/** Returns everything that Today and Week derive for `date`. */
export function getFigures(diary, date) {
  return {
    day: getDayProgress(diary, date),
    week: getWeekProgress(diary, date),
    variety: getWeekVariety(diary, date),
  };
}

/** Returns every number in `value`, at any depth, with the name of its field. */
export function listNumbers(value, name = '') {
  if (typeof value === 'number') {
    return [{ name, value }];
  }
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([fieldName, field]) => listNumbers(field, fieldName))
    : [];
}

export function listNonFiniteNumbers(value) {
  return listNumbers(value).filter((number) => !Number.isFinite(number.value));
}
