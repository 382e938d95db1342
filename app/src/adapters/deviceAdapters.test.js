import { createAudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { watchPositionAsync } from 'expo-location';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AppState } from 'react-native';
import { appState } from './appState';
import { createSound } from './createSound';
import { keepAwake, orientation } from './display';
import { encodeToneWave } from './encodeToneWave';
import { listSubnetHosts } from './listSubnetHosts';
import { location } from './location';
import { readConfig } from './readConfig';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3', extra: {} } }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', measurementSystem: 'us' }],
}));
jest.mock('expo-location', () => ({ Accuracy: {}, watchPositionAsync: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

describe('listSubnetHosts', () => {
  test("lists a small subnet without the phone's, network and broadcast addresses", () => {
    const hosts = listSubnetHosts({ ipAddress: '127.0.0.10', subnet: '255.255.255.248' });
    expect(hosts).toEqual([9, 11, 12, 13, 14].map((octet) => `127.0.0.${octet}`));
  });

  test('limits a large subnet to a /24', () => {
    expect(listSubnetHosts({ ipAddress: '127.0.3.10', subnet: '255.0.0.0' })).toHaveLength(253);
  });
});

test('an unknown speed and course from iOS become 0 and null', async () => {
  watchPositionAsync.mockImplementation(async (options, callback) =>
    callback({ coords: { latitude: 48, longitude: 2, altitude: 9, speed: -1, heading: -1 } }),
  );
  const listener = jest.fn();
  await location.watchPosition(listener);
  expect(listener).toHaveBeenCalledWith({
    lat: 48,
    lon: 2,
    altM: 9,
    speedKmh: 0,
    headingDeg: null,
  });
});

describe('sound', () => {
  const TONE = { frequencyHz: 1000, onTimeMs: 100, offTimeMs: 50 };

  test('a tone is a WAV file with the standard header', () => {
    expect(Buffer.from(encodeToneWave(TONE).subarray(0, 44)).toString('hex')).toBe(
      '524946468409000057415645666d74201000000001000100803e0000803e0000010008006461746160090000',
    );
  });

  test('a repeated tone loops until its last repetition ends', () => {
    jest.useFakeTimers();
    const player = {
      replace: jest.fn(),
      play: () => (player.isPlaying = true),
      pause: () => (player.isPlaying = false),
    };
    createAudioPlayer.mockReturnValue(player);
    createSound().playTone({ ...TONE, repetitionCount: 3 });
    jest.advanceTimersByTime(449);
    expect(player).toMatchObject({ isPlaying: true, loop: true });
    jest.advanceTimersByTime(1);
    expect(player.isPlaying).toBe(false);
    jest.useRealTimers();
  });
});

test('the screen is released under the tag that kept it awake', () => {
  keepAwake.setActive(true);
  keepAwake.setActive(false);
  expect([activateKeepAwakeAsync.mock.calls, deactivateKeepAwake.mock.calls]).toEqual([
    [['gateway']],
    [['gateway']],
  ]);
});

test('the landscape lock allows both landscape directions', () => {
  orientation.lockLandscape();
  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
});

test('unsubscribing from the app state removes the listener', () => {
  const remove = jest.fn();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  appState.subscribe(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});

test('a US locale selects imperial units, and no imagery is configured by default', () => {
  expect(readConfig()).toMatchObject({
    appVersion: '1.2.3',
    deviceUnits: 'imperial',
    tileSource: null,
  });
});
