import 'react-native-gesture-handler/jestSetup';

// Hermes implements only these three Intl constructors.
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const memberName of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(memberName)) {
    delete Intl[memberName];
  }
}
delete Intl.NumberFormat.prototype.formatToParts;
// Fake timers bind this method when they wrap a formatter, so it throws instead of being deleted.
Intl.DateTimeFormat.prototype.formatRange = () => {
  throw new TypeError('Hermes has no Intl.DateTimeFormat.prototype.formatRange');
};

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-localization', () => require('./deviceLocale').expoLocalizationMock);
jest.mock('expo-haptics');
