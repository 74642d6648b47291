import {
  drawBlade,
  drawEye,
  fillCircle,
  fillEllipse,
  fillPath,
  INK,
  mirrorShape,
  radiateShape,
  repeatShape,
  strokePath,
  transformShape,
} from './shapes';

const CREAM = '#fbf3df';
const YELLOW = '#f4c534';
const GROUND =
  fillPath('M-150 70Q0 40 150 74V200H-150', '#4b7d3c') +
  fillPath('M-150 130Q20 96 150 140V200H-150', '#376a35');
const LARGE_LEAF = transformShape(
  { x: -90, y: 170, degrees: 30 },
  drawBlade(350, 140, '#79b556') + strokePath('M0 40V-330', '#b4d98a', 3),
);

interface Plumage {
  body: string;
  breast?: string;
  wing?: string;
  beak?: string;
  /** SVG drawn over the body, such as a crest or a mask. */
  markings?: string;
}

export function drawBird({
  body,
  breast = body,
  wing = body,
  beak = INK,
  markings = '',
}: Plumage): string {
  const wingOutline = 'M-14-26C22-36 56 6 72 46C30 44-22 18-14-26';
  return [
    strokePath('M-160 92Q0 66 160 84', '#5d4632', 10),
    repeatShape(4, index =>
      transformShape(
        { x: index * 76 - 122, y: 82, degrees: index % 3 ? 160 : 20 },
        drawBlade(54, 20, '#79b556'),
      ),
    ),
    strokePath('M-8 40L-12 73M12 42L10 73M-19 75H-5M3 74H17', '#4a3a30', 3),
    fillPath('M40 14L108 66L96 78L28 42Z', wing),
    fillPath('M-64-54C-60-90-12-90-4-50C30-38 52-4 58 34C20 66-70 52-64-22Z', body),
    fillPath('M-64-40C-30-44-16-10 30 47C-20 60-72 34-64-40', breast),
    fillPath(wingOutline, wing) + fillPath(wingOutline, '#000', 0.16),
    strokePath('M8 6Q30 30 62 41M16-4Q36 22 62 35M26-10Q42 12 58 26', '#ffffff55', 1.6),
    markings,
    fillPath('M-61-62L-86-52L-62-45Z', beak),
    drawEye(-44, -59),
  ].join('');
}

export function drawButterfly(wingColor: string, veinWidth: number): string {
  const wings = [
    fillPath('M3 0C50-8 84 14 72 48C60 84 14 78 3 22Z', INK),
    fillPath('M7 6C44 0 70 18 60 44C50 68 18 62 7 22Z', wingColor),
    fillPath('M3-8C20-56 76-84 100-68C108-48 86-18 78 4Q40 10 3 4Z', INK),
    fillPath('M8-7C24-42 50-58 70-60Q84-40 68-3Q40 2 8-1Z', wingColor),
    strokePath(
      'M8-4L62-56M28-22L78-36M20-10L74-18M8 8L64 26M8 10L54 52M8 14L32 60',
      INK,
      veinWidth,
    ),
    strokePath(
      'M80-66Q100-70 96-52L76-4M70 26Q70 62 40 68Q26 66 18 54',
      CREAM,
      3.4,
      'stroke-dasharray="0.1 7.5"',
    ),
    strokePath('M1-22Q8-48 20-56', INK, 1.5) + fillCircle(20, -56, 2.4, INK),
  ].join('');
  return transformShape(
    { degrees: -12, scale: 0.95 },
    mirrorShape(wings) + fillEllipse(0, 12, 6, 32, INK) + fillCircle(0, -20, 7, INK),
  );
}

const INSECT_LEGS = mirrorShape(
  strokePath('M16-26L44-44L50-62M20 0L58-2L72 12M18 24L52 48L54 72M6-58Q12-78 26-82', INK, 3.5),
);

export function drawBumbleBee(bandColor: string): string {
  const bee = [
    INSECT_LEGS,
    fillEllipse(0, 32, 34, 44, INK) + fillEllipse(0, -50, 18, 14, INK),
    strokePath('M-26 26Q0 38 26 26', bandColor, 17) + strokePath('M-22 10Q0 20 22 10', YELLOW, 17),
    transformShape(
      { y: -18 },
      radiateShape(44, drawBlade(33, 7, YELLOW)) + radiateShape(16, drawBlade(13, 5, INK)),
    ),
    mirrorShape(transformShape({ x: 16, y: -22, degrees: 118 }, drawBlade(80, 22, '#eef6ffaa'))),
  ].join('');
  return (
    transformShape({ y: 24 }, radiateShape(15, drawBlade(140, 28, '#c48fd8'))) +
    transformShape({ degrees: 24 }, bee)
  );
}

export function drawLadyBeetle(): string {
  const spots =
    fillCircle(28, -6, 8, INK) +
    fillCircle(17, 22, 10, INK) +
    fillCircle(33, 38, 6, INK) +
    fillEllipse(18, -46, 7, 6, CREAM);
  const beetle = [
    INSECT_LEGS,
    fillEllipse(0, -42, 30, 22, INK) + fillEllipse(0, 14, 52, 56, '#dc3526'),
    mirrorShape(spots) + fillCircle(0, -30, 10, INK) + strokePath('M0-40V69', INK, 1.6),
    strokePath('M-42 0Q-38-22-22-30', '#ffffff66', 5),
  ].join('');
  return LARGE_LEAF + transformShape({ degrees: -24 }, beetle);
}

