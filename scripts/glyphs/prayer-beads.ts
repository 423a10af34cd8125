import type { IconNode } from 'lucide';

const LOOP = { centerX: 12, centerY: 9.5, radius: 7.5 };
const BEAD_COUNT = 12;
// Less than half the stroke's width, so the stroke fills the bead.
const BEAD_RADIUS = 0.7;

function createBead(index: number): IconNode[number] {
  const angle = (2 * Math.PI * index) / BEAD_COUNT;
  const cx = (LOOP.centerX + LOOP.radius * Math.cos(angle)).toFixed(2);
  const cy = (LOOP.centerY + LOOP.radius * Math.sin(angle)).toFixed(2);
  return ['circle', { cx, cy, r: BEAD_RADIUS }];
}

/** A misbaha on Lucide's 24-point grid, since Lucide has none. */
export const PRAYER_BEADS: IconNode = [
  ...Array.from({ length: BEAD_COUNT }, (_, index) => createBead(index)),
  ['path', { d: 'M12 17v6M12 19.5 10 22.5M12 19.5l2 3' }],
];
