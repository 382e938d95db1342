import { SQUARE_METERS_PER_HECTARE } from '@drawbar/app/src/domain/units/units';

import { createApplicationRecord } from '../application/createApplicationRecord';
import { createLinkage } from './createLinkage';
import { createMeteringUnit } from './createMeteringUnit';
import { createSectionValves } from './createSectionValves';

/** Creates the physical implement: linkage, valves, metering and the record of applied product. */
export function createApplicator({ clock, tractor, config, onSwitch }) {
  const { sections, booms } = config;
  const linkage = createLinkage(config);
  const record = createApplicationRecord({ config, getProjection: tractor.getProjection });
  const meteringUnits = config.products.map((product) =>
    createMeteringUnit({ product, lagS: config.meteringLagS }),
  );
  const totals = { areaHa: 0, distanceM: 0, timeS: 0 };
  let openWidthsM = booms.map(() => 0);

  /** The open width of one boom, or of all booms for a null index. */
  const getOpenWidthM = (boomIndex) =>
    boomIndex === null
      ? openWidthsM.reduce((sum, widthM) => sum + widthM, 0)
      : openWidthsM[boomIndex];

  function switchSections(states) {
    tractor.updatePose();
    record.switchSections(linkage.getHitchPose(), states, clock.getMonotonicMs());
    openWidthsM = booms.map(() => 0);
    sections.forEach(({ boomIndex, widthM }, index) => {
      openWidthsM[boomIndex] += widthM * states[index];
    });
    onSwitch();
  }

  const valves = createSectionValves({
    ...config,
    clock,
    sectionCount: sections.length,
    onSwitch: switchSections,
  });

  function followTractor(tractorPose, stepM) {
    linkage.follow(tractorPose);
    record.moveTo(linkage.getHitchPose(), meteringUnits);
    const widestM = Math.max(0, ...openWidthsM);
    if (widestM === 0) return;
    const computeAreaHa = (widthM) => (widthM * Math.abs(stepM)) / SQUARE_METERS_PER_HECTARE;
    totals.areaHa += computeAreaHa(widestM);
    totals.distanceM += Math.abs(stepM);
    meteringUnits.forEach((unit) =>
      unit.applyProduct(computeAreaHa(getOpenWidthM(unit.boomIndex))),
    );
  }

  function alignWithTractor(tractorPose) {
    linkage.reset(tractorPose);
    record.jumpTo(linkage.getHitchPose(), meteringUnits);
  }

  alignWithTractor(tractor.updatePose());
  tractor.events.on('moved', followTractor).on('placed', alignWithTractor);

  return {
    valves,
    meteringUnits,
    totals,
    record,
    getOpenWidthM,
    getHitchPose: linkage.getHitchPose,
    getSpeedMps: tractor.getSpeedMps,

    /** A unit without sections, such as a front tank, meters whenever the tractor moves. */
    getActualRate(unit) {
      const isFlowing =
        sections.length === 0 ? tractor.getSpeedMps() > 0 : getOpenWidthM(unit.boomIndex) > 0;
      return isFlowing ? unit.meteredRate : 0;
    },

    closeAllSections: () =>
      valves.commandSections(
        0,
        sections.map(() => 0),
      ),

    update(elapsedS) {
      meteringUnits.forEach((unit) => unit.updateRate(elapsedS));
      if (getOpenWidthM(null) > 0) totals.timeS += elapsedS;
    },

    dispose() {
      tractor.events.off('moved', followTractor).off('placed', alignWithTractor);
      valves.dispose();
    },
  };
}
