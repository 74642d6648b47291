import { fitCamera, listViewTiles, projectToView } from '../webMercator';

const SIZE = { width: 400, height: 800 };

test('fits wide bounds between the side paddings', () => {
  const camera = fitCamera([-93.53, 42.1, -93.51, 42.101], SIZE, { left: 50, right: 10 }, 20);

  expect(projectToView({ ...camera, ...SIZE }, [-93.53, 42.1]).x).toBeCloseTo(50);
  expect(projectToView({ ...camera, ...SIZE }, [-93.51, 42.1]).x).toBeCloseTo(390);
});

test('stops at the maximum zoom for a single point', () => {
  expect(fitCamera([10, 50, 10, 50], SIZE, 0, 18).zoom).toBe(18);
});

test('lists the XYZ tile that contains a position', () => {
  const tiles = listViewTiles({ center: [13.37771, 52.51628], zoom: 16, width: 1, height: 1 });

  expect(tiles).toMatchObject([{ zoom: 17, column: 70406, row: 42987 }]);
});

test('wraps tile columns across the antimeridian', () => {
  const tiles = listViewTiles({ center: [180, -16], zoom: 3, width: 100, height: 1 });

  expect(tiles.map(tile => tile.column)).toEqual([15, 0]);
});
