import type { Language } from '../../domain/types';

export type Localized<Value> = Record<Language, Value>;

export type ServingUnit = 'g' | 'ml';

/** A serving size from public dietary guidance. */
export interface ServingGuideline {
  /** For maintainers; never displayed. */
  description: string;
  sourceNames: Localized<readonly string[]>;
  unit: ServingUnit;
  /** Amount of a serving line without `usdaPortion`; null if the guideline gives only a measure. */
  amount: number | null;
  minimumAmount: number;
  maximumAmount: number;
}

/** A FoodData Central portion (`amount` of `measure` weighs `grams`), scaled by `multiplier`. */
export interface UsdaPortion {
  amount: number;
  measure: string;
  grams: number;
  multiplier: number;
}

export interface ServingLineRecord {
  measure: Localized<string>;
  /** In the unit of the guideline. */
  amount: number;
  guidelineId: string;
  usdaId?: number;
  usdaPortion?: UsdaPortion;
}

export interface FoodText {
  name: string;
  aliases: readonly string[];
  idea: string;
}

export interface FoodRecord extends Localized<FoodText> {
  id: string;
  cautionId?: string;
  servingLines: readonly ServingLineRecord[];
}
