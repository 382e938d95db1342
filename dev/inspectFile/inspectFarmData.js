import { systemClock } from '@drawbar/app/src/adapters/systemClock';
import { createTimeSlicer } from '@drawbar/app/src/domain/time/createTimeSlicer';
import { createFormatters } from '@drawbar/app/src/i18n/createFormatters';
import { createI18n } from '@drawbar/app/src/i18n/createI18n';
import { describeImportIssue } from '@drawbar/app/src/i18n/describeImportIssue';

import { listInputFiles } from './listInputFiles';
import { summarizeFarmData } from './summarizeFarmData';

/**
 * Runs the app's importers on a directory, a zip, a TASKDATA.XML or a .shp, and returns the fields,
 * the rate of each prescription at each of `positions`, and the messages that the operator would see.
 */
export async function inspectFarmData(path, { rateAttribute, positions } = {}) {
  const { t } = createI18n('en');
  const formatters = createFormatters({ language: 'en', unitSystem: 'metric', t });
  const slicer = createTimeSlicer(systemClock);
  const { issues, ...summary } = await summarizeFarmData(listInputFiles(path), {
    rateAttribute,
    positions,
    slicer,
  });
  const describeIssues = (severity) =>
    issues
      .filter((issue) => issue.severity === severity)
      .map((issue) => `${issue.path}: ${describeImportIssue(issue, t, formatters)}`);
  return { ...summary, warnings: describeIssues('warning'), errors: describeIssues('error') };
}
