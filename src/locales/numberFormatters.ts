import type { TFunction } from 'i18next';

import type { ServingLine } from '../content/foodCatalog';

const US_UNITS = {
  g: { metricPerUnit: 28.35, symbol: 'oz' },
  ml: { metricPerUnit: 29.57, symbol: 'fl\u00a0oz' },
};

export interface NumberFormatOptions {
  decimalSeparator: string;
  usesUsUnits: boolean;
}

export type NumberFormatters = ReturnType<typeof createNumberFormatters>;

export function createNumberFormatters(t: TFunction, { decimalSeparator, usesUsUnits }: NumberFormatOptions) {
  /** Rounds to one decimal. */
  function formatNumber(value: number): string {
    return String(Math.round(value * 10) / 10).replace('.', decimalSeparator);
  }

  return {
    formatNumber,

    /** "1.5 servings" */
    formatServings: (servings: number) =>
      t('common.servings', { count: servings, amount: formatNumber(servings) }),

    /** "78 g", or "78 g / 2.8 oz" on a device with US units. */
    formatServingAmount({ amount, unit }: ServingLine): string {
      const metricText = `${formatNumber(amount)}\u00a0${unit}`;
      const { metricPerUnit, symbol } = US_UNITS[unit];
      return usesUsUnits
        ? `${metricText} / ${formatNumber(amount / metricPerUnit)}\u00a0${symbol}`
        : metricText;
    },
  };
}
