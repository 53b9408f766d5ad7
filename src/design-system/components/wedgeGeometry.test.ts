import { getWedgeGeometry, getWedgePath, VIEW_BOX_SIZE } from './wedgeGeometry';

describe.each([1, 2, 8, 25])('with %d wedges', (wedgeCount) => {
  const geometry = getWedgeGeometry(wedgeCount - 1, wedgeCount);

  it.each([0, 0.5, 1])('has a finite path at progress %d', (progress) => {
    expect(getWedgePath(geometry, progress)).toMatch(/^M [-\d. LA]+ Z$/);
  });

  it('reaches the edge of the view box with its stroke', () => {
    expect(geometry.outerRadius + geometry.strokeWidth / 2).toBeCloseTo(VIEW_BOX_SIZE / 2);
  });

  it('leaves at least half of the radius for the fill', () => {
    expect(geometry.apexRadius).toBeLessThan(geometry.outerRadius / 2);
  });
});
