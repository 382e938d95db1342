/* global expect */
import { createFieldFixture, listBoxCorners } from '@drawbar/testing/createFieldFixture';

import { measureApplication } from '../../dev/simulator/application/measureApplication';

export const MAX_SWITCHING_ERROR_M = 0.25;
export const SHORT_FIELD = [listBoxCorners(-50, 0, 50, 40)];
export const CROSSING_TRACK = [
  [0, -15],
  [0, 55],
];

export async function startFixture(options) {
  const fixture = await createFieldFixture(options);
  await fixture.startWork();
  return fixture;
}

export const measureWork = (fixture, { id, boomIndex } = {}) =>
  measureApplication({
    record: fixture.getMachine(id).applicationRecord,
    boundary: fixture.field.boundary,
    boomIndex,
  });

/** A pixel is up to 0.6% of the boom's width, and painting trails the boom by up to 30 cm. */
export function expectMappedAreaToMatch(fixture) {
  const mappedM2 = fixture.getControlState().areaCoveredHa * 1e4;
  expect(Math.abs(mappedM2 / measureWork(fixture).appliedM2 - 1)).toBeLessThan(0.015);
}

export const listSectionSwitches = (fixture, sectionIndex, id) =>
  fixture.listSwitches(id).filter((event) => event.sectionIndex === sectionIndex);

/** Expects that the section moved exactly at these distances north, starting by opening. */
export function expectSwitchesAt(switches, expectedNorthsM) {
  expect(switches.map(({ isOn }) => isOn)).toEqual(
    expectedNorthsM.map((_, index) => index % 2 === 0),
  );
  const errorsM = switches.map(({ northM }, index) => Math.abs(northM - expectedNorthsM[index]));
  expect(Math.max(...errorsM)).toBeLessThan(MAX_SWITCHING_ERROR_M);
}
