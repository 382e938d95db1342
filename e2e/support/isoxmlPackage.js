import { ISOXMLManager } from 'isoxml';

/** Loads an exported zip or TASKDATA.XML in the `isoxml` package, as farm software would. */
export async function loadInIsoxmlPackage({ mimeType, bytes }) {
  const manager = new ISOXMLManager();
  const isZip = mimeType === 'application/zip';
  await manager.parseISOXMLFile(isZip ? bytes : Buffer.from(bytes).toString(), mimeType);
  return manager;
}

/** The package expects lower-case extensions, whereas farm software expects upper-case names. */
export const listPackageWarnings = (manager) =>
  manager.getWarnings().filter((warning) => !warning.startsWith('Letter case'));
