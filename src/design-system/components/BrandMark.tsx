import { SWATCHES } from '../tokens/swatches';
import { RadialChart } from './RadialChart';

const WEDGE_COUNT = 8;

interface BrandMarkProps {
  size: number;
  /** Progress of each wedge, clockwise from the top; a missing value is 0. */
  progressValues?: readonly number[];
}

export const LOGO_PROGRESS_VALUES = [1, 0.7, 0.55, 1, 0.4, 1, 0.62, 0.82];

/** The citrus mark as artwork, in the first eight swatches. */
export function BrandMark({ size, progressValues = LOGO_PROGRESS_VALUES }: BrandMarkProps) {
  const segments = SWATCHES.slice(0, WEDGE_COUNT).map(({ name, hex }, index) => ({
    id: name,
    color: hex,
    progress: progressValues[index] ?? 0,
  }));

  return <RadialChart segments={segments} size={size} />;
}
