const { z } = require('zod');
const { validateReleaseKey } = require('./validateReleaseKey');

const GOOGLE_TILES_URL = 'https://tile.googleapis.com';
const DEFAULT_XYZ_MAX_ZOOM = 19;

const textSchema = z.string('is not set');
// Cleartext traffic is enabled for the gateway, so nothing else would keep ID tokens off http.
const functionsUrlSchema = textSchema
  .startsWith('https://', 'must start with https://')
  .transform((url) => url.replace(/\/$/, ''));
const urlTemplateSchema = textSchema.refine(
  (template) => ['{z}', '{x}', '{y}'].every((placeholder) => template.includes(placeholder)),
  'must contain {z}, {x} and {y}',
);
const maxZoomSchema = z.coerce.number().int().min(10).max(22).default(DEFAULT_XYZ_MAX_ZOOM);

function readVariable(environment, name, schema = textSchema) {
  const { data, error } = schema.safeParse(environment[name] || undefined);
  if (error) throw new Error(`${name}: ${error.issues[0].message}; see docs/deployment.md`);
  return data;
}

function readTileSources(environment, applicationId) {
  if (environment.DRAWBAR_TILE_URL_TEMPLATE) {
    const source = {
      kind: 'xyz',
      urlTemplate: readVariable(environment, 'DRAWBAR_TILE_URL_TEMPLATE', urlTemplateSchema),
      attribution: readVariable(environment, 'DRAWBAR_TILE_ATTRIBUTION'),
      maxZoom: readVariable(environment, 'DRAWBAR_TILE_MAX_ZOOM', maxZoomSchema),
    };
    return { android: source, ios: source };
  }
  const createGoogleSource = (apiKey, headers) =>
    apiKey ? { kind: 'google', baseUrl: GOOGLE_TILES_URL, apiKey, headers } : undefined;
  // keytool prints the fingerprint with colons, and the header takes it without.
  const certificate = environment.DRAWBAR_ANDROID_CERT_SHA1?.replaceAll(':', '');
  return {
    android: createGoogleSource(environment.DRAWBAR_GOOGLE_TILES_KEY_ANDROID, {
      'X-Android-Package': applicationId,
      ...(certificate && { 'X-Android-Cert': certificate }),
    }),
    ios: createGoogleSource(environment.DRAWBAR_GOOGLE_TILES_KEY_IOS, {
      'X-Ios-Bundle-Identifier': applicationId,
    }),
  };
}

/** Reads a release's settings from environment variables; throws if one is missing or invalid. */
function readReleaseSettings(environment) {
  const licensePublicKey = validateReleaseKey(environment.DRAWBAR_LICENSE_PUBLIC_KEY);
  const applicationId = readVariable(environment, 'DRAWBAR_APPLICATION_ID');
  return {
    applicationId,
    extra: {
      firebase: {
        apiKey: readVariable(environment, 'DRAWBAR_FIREBASE_API_KEY'),
        projectId: readVariable(environment, 'DRAWBAR_FIREBASE_PROJECT_ID'),
      },
      functionsUrl: readVariable(environment, 'DRAWBAR_FUNCTIONS_URL', functionsUrlSchema),
      licensePublicKey,
      tileSources: readTileSources(environment, applicationId),
    },
  };
}

module.exports = { readReleaseSettings };
