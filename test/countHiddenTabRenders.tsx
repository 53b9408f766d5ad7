import { Profiler } from 'react';

import { advanceTime, renderApp } from './renderApp';
import { getAddButton, getTab } from './screenActions';

const HIDDEN_TABS = ['Week', 'Charts', 'Guide', 'Settings'];

/** Visits every tab, returns to Today, and counts the commits inside the other tabs during one + tap. */
export async function countHiddenTabRenders(options) {
  let renderCount = 0;
  const routes = Object.fromEntries(
    HIDDEN_TABS.map((tabName) => {
      const routePath = `(diary)/(tabs)/${tabName.toLowerCase()}`;
      const TabScreen = require(`../src/app/${routePath}`).default;
      function ProfiledTab() {
        return (
          <Profiler id={tabName} onRender={() => (renderCount += 1)}>
            <TabScreen />
          </Profiler>
        );
      }
      return [routePath, ProfiledTab];
    }),
  );

  const { user } = await renderApp({ ...options, routes });
  for (const tabName of [...HIDDEN_TABS, 'Today']) {
    await user.press(getTab(tabName));
    await advanceTime(2_000);
  }
  const visitRenderCount = renderCount;
  await user.press(getAddButton());
  return { visitRenderCount, tapRenderCount: renderCount - visitRenderCount };
}
