// Writes assets/mapImages.json. Map layers draw only bitmaps, and the map has no glyph server.
import { readFileSync, writeFileSync } from 'node:fs';

import sharp, { type Sharp } from 'sharp';

import { MAP_IMAGE_PIXEL_RATIO } from '@/platform/map';
import { colors } from '@/theme';
import fontModules from '@assets/fonts.json';

const PIN_ICON_NAMES = [
  'factory',
  'flame',
  'flame-kindling',
  'footprints',
  'map-pin',
  'satellite',
  'shield-check',
  'sprout',
  'tractor',
  'trees',
];
const PIN_ICON_SIZE = 16;
const DIGIT_SIZE = 12;
const LOGO_WIDTH = 80;
const DOTS_PER_INCH = 72 * MAP_IMAGE_PIXEL_RATIO;

function renderSvg(svg: string, width: number): Sharp {
  return sharp(Buffer.from(svg), { density: DOTS_PER_INCH }).resize(width * MAP_IMAGE_PIXEL_RATIO);
}

function renderPinIcon(name: string): Sharp {
  const svg = readFileSync(require.resolve(`lucide-static/icons/${name}.svg`), 'utf8');
  return renderSvg(svg.replaceAll('currentColor', colors.textOnDark), PIN_ICON_SIZE);
}

function renderDigit(digit: string, color: string): Sharp {
  return sharp({
    text: {
      text: `<span foreground="${color}">${digit}</span>`,
      font: `Inter SemiBold ${DIGIT_SIZE}`,
      fontfile: require.resolve(fontModules['Inter-SemiBold']),
      dpi: DOTS_PER_INCH,
      rgba: true,
    },
  });
}

async function renderMapboxLogo(): Promise<Sharp> {
  const { width, height, body } = (await import('@iconify-icons/logos/mapbox')).default;
  const whiteBody = body.replace(/fill="#\w+"/g, `fill="${colors.textOnDark}"`);
  return renderSvg(`<svg viewBox="0 0 ${width} ${height}">${whiteBody}</svg>`, LOGO_WIDTH);
}

async function toDataUri(image: Sharp): Promise<string> {
  const bytes = await image.png({ palette: true, colors: 16 }).toBuffer();
  return `data:image/png;base64,${bytes.toString('base64')}`;
}

async function renderImageSet(names: string[], render: (name: string) => Sharp) {
  const entries = names.map(async name => [name, await toDataUri(render(name))] as const);
  return Object.fromEntries(await Promise.all(entries));
}

async function writeMapImages() {
  const digits = [...'0123456789'];
  const images = {
    pinIcons: await renderImageSet(PIN_ICON_NAMES, renderPinIcon),
    darkDigits: await renderImageSet(digits, digit => renderDigit(digit, colors.primary)),
    lightDigits: await renderImageSet(digits, digit => renderDigit(digit, colors.textOnDark)),
    mapboxLogo: await toDataUri(await renderMapboxLogo()),
  };
  writeFileSync('assets/mapImages.json', `${JSON.stringify(images, null, 2)}\n`);
}

void writeMapImages();
