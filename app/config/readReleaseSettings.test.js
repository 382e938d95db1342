import { readReleaseSettings } from './readReleaseSettings';

const REQUIRED_VARIABLES = {
  DRAWBAR_APPLICATION_ID: 'example.drawbar',
  DRAWBAR_FIREBASE_API_KEY: 'key',
  DRAWBAR_FIREBASE_PROJECT_ID: 'project',
  DRAWBAR_FUNCTIONS_URL: 'https://functions.example/',
  DRAWBAR_LICENSE_PUBLIC_KEY: `release:${'A'.repeat(43)}`,
};
const XYZ_VARIABLES = {
  DRAWBAR_TILE_URL_TEMPLATE: 'https://tiles.example/{z}/{x}/{y}.jpg',
  DRAWBAR_TILE_ATTRIBUTION: '© Survey',
};

const readExtra = (variables) => readReleaseSettings({ ...REQUIRED_VARIABLES, ...variables }).extra;

test('the functions URL loses a trailing slash', () => {
  expect(readExtra({}).functionsUrl).toBe('https://functions.example');
});

test('an empty maximum zoom takes the default', () => {
  const { tileSources } = readExtra({ ...XYZ_VARIABLES, DRAWBAR_TILE_MAX_ZOOM: '' });
  expect(tileSources.ios).toMatchObject({ kind: 'xyz', maxZoom: 19 });
});

test('the Android certificate header has no colons', () => {
  const { tileSources } = readExtra({
    DRAWBAR_GOOGLE_TILES_KEY_ANDROID: 'key',
    DRAWBAR_ANDROID_CERT_SHA1: 'AB:CD:EF',
  });
  expect(tileSources.android.headers['X-Android-Cert']).toBe('ABCDEF');
});

test.each([
  ['DRAWBAR_APPLICATION_ID', ''],
  ['DRAWBAR_FUNCTIONS_URL', 'http://functions.example'],
  ['DRAWBAR_TILE_ATTRIBUTION', undefined],
  ['DRAWBAR_TILE_MAX_ZOOM', 'high'],
  ['DRAWBAR_TILE_URL_TEMPLATE', 'https://tiles.example/{zoom}/{x}/{y}.jpg'],
])('refuses %s=%s', (name, value) => {
  expect(() => readExtra({ ...XYZ_VARIABLES, [name]: value })).toThrow(name);
});
