import { hashToUnit } from '../../random';
import {
  drawBlade,
  fillCircle,
  fillEllipse,
  fillPath,
  mirrorShape,
  radiateShape,
  repeatShape,
  STEM_GREEN,
  strokePath,
  transformShape,
} from './shapes';

const GOLDEN_ANGLE_DEGREES = 137.5;
const BARK = '#5d4632';

/** Three stems of different sizes, each topped by `flowerHead`. */
export function drawClump(flowerHead: string, leafWidth = 16): string {
  const stem =
    strokePath('M0 0Q5 150-4 420', STEM_GREEN, 4.5) +
    repeatShape(5, index =>
      transformShape(
        { x: 1, y: 125 + index * 36, degrees: index % 2 ? 52 : -55 },
        drawBlade(78, leafWidth, index % 2 ? '#6fae52' : '#4d8f45'),
      ),
    );
  return [
    { x: -82, y: 38, degrees: -12, scale: 0.58 },
    { x: 84, y: 22, degrees: 13, scale: 0.64 },
    { y: -28 },
  ]
    .map(transform => transformShape(transform, stem + flowerHead))
    .join('');
}

function drawSpiral(count: number, spacing: number, markup: string): string {
  return repeatShape(count, index =>
    transformShape(
      { degrees: index * GOLDEN_ANGLE_DEGREES },
      transformShape({ y: spacing * Math.sqrt(count - index - 1) }, markup),
    ),
  );
}

export function drawDaisy(petalColor: string, discColor: string, petalCount = 13): string {
  const petals = radiateShape(petalCount, drawBlade(74, 190 / petalCount, petalColor));
  return (
    transformShape({ degrees: 180 / petalCount, scale: 0.9 }, petals) +
    fillCircle(0, 0, 40, '#00000018') +
    petals +
    fillCircle(0, 0, 21, discColor) +
    drawSpiral(60, 2.5, fillCircle(0, 0, 1.2, '#ffcf6688'))
  );
}

export function drawBlossom(petalColor: string, petalCount: number): string {
  const petal =
    drawBlade(76, 175 / petalCount, petalColor) +
    strokePath('M0-14V-58M-4-14Q-16-30-17-50M4-14Q16-30 17-50', '#ffffff44', 1);
  const stamen =
    strokePath('M0 0Q4-12 0-22', '#3d2a7a', 2) + fillEllipse(0, -23, 4.5, 3, '#ffd23f');
  return (
    radiateShape(petalCount, petal) + fillCircle(0, 0, 13, '#00000030') + radiateShape(6, stamen)
  );
}

function drawFloret(color: string): string {
  return (
    fillCircle(0, 1, 8, '#00000022') +
    radiateShape(5, drawBlade(13, 6.5, color)) +
    fillCircle(0, 0, 2, '#fff3c4')
  );
}

export function drawUmbel(color: string): string {
  return (
    radiateShape(14, strokePath('M0 0V50', STEM_GREEN, 1.5)) +
    drawSpiral(46, 8.4, drawFloret(color))
  );
}

export function drawSpike(color: string): string {
  const floretCount = 56;
  return (
    strokePath('M0 0V-92', STEM_GREEN, 3) +
    repeatShape(floretCount, index => {
      const growth = index / floretCount;
      const x = Math.sin(index * 2.4) * (3 + 25 * growth);
      return transformShape(
        { x, y: -92 + 175 * growth ** 1.25, degrees: index * 40, scale: 0.4 + growth },
        drawFloret(color),
      );
    })
  );
}

export function drawBells(color: string): string {
  const bell =
    strokePath('M0 0V24', STEM_GREEN, 2) +
    fillPath('M-4 22H4L5 48Q17 52 19 76H-19Q-17 52-5 48Z', color) +
    fillPath('M-4 22H4L5 40H-5Z', '#d68fd0') +
    fillEllipse(0, 76, 19, 6, '#dbe6ff') +
    fillCircle(0, 77, 2.5, '#fff3c4');
  const bells = [-72, 70, -36, 35, 0].map(degrees => transformShape({ y: -36, degrees }, bell));
  return (
    strokePath('M0 0V-36', STEM_GREEN, 4) +
    mirrorShape(transformShape({ y: -34, degrees: 40 }, drawBlade(52, 20, '#6fae52'))) +
    bells.join('')
  );
}

export function drawSeedHead(color: string): string {
  const raceme = repeatShape(12, index =>
    transformShape({ y: -index * 7, degrees: index % 2 ? 20 : -20 }, drawBlade(19, 4.5, color)),
  );
  return [-27, 2, 29].map(degrees => transformShape({ degrees }, raceme)).join('');
}

const LEAF_HALF_OUTLINES = {
  oak: 'M0-6Q22-14 10-24Q36-34 14-44Q40-62 13-64Q26-84 8-80Q7-94 0-94Z',
  maple: 'M0-18L30-14L25-25L50-48L37-48L40-66L15-52L21-80L10-76L0-98Z',
};

export function drawLobedLeaf(outline: keyof typeof LEAF_HALF_OUTLINES, color: string): string {
  const halfLeaf = LEAF_HALF_OUTLINES[outline];
  return (
    mirrorShape(
      fillPath(halfLeaf, color) + strokePath('M0 0V-82M0-24L17-35M0-44L17-56', '#ffffff55', 1.2),
    ) + fillPath(halfLeaf, '#000', 0.1)
  );
}

export function drawFloweringTwig(color: string): string {
  return (
    strokePath('M0 0V-80', BARK, 3) +
    repeatShape(13, index =>
      transformShape(
        { x: Math.sin(index * 2.4) * 13, y: -10 - index * 6, degrees: index * 30 },
        drawFloret(color),
      ),
    )
  );
}

export function drawBranch(sprig: string): string {
  const sprigs = repeatShape(8, index =>
    transformShape(
      {
        x: -150 + index * 29,
        degrees: index % 2 ? 148 : 22,
        scale: 0.9 + 0.25 * hashToUnit(index),
      },
      sprig,
    ),
  );
  return transformShape(
    { degrees: -20 },
    strokePath('M-180 0H62', BARK, 6) + sprigs + transformShape({ x: 58, degrees: 70 }, sprig),
  );
}

export function drawToadstool(): string {
  const toadstool =
    fillPath('M-14-10H14Q14 60 24 92Q0 106-24 92Q-14 60-14-10', '#f6efdc') +
    fillPath('M-15 22H15L22 38Q0 46-22 38Z', '#e0d4b4') +
    fillEllipse(0, -10, 78, 14, '#dccfae') +
    fillPath('M-82-14C-74-96 74-96 82-14Q0 2-82-14', '#d8362a') +
    `<g transform="translate(0 -38) scale(1 0.48)">${drawSpiral(20, 13, fillCircle(0, 0, 5.5, '#fff6e2'))}</g>`;
  return (
    fillPath('M-150 92Q0 56 150 96V200H-150', '#3f6b35') +
    transformShape({ x: 84, y: 56, degrees: 10, scale: 0.45 }, toadstool) +
    toadstool
  );
}
