import {
  CHART_WEEK_COUNTS,
  getScoreSeries,
  getServingsSeries,
  getVarietySeries,
} from '../../src/domain/chartData';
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

/** Returns everything that Charts derives, for each range. */
export function getChartFigures(diary) {
  return CHART_WEEK_COUNTS.map((weekCount) => ({
    servings: getServingsSeries(diary, weekCount),
    variety: getVarietySeries(diary, weekCount),
    scores: getScoreSeries(diary, weekCount),
  }));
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
