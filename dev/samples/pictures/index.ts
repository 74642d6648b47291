import sharp from 'sharp';

import { createRandom } from '../../random';
import { drawScene, type SceneName } from './scenes';
import { drawBackdrop } from './shapes';
import { drawSpecies } from './speciesDrawings';

export { sceneNameSchema, type SceneName } from './scenes';

const jpegByMarkup = new Map<string, Promise<Buffer>>();

/** Drawings use a 300 by 400 canvas with the origin at its center. */
function renderJpeg(markup: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="840" height="1120" viewBox="-150 -200 300 400" stroke-linecap="round" stroke-linejoin="round">${markup}</svg>`;
  const jpeg = jpegByMarkup.get(markup) ?? sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
  jpegByMarkup.set(markup, jpeg);
  return jpeg;
}

export function renderSpeciesPicture(scientificName: string): Promise<Buffer> {
  return renderJpeg(drawBackdrop(createRandom(scientificName)) + drawSpecies(scientificName));
}

export function renderScenePicture(name: SceneName): Promise<Buffer> {
  return renderJpeg(drawScene(name));
}
