// SVG fragments, centred on the origin and reaching a radius of 100.

const BEAD_COUNT = 33;

function repeatAround(count: number, shape: string): string {
  return Array.from(
    { length: count },
    (_, index) => `<g transform="rotate(${(index * 360) / count})">${shape}</g>`,
  ).join('');
}

function getStarPath(outerRadius: number): string {
  const innerRadius = (outerRadius * Math.SQRT1_2) / Math.cos(Math.PI / 8);
  const points = Array.from({ length: 16 }, (_, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const angle = (index * Math.PI) / 8;
    return [Math.cos(angle), Math.sin(angle)].map((value) => (value * radius).toFixed(1));
  });
  return `M${points.join(' ')}Z`;
}

export function scaleShape(factor: number, shape: string): string {
  return `<g transform="scale(${factor})">${shape}</g>`;
}

/** An eight-pointed star of two interlaced squares, around a small solid star. */
function drawStar(color: string): string {
  const side = '<path d="M-65-65H65" stroke-linecap="square"/>';
  // Each side is cut where the next one passes over it.
  const mask = `<mask id="gap" maskUnits="userSpaceOnUse" x="-100" y="-100" width="200" height="200">
    <circle r="110" fill="white"/>
    <g transform="rotate(45)" stroke="black" stroke-width="19">${side}</g>
  </mask>`;
  const bands = repeatAround(8, `<g mask="url(#gap)">${side}</g>`);
  const center = `<path d="${getStarPath(36)}" fill="${color}"/>`;
  return `${mask}<g stroke="${color}" stroke-width="11">${bands}</g>${center}`;
}

/** The star inside a ring of prayer beads. */
export function drawEmblem(starColor: string, beadColor: string): string {
  const beads = repeatAround(BEAD_COUNT, `<circle cy="-94.5" r="5.5" fill="${beadColor}"/>`);
  return beads + scaleShape(0.8, drawStar(starColor));
}

/** The star without interlacing, which would blur below about 48 pixels. */
export function drawSmallStar(color: string): string {
  const outerStar = getStarPath(100) + getStarPath(74);
  return `<path d="${outerStar}${getStarPath(40)}" fill="${color}" fill-rule="evenodd"/>`;
}

export function drawBackground(color: string, cornerRadius = 0): string {
  return `<rect x="-100" y="-100" width="200" height="200" rx="${cornerRadius}" fill="${color}"/>`;
}

export function createSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-100 -100 200 200">${content}</svg>\n`;
}
