/** Wedges are drawn in a square of this size, centered on the origin. */
export const VIEW_BOX_SIZE = 100;

const HALF_GAP = 1.3;
const CORNER_RADIUS = 3.3;
/** With many wedges, the gap and the corners shrink so that the tips stay within this radius. */
const MAX_APEX_RADIUS = 18;

/**
 * A wedge is a sharp sector, inset by its corner radius and stroked with round joins to its full size.
 * The radii below describe the inset sector.
 */
export interface WedgeGeometry {
  /** Radians, clockwise from the top. */
  centerAngle: number;
  halfAngle: number;
  /** Distance between a straight side and the boundary with the next wedge. */
  sideInset: number;
  apexRadius: number;
  outerRadius: number;
  strokeWidth: number;
}

export function getWedgeGeometry(index: number, wedgeCount: number): WedgeGeometry {
  const halfAngle = Math.PI / wedgeCount;
  const isFullCircle = wedgeCount === 1;
  const fullInset = HALF_GAP + CORNER_RADIUS;
  const scale = isFullCircle ? 1 : Math.min(1, (MAX_APEX_RADIUS * Math.sin(halfAngle)) / fullInset);
  const sideInset = fullInset * scale;

  return {
    centerAngle: (2 * index + 1) * halfAngle,
    halfAngle,
    sideInset,
    apexRadius: isFullCircle ? 0 : sideInset / Math.sin(halfAngle),
    outerRadius: VIEW_BOX_SIZE / 2 - CORNER_RADIUS * scale,
    strokeWidth: 2 * CORNER_RADIUS * scale,
  };
}

function formatPoint(radius: number, angle: number): string {
  'worklet';
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

/** Returns the SVG path of the wedge, filled from its apex outward to `progress` (0 to 1). */
export function getWedgePath(geometry: WedgeGeometry, progress: number): string {
  'worklet';
  const { centerAngle, halfAngle, sideInset, apexRadius, outerRadius } = geometry;
  const radius = apexRadius + (outerRadius - apexRadius) * progress;
  const arc = `A ${radius.toFixed(2)} ${radius.toFixed(2)} 0 0 1`;

  if (apexRadius === 0) {
    const top = formatPoint(radius, 0);
    return `M ${top} ${arc} ${formatPoint(radius, Math.PI)} ${arc} ${top} Z`;
  }

  const arcHalfAngle = halfAngle - Math.asin(sideInset / radius);
  const apex = formatPoint(apexRadius, centerAngle);
  const arcStart = formatPoint(radius, centerAngle - arcHalfAngle);
  const arcEnd = formatPoint(radius, centerAngle + arcHalfAngle);
  return `M ${apex} L ${arcStart} ${arc} ${arcEnd} Z`;
}
