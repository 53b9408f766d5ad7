import { useCalendars, useLocales } from 'expo-localization';
import { createContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '../domain/types';
import { createDateFormatters, type DateFormatters } from '../locales/dateFormatters';
import { createDisplayNames, type DisplayNames } from '../locales/displayNames';
import { createI18n, getLanguage } from '../locales/i18n';
import { createNumberFormatters, type NumberFormatters } from '../locales/numberFormatters';
import { useDiaryState } from './DiaryProvider';
import { useRequiredContext } from './useRequiredContext';

export interface Locale extends DateFormatters, NumberFormatters, DisplayNames {
  language: Language;
  timeZone: string;
}

const LocaleContext = createContext<Locale | null>(null);

export function LocaleProvider({ children }: { children: ReactNode }) {
  const [{ languageCode, regionCode, decimalSeparator, measurementSystem }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const timeZone = useDiaryState((state) => state.timeZone);
  const currentYear = useDiaryState((state) => state.currentDate.slice(0, 4));
  const language = getLanguage(languageCode);
  const i18n = useMemo(() => createI18n(language), [language]);

  const locale = useMemo(() => {
    const localeTag = regionCode ? `${language}-${regionCode}` : language;
    return {
      language,
      timeZone,
      ...createDateFormatters({ localeTag, uses24hourClock, currentYear }),
      ...createNumberFormatters(i18n.t, {
        decimalSeparator: decimalSeparator ?? '.',
        usesUsUnits: measurementSystem === 'us',
      }),
      ...createDisplayNames(language),
    };
  }, [
    i18n,
    language,
    regionCode,
    decimalSeparator,
    measurementSystem,
    timeZone,
    uses24hourClock,
    currentYear,
  ]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

/** Returns the formatters and display names of the device's locale. Translations come from `useTranslation`. */
export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleProvider');
}
