import { edgeScrollSpeed } from '../reorder';

const HEIGHT = 400;

test.each([
  ['trembles at the foot', HEIGHT, 1, 0],
  ['trembles at the top', 0, -1, 0],
  ['slides no further than a tap may', HEIGHT, 12, 0],
  ['has just begun to carry it to the foot', HEIGHT, 40, 0.225],
  ['has carried it to the foot', HEIGHT, 200, 0.9],
  ['has carried it to the top', 0, -200, -0.9],
  ['has carried it half into the zone', HEIGHT - 28, 200, 0.225],
  ['has carried it to the middle', HEIGHT / 2, 200, 0],
  ['carries it away from the foot', HEIGHT - 20, -20, 0],
])('a row whose finger %s', (_, y, travelled, speed) => {
  expect(edgeScrollSpeed(y, travelled, HEIGHT)).toBeCloseTo(speed, 5);
});
