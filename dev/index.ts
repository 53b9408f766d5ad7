import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';
import { deviceServices } from '../src/services/deviceServices';
import { AdPlaceholder } from './adBanners';
import { createBrowserServices } from './browserServices';
import { createScenarioServices } from './scenarios';

const isBrowser = Platform.OS === 'web';
const scenarioName =
  (isBrowser && new URLSearchParams(window.location.search).get('scenario')) ||
  process.env.EXPO_PUBLIC_SCENARIO;

registerApp({
  ...deviceServices,
  AdBanner: AdPlaceholder,
  ...(isBrowser && createBrowserServices()),
  ...(scenarioName && createScenarioServices(scenarioName)),
});
