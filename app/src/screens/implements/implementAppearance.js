/** The ISO 11783 device classes of implements that have a name and an icon of their own. */
const DEVICE_CLASSES = {
  1: { kind: 'tractor', icon: 'tractor' },
  2: { kind: 'tillage', icon: 'shovel' },
  3: { kind: 'tillage', icon: 'shovel' },
  4: { kind: 'seeder', icon: 'seed-outline' },
  5: { kind: 'spreader', icon: 'grain' },
  6: { kind: 'sprayer', icon: 'sprinkler-variant' },
  7: { kind: 'harvester', icon: 'barley' },
  8: { kind: 'harvester', icon: 'barley' },
  9: { kind: 'forage', icon: 'grass' },
  11: { kind: 'trailer', icon: 'truck-trailer' },
};
const OTHER_DEVICE_CLASS = { kind: 'other', icon: 'tractor-variant' };

export const getDeviceClassAppearance = (deviceClass) =>
  DEVICE_CLASSES[deviceClass] ?? OTHER_DEVICE_CLASS;

export const STATE_APPEARANCES = {
  ready: { tone: 'success', icon: 'check-circle' },
  loading: { tone: 'info', icon: 'progress-download' },
  error: { tone: 'danger', icon: 'alert-circle' },
  lost: { tone: 'warning', icon: 'lan-disconnect' },
  offline: { tone: 'neutral', icon: 'power-plug-off-outline' },
};
