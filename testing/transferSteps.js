import { createServices } from '@drawbar/app/src/services/createServices';

import { createPickedFiles } from './farmDataFixtures';
import { createMemoryAdapters } from './memoryAdapters';

/** Creates and loads the real services on memory adapters, with no gateway. */
export async function loadServices(adapterOverrides) {
  const services = createServices(createMemoryAdapters(adapterOverrides));
  await services.load();
  return services;
}

/** Imports `{path: content}` with the default choices; throws what the importer reports. */
export async function importFiles({ importer }, contentsByPath) {
  await importer.readFiles(createPickedFiles(contentsByPath));
  await importer.save();
  const { status, error, issues } = importer.store.getState();
  if (status !== 'done')
    throw error ?? new Error(`Import ended with issues=${JSON.stringify(issues)}`);
  importer.reset();
}

/** Exports the tasks and resolves to the `{fileName, mimeType, bytes}` that was shared. */
export async function exportFile({ exporter, device }, taskIds, options) {
  await exporter.exportTasks(taskIds, options);
  return device.fileSharer.calls.pop()[1];
}
