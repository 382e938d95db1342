const { validateReleaseKey } = require('./validateReleaseKey');

const GOOGLE_TILES_URL = 'https://tile.googleapis.com';
const DEFAULT_XYZ_MAX_ZOOM = 19;

function requireVariable(environment, name) {
  if (!environment[name]) throw new Error(`${name} is not set; see docs/deployment.md`);
  return environment[name];
}

function readTileSources(environment, applicationId) {
  if (environment.DRAWBAR_TILE_URL_TEMPLATE) {
    const source = {
      kind: 'xyz',
      urlTemplate: environment.DRAWBAR_TILE_URL_TEMPLATE,
      attribution: requireVariable(environment, 'DRAWBAR_TILE_ATTRIBUTION'),
      maxZoom: Number(environment.DRAWBAR_TILE_MAX_ZOOM ?? DEFAULT_XYZ_MAX_ZOOM),
    };
    return { android: source, ios: source };
  }
  const createGoogleSource = (apiKey, headers) =>
    apiKey ? { kind: 'google', baseUrl: GOOGLE_TILES_URL, apiKey, headers } : undefined;
  const certificate = environment.DRAWBAR_ANDROID_CERT_SHA1;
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

/** Reads a release's settings from environment variables, and throws when one is missing. */
function readReleaseSettings(environment) {
  const licensePublicKey = environment.DRAWBAR_LICENSE_PUBLIC_KEY;
  validateReleaseKey(licensePublicKey);
  const applicationId = requireVariable(environment, 'DRAWBAR_APPLICATION_ID');
  return {
    applicationId,
    extra: {
      firebase: {
        apiKey: requireVariable(environment, 'DRAWBAR_FIREBASE_API_KEY'),
        projectId: requireVariable(environment, 'DRAWBAR_FIREBASE_PROJECT_ID'),
      },
      functionsUrl: requireVariable(environment, 'DRAWBAR_FUNCTIONS_URL'),
      licensePublicKey,
      tileSources: readTileSources(environment, applicationId),
    },
  };
}

module.exports = { readReleaseSettings };
