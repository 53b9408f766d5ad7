/** In display order. `routeName` is the file name under `app/(diary)/(tabs)`. */
export const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.today', icon: 'citrus' },
  { routeName: 'week', labelKey: 'common.tabs.week', icon: 'calendar-days' },
  { routeName: 'charts', labelKey: 'common.tabs.charts', icon: 'chart-column' },
  { routeName: 'guide', labelKey: 'common.tabs.guide', icon: 'book-open' },
  { routeName: 'settings', labelKey: 'common.tabs.settings', icon: 'settings' },
] as const;