export function drawOrbWeaver(): string {
  const legs = 'M6-26L26-62L34-104M8-22L46-50L68-86M8-14L44-4L58 18M6-10L44 34L54 92';
  return [
    radiateShape(
      14,
      strokePath(
        `M0 0V-260${repeatShape(9, index => `M0 ${-24 * (index + 1)}l${10.4 * (index + 1)} ${2.4 * (index + 1)}`)}`,
        '#ffffff77',
        0.7,
      ),
    ),
    mirrorShape(
      strokePath(legs, INK, 4) + strokePath(legs, '#d98a3a', 4, 'stroke-dasharray="12 26"'),
    ),
    fillEllipse(0, -20, 14, 17, '#d9d9d2') + fillEllipse(0, 26, 25, 37, INK),
    mirrorShape(strokePath('M8 2L15 0M9 16L21 14M9 30L21 32M7 44L15 49', YELLOW, 7)),
  ].join('');
}

export function drawTurtle(): string {
  const skin = '#55583a';
  return [
    GROUND,
    strokePath('M-30 36L-42 62H-52M58 36L68 62H58M84 34L102 44', skin, 16),
    strokePath('M-40 26Q-62 18-70-8', skin, 22) + fillEllipse(-76, -14, 21, 14, skin),
    strokePath('M-92-7Q-76-4-74 6Q-68 24-52 31', YELLOW, 8),
    fillPath('M-52 34C-52-62 88-62 90 34Z', '#31382a') + strokePath('M-52 36H90', '#b9a14a', 8),
    strokePath(
      'M-38 22C-28-44 68-44 76 22M-20 22C-12-22 52-22 58 22M-2 22C4 0 36 0 40 22',
      '#dcc75a',
      3.5,
      'stroke-dasharray="1 10"',
    ),
    drawEye(-81, -18),
  ].join('');
}

export function drawFrog(): string {
  const half = [
    transformShape(
      { x: 52, y: 30, degrees: 24 },
      fillEllipse(0, 0, 22, 38, '#5f9e3e') +
        fillCircle(6, -14, 7, '#3b4d25') +
        fillCircle(9, 8, 6, '#3b4d25'),
    ),
    fillPath('M-1-48C66-50 58-14 46-2Q56 62-1 64Z', '#86bd4e') +
      fillPath('M-1-6Q30-8 36-14Q34 60-1 62Z', '#eef0c4'),
    strokePath('M36 18L30 66M30 66L18 74M30 66L32 78M30 66L44 74M52 64L80 68', '#76ad45', 9),
    fillCircle(28, -48, 17, '#86bd4e') + fillCircle(29, -49, 11, YELLOW) + drawEye(29, -49, 7),
    strokePath('M0-14Q26-14 44-25', '#3b4d25', 2),
  ].join('');
  return (
    fillPath('M-150 30H150V200H-150', '#4f93a3') +
    fillEllipse(0, 68, 124, 34, '#2f7442') +
    mirrorShape(half)
  );
}

export function drawRabbit(): string {
  const fur = '#a98762';
  const ear = drawBlade(70, 18, fur) + drawBlade(56, 8, '#e6b8a8');
  return [
    GROUND,
    fillCircle(74, 44, 16, CREAM) +
      fillEllipse(14, 22, 62, 50, fur) +
      fillEllipse(32, 36, 38, 35, '#94734f'),
    fillEllipse(-34, 20, 16, 28, CREAM) + strokePath('M-24 40L-28 68H-40M30 69H0', fur, 13),
    transformShape({ x: -34, y: -44, degrees: 26 }, ear) +
      transformShape({ x: -44, y: -44, degrees: -4 }, ear),
    fillPath('M-82-16C-74-66-8-62-10-20C-12 8-76 10-82-16', fur) +
      fillCircle(-80, -19, 4, '#6b4038'),
    drawEye(-54, -28, 5),
  ].join('');
}

export function drawFox(): string {
  const fur = '#dd7530';
  const half = [
    fillPath('M-1-30H26Q62 40 48 84H-1Z', fur) +
      fillPath('M-1-20H24Q22 24-1 46Z', CREAM) +
      strokePath('M16 56V82', '#3a2a24', 13),
    fillPath('M12-72L46-108Q56-76 44-52Z', fur) + fillPath('M25-72L43-94Q47-76 41-62Z', '#3a2a24'),
    fillPath('M-1-78Q44-78 60-34Q30-12-1-4Z', CREAM) +
      fillPath('M-1-78Q44-78 60-34Q16-46 7-14H-1Z', fur),
    drawEye(20, -47),
  ].join('');
  return [
    GROUND,
    fillPath('M30 84C110 96 124 30 96-14C84 30 60 36 30 50Z', '#c9642a') +
      fillPath('M96-14Q112 12 110 36L98 26L82 20Q92 6 96-14', CREAM),
    mirrorShape(half) + fillEllipse(0, -13, 7, 5, INK),
  ].join('');
}
