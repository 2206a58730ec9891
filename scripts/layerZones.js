const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const TOP_DOWN = ['app', 'view', 'widget', 'entity', 'shared'];
const SLICED = ['view', 'widget', 'entity'];
const OPEN_TO_ITS_LAYER = 'src/entity/currency';

function slicesOf(layer) {
  const folder = path.join(__dirname, '../src', layer);
  return existsSync(folder) ? readdirSync(folder).map((slice) => `src/${layer}/${slice}`) : [];
}

const downwardOnly = TOP_DOWN.map((layer, depth) => ({
  target: `src/${layer}`,
  from: [...TOP_DOWN.slice(0, depth), 'mocks', 'test-utils'].map((above) => `src/${above}`),
  message: 'A layer imports only from the layers below it.',
}));

const sliceRules = SLICED.flatMap((layer) =>
  slicesOf(layer).flatMap((slice) => {
    const above = TOP_DOWN.slice(0, TOP_DOWN.indexOf(layer)).map((name) => `src/${name}`);
    const siblings = slicesOf(layer).filter((other) => other !== slice);
    const door = {
      target: ['index.ts', ...above, ...siblings],
      from: slice,
      except: ['./index.ts'],
      message: 'A slice is entered through its index.ts.',
    };
    const wall = {
      target: siblings,
      from: slice,
      message: 'Slices of one layer do not import each other.',
    };
    return slice === OPEN_TO_ITS_LAYER || siblings.length === 0 ? [door] : [door, wall];
  })
);

/** The architecture, as zones for the linter's import/no-restricted-paths. */
module.exports = [...downwardOnly, ...sliceRules];
