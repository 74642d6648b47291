export const INK = '#22201f';
export const STEM_GREEN = '#5c9a48';

export function repeatShape(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function fillPath(pathData: string, color: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function strokePath(
  pathData: string,
  color: string,
  width: number,
  attributes = '',
): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" ${attributes}/>`;
}

export function fillEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  color: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`;
}

export function fillCircle(x: number, y: number, radius: number, color: string): string {
  return fillEllipse(x, y, radius, radius, color);
}

export function transformShape({ x = 0, y = 0, degrees = 0, scale = 1 }, markup: string): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${markup}</g>`;
}

/** Returns `markup` with its reflection about the vertical axis. */
export function mirrorShape(markup: string): string {
  return `${markup}<g transform="scale(-1 1)">${markup}</g>`;
}

export function radiateShape(count: number, markup: string): string {
  return repeatShape(count, index => transformShape({ degrees: (360 * index) / count }, markup));
}

/** A leaf or petal that points up from the origin, shaded on one side. */
export function drawBlade(length: number, width: number, color: string): string {
  const rightEdge = `M0 0C${width} ${-length * 0.25} ${width} ${-length * 0.8} 0 ${-length}`;
  const leftEdge = `C${-width} ${-length * 0.8} ${-width} ${-length * 0.25} 0 0`;
  return fillPath(rightEdge + leftEdge, color) + fillPath(rightEdge, '#000', 0.1);
}

export function drawEye(x: number, y: number, radius = 3.6): string {
  return (
    fillCircle(x, y, radius + 1, '#ffffff88') +
    fillCircle(x, y, radius, '#111') +
    fillCircle(x - radius / 3, y - radius / 3, radius / 3, '#fff')
  );
}

/** Out-of-focus foliage, in a hue that `random` selects. */
export function drawBackdrop(random: () => number): string {
  const hue = 70 + random() * 90;
  return [
    `<linearGradient id="foliage" x2="0.2" y2="1"><stop stop-color="hsl(${hue - 15},42%,72%)"/><stop offset="0.55" stop-color="hsl(${hue + 10},30%,46%)"/><stop offset="1" stop-color="hsl(${hue + 25},45%,20%)"/></linearGradient>`,
    '<radialGradient id="glow"><stop offset="0.55" stop-color="#fff8d8" stop-opacity="0.2"/><stop offset="1" stop-color="#fff8d8" stop-opacity="0"/></radialGradient>',
    fillPath('M-150-200h300v400h-300z', 'url(#foliage)'),
    repeatShape(22, () =>
      fillCircle(random() * 300 - 150, random() * 280 - 200, 12 + random() * 30, 'url(#glow)'),
    ),
    repeatShape(34, () => {
      const lean = random() * 70 - 35;
      const height = 90 + random() * 190;
      return fillPath(
        `M${random() * 320 - 160} 205q0 ${-height / 2} ${lean} ${-height}q${10 - lean} ${height / 2} ${11 - lean} ${height}z`,
        '#0d4428',
        0.16,
      );
    }),
  ].join('');
}
