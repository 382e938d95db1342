const SAMPLE_INTERVAL_MS = 1000;
const SAMPLES_PER_PART = 60;
/** While the storage fails, two hours of samples wait in memory; older ones are dropped. */
const MAX_UNSAVED_PART_COUNT = 120;

/** Collects a task's as-applied samples and saves them in parts, holding only the unsaved ones. */
export function createTimeLog({ taskId, repository, firstPartIndex }) {
  const unsavedParts = new Set();
  let part = { index: firstPartIndex, samples: [] };
  let nextSampleMs = -Infinity;

  return {
    isSampleDue: (nowMs) => nowMs >= nextSampleMs,

    appendSample(sample, nowMs) {
      const isOnSchedule = nowMs - nextSampleMs < SAMPLE_INTERVAL_MS;
      nextSampleMs = (isOnSchedule ? nextSampleMs : nowMs) + SAMPLE_INTERVAL_MS;
      if (part.samples.length === SAMPLES_PER_PART) part = { index: part.index + 1, samples: [] };
      part.samples.push(sample);
      unsavedParts.add(part);
      if (unsavedParts.size > MAX_UNSAVED_PART_COUNT) unsavedParts.delete([...unsavedParts][0]);
    },

    async saveParts() {
      for (const unsavedPart of [...unsavedParts]) {
        const sampleCount = unsavedPart.samples.length;
        await repository.savePart(taskId, unsavedPart.index, unsavedPart.samples);
        if (unsavedPart.samples.length === sampleCount) unsavedParts.delete(unsavedPart);
      }
    },
  };
}
