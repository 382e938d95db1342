import { useEffect, useState } from 'react';
import {
  encodePictureUri,
  getCachedPictureUri,
} from '../../../isobus/virtualTerminal/presentation/pictures';

/** Decoding shares its thread with section control, so it pauses after this long. */
const SLICE_DURATION_MS = 12;

const pendingJobs = new Set();
let timeout = null;

function runSlice() {
  const deadlineMs = performance.now() + SLICE_DURATION_MS;
  for (const job of pendingJobs) {
    pendingJobs.delete(job);
    job();
    if (performance.now() >= deadlineMs) break;
  }
  timeout = pendingJobs.size > 0 ? setTimeout(runSlice, 0) : null;
}

function scheduleJob(job) {
  pendingJobs.add(job);
  timeout ??= setTimeout(runSlice, 0);
  return () => pendingJobs.delete(job);
}

/** Returns the data URI of a Picture Graphic, or null until it has been decoded. */
export function usePictureUri(picture, colorTable) {
  const [decoded, setDecoded] = useState(null);
  const cachedUri = picture ? getCachedPictureUri(picture, colorTable) : null;
  const isMissing = cachedUri === undefined;
  useEffect(() => {
    if (!isMissing) return undefined;
    return scheduleJob(() => setDecoded({ picture, uri: encodePictureUri(picture, colorTable) }));
  }, [picture, colorTable, isMissing]);
  if (!isMissing) return cachedUri;
  return decoded?.picture === picture ? decoded.uri : null;
}
