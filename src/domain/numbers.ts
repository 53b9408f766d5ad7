export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function isMultipleInRange(value: number, range: { min: number; max: number; step: number }): boolean {
  return value >= range.min && value <= range.max && Number.isInteger(value / range.step);
}
