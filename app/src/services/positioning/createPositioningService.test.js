import { createMemoryAdapters } from '@drawbar/testing/memoryAdapters';
import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import { createPositioningService } from './createPositioningService';

const GNSS_FRAME = { lat: 48, lon: 2, fix: 'rtkFixed', speed: 0, hdg: 0, timestampMs: null };
const PHONE_POSITION = { lat: 49, lon: 3, altM: 80, speedKmh: 0, headingDeg: null };

function createPositioning() {
  const { clock, location } = createMemoryAdapters();
  const gateway = { events: new EventEmitter() };
  const settings = { store: createStore(() => ({ smoothing: 'med' })) };
  const positioning = createPositioningService({ clock, location, gateway, settings });
  return { clock, location, positioning, sendFrame: () => gateway.events.emit('gnss', GNSS_FRAME) };
}

test('a fix becomes stale after 1.5 s', () => {
  const { clock, positioning, sendFrame } = createPositioning();
  sendFrame();
  clock.advance(1499);
  expect(positioning.store.getState().isStale).toBe(false);
  clock.advance(1);
  expect(positioning.store.getState().isStale).toBe(true);
});

test("the phone's location counts as gps when no GNSS frames arrive", async () => {
  const { clock, location, positioning } = createPositioning();
  positioning.requestPosition();
  await clock.advanceAsync(3100);
  location.emit(PHONE_POSITION);
  expect(positioning.store.getState()).toMatchObject({
    source: 'phone',
    fix: { fix: 'gps', lat: 49 },
  });
});

test("the phone's location is ignored once GNSS frames return", async () => {
  const { clock, location, positioning, sendFrame } = createPositioning();
  positioning.requestPosition();
  await clock.advanceAsync(3100);
  sendFrame();
  location.emit(PHONE_POSITION);
  expect(positioning.store.getState().source).toBe('gateway');
});

test('the permission is not requested while no screen needs a position', async () => {
  const { clock, location, sendFrame } = createPositioning();
  location.requestPermission = jest.fn();
  sendFrame();
  await clock.advanceAsync(5000);
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('a denied permission is published', async () => {
  const { clock, location, positioning } = createPositioning();
  location.isGranted = false;
  positioning.requestPosition();
  await clock.advanceAsync(3100);
  expect(positioning.store.getState().isLocationDenied).toBe(true);
});
