import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Lists the ISO-XML and shapefile sets under `samplesDirectory` as `{name, format, path, expected}`,
 * with the `rateAttribute` and the probe `positions` that exercise their rates.
 */
export function listFarmDataSets(samplesDirectory) {
  return ['isoxml', 'shapefile'].flatMap((format) =>
    readdirSync(join(samplesDirectory, format)).map((name) => {
      const path = join(samplesDirectory, format, name);
      const expected = JSON.parse(readFileSync(join(path, 'expected.json'), 'utf8'));
      const probedMaps = expected.layers ?? expected.tasks.map((task) => task.prescription);
      const positions = probedMaps
        .flatMap((map) => map?.probes ?? [])
        .map(({ lat, lon }) => ({ lat, lon }));
      const rateAttribute = expected.layers?.flatMap((layer) => layer.rate_columns)[0];
      return { name, format, path, expected, rateAttribute, positions };
    }),
  );
}
