import { KMH_PER_MPS } from '../units/units';
import { findOffReason } from './offReasons';

const POSE = { fix: 'rtkFixed', ageMs: 50, speedMps: 3 };
const WORKING = {
  linkStatus: 'connected',
  isStopActive: false,
  isMasterOn: true,
  mode: 'auto',
  hasImplement: true,
  isTaskRunning: true,
  isDgpsConfirmed: false,
  pose: POSE,
};
const createPoseInput = (changes) => ({ pose: { ...POSE, ...changes } });

const REASONS_IN_BOTH_MODES = [
  ['noGateway', { linkStatus: 'disconnected' }],
  ['linkLost', { linkStatus: 'lost' }],
  ['stopActive', { isStopActive: true }],
  ['masterOff', { isMasterOn: false }],
  ['noImplement', { hasImplement: false }],
];
const REASONS_IN_AUTO = [
  ['noTask', { isTaskRunning: false }],
  ['noFix', { pose: null }],
  ['noFix', createPoseInput({ fix: 'none' })],
  ['staleFix', createPoseInput({ ageMs: 1501 })],
  ['insufficientFix', createPoseInput({ fix: 'gps' })],
  ['dgpsUnconfirmed', createPoseInput({ fix: 'dgps' })],
  ['tooSlow', createPoseInput({ speedMps: 0.5 / KMH_PER_MPS })],
  ['reversing', createPoseInput({ speedMps: -1 })],
];

test.each([...REASONS_IN_BOTH_MODES, ...REASONS_IN_AUTO])(
  'Auto is off for %s',
  (reason, changes) => {
    expect(findOffReason({ ...WORKING, ...changes })).toBe(reason);
  },
);

test.each(REASONS_IN_BOTH_MODES)('Manual is off for %s', (reason, changes) => {
  expect(findOffReason({ ...WORKING, ...changes, mode: 'manual' })).toBe(reason);
});

test.each(REASONS_IN_AUTO)('Manual is not off for %s', (_, changes) => {
  expect(findOffReason({ ...WORKING, ...changes, mode: 'manual' })).toBeNull();
});

test.each([
  ['RTK float', createPoseInput({ fix: 'rtkFloat' })],
  ['confirmed DGPS', { ...createPoseInput({ fix: 'dgps' }), isDgpsConfirmed: true }],
  ['a fix that is 1.5 s old', createPoseInput({ ageMs: 1500 })],
  ['0.6 km/h', createPoseInput({ speedMps: 0.6 / KMH_PER_MPS })],
])('Auto works with %s', (_, changes) => {
  expect(findOffReason({ ...WORKING, ...changes })).toBeNull();
});
