import { createLicenseRecord, generateTestKeys } from './licenseFixtures';

const createResponse = (status, text) => ({ status, json: async () => JSON.parse(text) });

/** A `fetch` that stands for the Cloud Functions. It fails as if offline until given a reply. */
export function createMemoryFunctions(clock) {
  const keys = generateTestKeys();
  const requests = [];
  let respond = () => Promise.reject(new TypeError('Network request failed'));

  const functions = {
    keys,
    requests,

    async fetch(url, { headers, body, signal }) {
      const request = { name: url.split('/').pop(), headers, body: JSON.parse(body), signal };
      requests.push(request);
      return respond(request);
    },

    replyWithText(status, text) {
      respond = () => createResponse(status, text);
    },

    /** `createBody(requestBody)` returns the JSON body. */
    replyWithJson(status, createBody) {
      respond = (request) => createResponse(status, JSON.stringify(createBody(request.body)));
    },

    replyNever() {
      respond = () => new Promise(() => undefined);
    },

    /** `options` are those of `createLicenseRecord`. */
    async replyWithGrant(options) {
      const issuedAt = new Date(clock.getEpochMs());
      const record = await createLicenseRecord({ ...keys, issuedAt, ...options });
      const { status, expiresAt, signedToken } = record;
      functions.replyWithJson(200, () => ({ status, expiresAt, signedToken }));
    },

    replyWithRefusal(status, expiresAt = null) {
      functions.replyWithJson(403, () => ({ error: 'licenseRefused', status, expiresAt }));
    },
  };
  return functions;
}
