const { getAuth } = require('firebase-admin/auth');
const logger = require('firebase-functions/logger');
const { z } = require('zod');

const { HttpError } = require('./HttpError');

const BEARER_PATTERN = /^Bearer (\S+)$/;
const TOKEN_REJECTION_CODES = new Set([
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
]);

function validateEnvelope(request, maxBodyBytes) {
  if (request.method !== 'POST') {
    throw new HttpError(405, 'methodNotAllowed', `method must be POST, got ${request.method}`);
  }
  const bodyBytes = request.rawBody?.length ?? 0;
  if (bodyBytes > maxBodyBytes) {
    throw new HttpError(413, 'bodyTooLarge', `body has ${bodyBytes} bytes, limit ${maxBodyBytes}`);
  }
}

// A token problem is 401, never 403: the app discards its stored license on a 403.
async function authenticateUser(request) {
  const idToken = BEARER_PATTERN.exec(request.get('Authorization') ?? '')?.[1];
  if (!idToken) {
    throw new HttpError(401, 'unauthenticated', 'Authorization header must be "Bearer ID_TOKEN"');
  }
  try {
    const checkRevoked = true;
    const { uid } = await getAuth().verifyIdToken(idToken, checkRevoked);
    return uid;
  } catch (error) {
    if (!TOKEN_REJECTION_CODES.has(error.code)) throw error;
    throw new HttpError(401, 'unauthenticated', `ID token was rejected with ${error.code}`);
  }
}

function parseBody(request, schema) {
  const result = schema.safeParse(request.body);
  if (!result.success) throw new HttpError(400, 'invalidBody', z.prettifyError(result.error));
  return result.data;
}

function sendError(response, error) {
  if (error instanceof HttpError) {
    const { httpStatus, code, message, details } = error;
    response.status(httpStatus).json({ error: code, message, ...details });
    return;
  }
  logger.error('Request failed', error);
  response.status(500).json({ error: 'internal', message: 'internal error' });
}

/**
 * Creates an HTTP handler that checks the method, body size, ID token and body schema, and then
 * responds with the JSON result of `handleRequest(userId, body)`.
 */
function createEndpoint({ schema, maxBodyBytes, handleRequest }) {
  return async (request, response) => {
    try {
      validateEnvelope(request, maxBodyBytes);
      const userId = await authenticateUser(request);
      response.json(await handleRequest(userId, parseBody(request, schema)));
    } catch (error) {
      sendError(response, error);
    }
  };
}

module.exports = { createEndpoint };
