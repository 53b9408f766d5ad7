import categories from './categories.json';
import charts from './charts.json';
import common from './common.json';
import entries from './entries.json';
import foods from './foods.json';
import guide from './guide.json';
import onboarding from './onboarding.json';
import reminders from './reminders.json';
import settings from './settings.json';
import today from './today.json';
import week from './week.json';

export const es = {
  categories,
  charts,
  common,
  entries,
  foods,
  guide,
  onboarding,
  reminders,
  settings,
  today,
  week,
};
