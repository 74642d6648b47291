import { z } from 'zod';

import { createRandom } from '../../random';
import {
  drawBlade,
  fillCircle,
  fillPath,
  mirrorShape,
  radiateShape,
  repeatShape,
  STEM_GREEN,
  strokePath,
  transformShape,
} from './shapes';

export const sceneNameSchema = z.enum(['meadow', 'bare-field', 'seedlings', 'cover-crop', 'creek']);
export type SceneName = z.infer<typeof sceneNameSchema>;

const TREE =
  strokePath('M0 0V-30M0-14L-10-28M0-18L10-30', '#5d4632', 4) +
  fillCircle(-17, -36, 15, '#1b6640') +
  fillCircle(17, -37, 15, '#1b6640') +
  fillCircle(0, -48, 20, '#2d7d4c');
const CLOUD = strokePath('M-24 0H24M-8-8H6', '#ffffff', 16);
const HORIZON = [
  '<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8fc3e4"/><stop offset="1" stop-color="#fbefcf"/></linearGradient>',
  fillPath('M-150-200h300v180h-300z', 'url(#sky)'),
  transformShape({ x: -70, y: -130 }, CLOUD) +
    transformShape({ x: 88, y: -154, scale: 0.7 }, CLOUD),
  fillPath('M-150-56Q-80-84 0-58T150-66V0H-150', '#a9c8a4') +
    fillPath('M-150-36Q-40-60 50-44T150-46V0H-150', '#7fb083'),
  transformShape({ x: 56, y: -28 }, TREE) + transformShape({ x: -96, y: -32, scale: 0.5 }, TREE),
].join('');
const FURROWS = repeatShape(21, index =>
  fillPath(`M${index * 15 - 150}-26L${index * 66 - 670} 200h24z`, '#000', 0.13),
);

function drawGround(color: string): string {
  return fillPath('M-150-28Q0-38 150-28V200H-150', color);
}

function drawTuft(color: string): string {
  return [-34, -12, 10, 32]
    .map(degrees => transformShape({ degrees }, drawBlade(34, 3.5, color)))
    .join('');
}

function drawWildflower(color: string): string {
  return (
    drawTuft('#3f8a4a') +
    strokePath('M0 0V-40', STEM_GREEN, 1.6) +
    transformShape(
      { y: -40 },
      radiateShape(9, drawBlade(12, 4, color)) + fillCircle(0, 0, 3.4, '#6b3d1c'),
    )
  );
}

/** Scatters `plants` over the ground, larger toward the viewer. */
function scatterPlants(count: number, plants: string[]): string {
  const random = createRandom(count);
  return repeatShape(count, index => {
    const proximity = (index / count) ** 1.8;
    return transformShape(
      { x: random() * 310 - 155, y: proximity * 240 - 24, scale: 0.14 + proximity * 1.2 },
      plants[index % plants.length] ?? '',
    );
  });
}

const FOREGROUNDS: Record<SceneName, () => string> = {
  'bare-field': () => drawGround('#a07a52') + FURROWS + scatterPlants(24, [drawTuft('#d8c08a')]),
  seedlings: () =>
    drawGround('#876544') +
    FURROWS +
    scatterPlants(170, [mirrorShape(transformShape({ degrees: 42 }, drawBlade(17, 7, '#8cc657')))]),
  'cover-crop': () =>
    drawGround('#6aa04c') +
    FURROWS +
    scatterPlants(520, [drawTuft('#8cc657'), drawTuft('#3f8a4a')]),
  meadow: () =>
    drawGround('#79ad55') +
    scatterPlants(340, [
      drawTuft('#a9c862'),
      ...['#e587b8', '#f7bd26', '#fffdf6', '#9a7be0'].map(drawWildflower),
    ]),
  creek: () =>
    drawGround('#79ad55') +
    scatterPlants(260, [drawTuft('#3f8a4a'), drawTuft('#a9c862')]) +
    fillPath(
      'M-8-33C-70 0 60 10-20 70S-90 160-84 200H60C10 150 30 120 62 70S-44 0 2-33Z',
      '#9fd0e2',
    ) +
    strokePath('M8 62h24M-20 108h30M-44 160h38M-6 178h26', '#fff', 2),
};

export function drawScene(name: SceneName): string {
  return HORIZON + FOREGROUNDS[name]();
}
