import type { IconNode } from 'lucide';

function convertRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const [right, bottom] = [x + width, y + height];
  const arcTo = `A${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${right - radius}${arcTo} ${right} ${y + radius}`,
    `V${bottom - radius}${arcTo} ${right - radius} ${bottom}`,
    `H${x + radius}${arcTo} ${x} ${bottom - radius}`,
    `V${y + radius}${arcTo} ${x + radius} ${y}z`,
  ].join('');
}

function convertCircle(centerX: number, centerY: number, radius: number): string {
  const halfTurn = `a${radius} ${radius} 0 0 1`;
  return `M${centerX} ${centerY}m${-radius} 0${halfTurn} ${2 * radius} 0${halfTurn} ${-2 * radius} 0z`;
}

function convertShape([tag, attributes]: IconNode[number]): string {
  const read = (name: string): number => Number(attributes[name] ?? 0);
  switch (tag) {
    case 'path':
      // A leading relative move would otherwise start from the end of the previous shape.
      return String(attributes.d).replace(/^m/, 'M0 0m');
    case 'line':
      return `M${read('x1')} ${read('y1')}L${read('x2')} ${read('y2')}`;
    case 'circle':
      return convertCircle(read('cx'), read('cy'), read('r'));
    case 'rect':
      return convertRectangle(read('x'), read('y'), read('width'), read('height'), read('rx'));
    default:
      throw new Error(`Unsupported SVG element "${tag}", expected path, line, circle or rect`);
  }
}

/** Returns the data of one SVG path that has the outline of every shape. */
export function mergeShapes(shapes: IconNode): string {
  return shapes.map(convertShape).join('');
}
