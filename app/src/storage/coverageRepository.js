import { z } from 'zod';

import { createRepository } from './createRepository';

const BLOCKS_PER_READ = 12;
const BASE64_PATTERN = /^[A-Za-z0-9+/]+={0,2}$/;

// A schema per value is too slow on Hermes for the thousands of tiles of a large field.
const isStoredTile = (tile) =>
  Array.isArray(tile) &&
  tile.slice(0, 4).every(Number.isInteger) &&
  typeof tile[4] === 'string' &&
  tile[4].length % 4 === 0 &&
  BASE64_PATTERN.test(tile[4]);

const coverageBlockSchema = z.object({
  id: z.string(),
  implementId: z.string(),
  productIds: z.array(z.string()),
  /** `[column, row, coveredPixelCount, firstPixelCount, encoded]` per tile. */
  tiles: z.custom((tiles) => Array.isArray(tiles) && tiles.every(isStoredTile)),
});

function addStoredBlock(coverage, { implementId, productIds, tiles }) {
  const layer = coverage.getOrCreateLayer(implementId, productIds);
  for (const [column, row, coveredPixelCount, firstPixelCount, encoded] of tiles) {
    layer.addTile({ column, row, coveredPixelCount, firstPixelCount, encoded });
  }
}

/** Stores coverage as one record per layer and block of tiles, so a save writes only what changed. */
export function createCoverageRepository({ recordStore }) {
  const blocks = createRepository({
    recordStore,
    collection: 'coverageBlocks',
    schema: coverageBlockSchema,
  });

  return {
    /** Adds the stored tiles of the task to `coverage`, without decoding them. */
    async loadCoverage(coverage, slicer) {
      const ids = await blocks.listIds(`${coverage.taskId}/`);
      for (let index = 0; index < ids.length; index += BLOCKS_PER_READ) {
        const storedBlocks = await blocks.getMany(ids.slice(index, index + BLOCKS_PER_READ));
        storedBlocks.forEach((block) => addStoredBlock(coverage, block));
        await slicer.yieldIfDue();
      }
    },

    async saveBlock({ taskId, layer, block, slicer }) {
      const { implementId, productIds } = layer;
      const tiles = [];
      for (const tile of block.tiles) {
        tiles.push([
          tile.column,
          tile.row,
          tile.coveredPixelCount,
          tile.firstPixelCount,
          tile.encode(),
        ]);
        if (slicer.isDue()) await slicer.yieldIfDue();
      }
      const id = `${taskId}/${[implementId, ...productIds].join('+')}/${block.column}_${block.row}`;
      await blocks.put({ id, implementId, productIds, tiles });
    },

    removeCoverage: (taskId) => blocks.removeByPrefix(`${taskId}/`),
  };
}
