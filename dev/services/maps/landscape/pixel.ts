/** One pixel being painted, at `x` meters east and `y` meters north on the landscape's plane. */
export class Pixel {
  x = 0;
  y = 0;
  red = 0;
  green = 0;
  blue = 0;
  /** From 0 to 1. Ground covers set it, and trees are painted over all of them. */
  treeDensity = 0;

  constructor(readonly sizeMeters: number) {}

  /** Blends in `color`, given as 0xRRGGBB. */
  paint(color: number, opacity = 1): void {
    if (opacity <= 0) return;
    const weight = Math.min(opacity, 1);
    this.red += ((color >> 16) - this.red) * weight;
    this.green += (((color >> 8) & 0xff) - this.green) * weight;
    this.blue += ((color & 0xff) - this.blue) * weight;
  }

  brighten(share: number): void {
    this.red *= 1 + share;
    this.green *= 1 + share;
    this.blue *= 1 + share;
  }

  /** Returns the share of this pixel inside a shape whose edge is `distanceMeters` away. */
  getCoverage(distanceMeters: number, blurMeters = 0.3): number {
    return mapRange(-distanceMeters / (this.sizeMeters + blurMeters), -0.5, 0.5);
  }

  getLineCoverage(offsetMeters: number, widthMeters: number, blurMeters = 0.3): number {
    return (
      this.getCoverage(offsetMeters - widthMeters / 2, blurMeters) -
      this.getCoverage(offsetMeters + widthMeters / 2, blurMeters)
    );
  }

  /** Returns a sine wave that fades out before it would alias. */
  getStripe(offsetMeters: number, periodMeters: number): number {
    const amplitude = mapRange(periodMeters / this.sizeMeters, 2, 4);
    return (
      amplitude &&
      amplitude * Math.sin((2 * Math.PI * (offsetMeters % periodMeters)) / periodMeters)
    );
  }
}

/** Maps `value` linearly to 0 at `start` and 1 at `end`, and clamps the result. */
export function mapRange(value: number, start: number, end: number): number {
  return Math.min(1, Math.max(0, (value - start) / (end - start)));
}

/** Returns the signed offset of `value` from the nearest multiple of `period`. */
export function getGridOffset(value: number, period: number): number {
  return value - Math.round(value / period) * period;
}
