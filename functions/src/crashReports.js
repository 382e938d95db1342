const { getFirestore } = require('firebase-admin/firestore');
const { z } = require('zod');

const { HttpError } = require('./HttpError');

const RATE_WINDOW_MS = 60 * 60 * 1000;
const MAX_REPORTS_PER_WINDOW = 20;
const RETENTION_MS = 90 * 24 * 60 * 60 * 1000;

// Strict, so that a client cannot attach positions or other farm data as further properties.
const crashReportSchema = z.strictObject({
  id: z.string().regex(/^[\w-]{1,64}$/),
  kind: z.enum(['exception', 'rejection', 'render']),
  isFatal: z.boolean(),
  name: z.string().max(100),
  message: z.string().max(500),
  stack: z.string().max(4000),
  appVersion: z.string().max(40),
  platform: z.string().max(20),
  occurredAt: z.iso.datetime(),
});

function advanceRateWindow(rateWindow, nowMs) {
  if (!rateWindow || nowMs - rateWindow.startedAtMs >= RATE_WINDOW_MS) {
    return { startedAtMs: nowMs, reportCount: 1 };
  }
  if (rateWindow.reportCount >= MAX_REPORTS_PER_WINDOW) {
    throw new HttpError(429, 'rateLimited', `limit is ${MAX_REPORTS_PER_WINDOW} reports an hour`);
  }
  return { ...rateWindow, reportCount: rateWindow.reportCount + 1 };
}

/** Stores a report within the user's rate limit. A retry with the same id replaces the first. */
async function recordCrashReport(userId, { id, ...report }) {
  const firestore = getFirestore();
  const windowReference = firestore.collection('crashReportWindows').doc(userId);
  await firestore.runTransaction(async (transaction) => {
    const nowMs = Date.now();
    const rateWindow = (await transaction.get(windowReference)).data();
    transaction.set(windowReference, advanceRateWindow(rateWindow, nowMs));
    transaction.set(firestore.collection('crashReports').doc(`${userId}_${id}`), {
      ...report,
      userId,
      receivedAt: new Date(nowMs),
      deleteAt: new Date(nowMs + RETENTION_MS),
    });
  });
  return { id };
}

module.exports = { MAX_REPORTS_PER_WINDOW, crashReportSchema, recordCrashReport };
