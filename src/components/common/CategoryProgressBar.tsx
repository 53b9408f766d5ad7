import { ProgressBar } from '../../design-system';
import { getFillRatio } from '../../domain/categoryWeek';
import type { CategoryProgress } from '../../domain/dayProgress';

/** A weekly bar marks the expected servings and draws the day's share in a stronger tone. A target of 0 has no bar. */
export function CategoryProgressBar({ progress }: { progress: CategoryProgress }) {
  const { category, period, servings, dayServings, target, fillRatio, expectedServings, isMet } = progress;
  return (
    target > 0 && (
      <ProgressBar
        progress={fillRatio}
        color={category.color}
        markerPosition={expectedServings && !isMet ? getFillRatio(expectedServings, target) : undefined}
        highlightedShare={
          period === 'weekly' ? fillRatio - getFillRatio(servings - dayServings, target) : undefined
        }
      />
    )
  );
}
