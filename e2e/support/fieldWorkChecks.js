/* global expect */
import { measureApplication } from '../../dev/simulator/application/measureApplication';
import { createFieldRig, listBoxCorners } from './createFieldRig';

export const MAX_SWITCHING_ERROR_M = 0.25;
export const SHORT_FIELD = [listBoxCorners(-50, 0, 50, 40)];
export const CROSSING_TRACK = [
  [0, -15],
  [0, 55],
];

export async function startRig(options) {
  const rig = await createFieldRig(options);
  await rig.startWork();
  return rig;
}

export const measureWork = (rig, { id, boomIndex } = {}) =>
  measureApplication({
    record: rig.getMachine(id).applicationRecord,
    boundary: rig.field.boundary,
    boomIndex,
  });

/** A pixel is up to 0.6% of the boom's width, and painting trails the boom by up to 30 cm. */
export function expectMappedAreaToMatch(rig) {
  const mappedM2 = rig.getControlState().areaCoveredHa * 1e4;
  expect(Math.abs(mappedM2 / measureWork(rig).appliedM2 - 1)).toBeLessThan(0.015);
}

export const listSectionSwitches = (rig, sectionIndex, id) =>
  rig.listSwitches(id).filter((event) => event.sectionIndex === sectionIndex);

/** Expects that the section moved exactly at these distances north, starting by opening. */
export function expectSwitchesAt(switches, expectedNorthsM) {
  expect(switches.map(({ isOn }) => isOn)).toEqual(
    expectedNorthsM.map((_, index) => index % 2 === 0),
  );
  const errorsM = switches.map(({ northM }, index) => Math.abs(northM - expectedNorthsM[index]));
  expect(Math.max(...errorsM)).toBeLessThan(MAX_SWITCHING_ERROR_M);
}
