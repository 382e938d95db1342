import { readFile } from 'node:fs/promises';

import { ObjectType } from '@drawbar/app/src/isobus/virtualTerminal/objects/objectType';
import { parseObjectPool } from '@drawbar/app/src/isobus/virtualTerminal/objects/parseObjectPool';

/** Returns the active mask and the id and type of each object in a pool file, by ascending id. */
export async function inspectObjectPool(path) {
  const bytes = new Uint8Array(await readFile(path));
  if (bytes.length === 0) throw new Error(`${path} is empty`);
  // A later object replaces an earlier one with the same id.
  const objects = [
    ...new Map(parseObjectPool(bytes).map((object) => [object.id, object])).values(),
  ];
  const workingSet = objects.find(({ type }) => type === ObjectType.WORKING_SET);
  return {
    activeMaskId: workingSet?.activeMaskId ?? null,
    objects: objects
      .sort((first, second) => first.id - second.id)
      .map(({ id, type }) => [id, type]),
  };
}
