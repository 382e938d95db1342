import { FIELD_LAYOUTS, createOvalRing, parsePoints, sampleBrook } from '../../demoFarm/farmLayout';

const defineParcel = (crop, points) => ({ crop, ring: parsePoints(points) });
const defineBuilding = (u, v, lengthM, widthM, roof, angleDeg = 0) => ({
  center: [u, v],
  lengthM,
  widthM,
  roof,
  angleDeg,
});

const POND_CENTER = [-410, 250];

/** Everything in and around the demo fields, in farm coordinates. */
export const FARM_SCENERY = {
  parcels: [
    defineParcel('pasture', '-600,-450 600,-450 600,450 -600,450'),
    ...FIELD_LAYOUTS.map(({ crop, rings }) => ({ crop, ring: rings[0] })),
    { crop: 'pasture', ring: FIELD_LAYOUTS.find(({ rings }) => rings.length > 1).rings[1] },
    defineParcel('meadow', '-234,-16 -120,-16 -120,200 -230,200'),
    defineParcel('woodland', '-108,208 40,180 124,112 134,440 -108,440'),
    defineParcel('rapeseed', '-588,-161 -380,-161 -372,-440 -588,-440'),
    defineParcel('youngWheat', '-368,-161 -152,-161 -176,-380 -180,-440 -360,-440'),
    defineParcel('barley', '162,-161 400,-161 420,-440 40,-440 204,-328'),
    defineParcel('meadow', '412,-161 540,-161 545,-440 432,-440'),
  ],
  yards: [
    '-226,-132 -176,-132 -176,-148 -166,-148 -166,-132 -126,-132 -126,-44 -226,-44',
    '-530,-148 -524,-148 -524,-92 -500,-92 -500,-74 -560,-74 -560,-92 -530,-92',
    '-112,-148 -100,-148 -100,-139 -112,-139',
  ].map(parsePoints),
  waters: [createOvalRing({ center: POND_CENTER, radiusUM: 15, radiusVM: 24, pointCount: 40 })],
  brooks: [sampleBrook({ offsetM: 0, startV: -450, endV: 450, stepM: 6 })],
  hedges: [
    '-114,-128 -114,445',
    '114,-141 128,97 140,445',
    '342,-141 358,445',
    '-240,-141 -232,445',
    '-234,206 -116,206',
    '-594,445 580,445',
    '-590,16 -448,13 -438,-141',
    '-146,-162 -170,-376 16,-447 198,-325 156,-162',
    '-374,-162 -366,-445',
    '406,-162 426,-445',
    '-594,-446 580,-446',
    '-430,-157 -160,-157',
    '170,-157 540,-157',
    '-236,-24 -118,-24',
  ]
    .map(parsePoints)
    .concat([sampleBrook({ offsetM: 5, startV: -130, endV: 440, stepM: 30 })]),
  buildings: [
    defineBuilding(-190, -58, 58, 20, 'steel'),
    defineBuilding(-214, -98, 42, 16, 'cement', 90),
    defineBuilding(-138, -70, 34, 15, 'green', 90),
    defineBuilding(-146, -122, 22, 9, 'slate'),
    defineBuilding(-196, -125, 16, 7, 'tile'),
    defineBuilding(-528, -58, 38, 13, 'slate'),
    defineBuilding(-520, -58, 26, 9, 'slate', 90),
    defineBuilding(-570, -124, 16, 9, 'slate', 4),
    defineBuilding(-546, -128, 12, 8, 'tile', -3),
    defineBuilding(-500, -126, 18, 9, 'slate', 2),
    defineBuilding(-468, -122, 14, 8, 'slate', 84),
    defineBuilding(-472, -70, 17, 8, 'tile', 95),
  ],
  silos: parsePoints('-134,-98 -143,-98'),
  trees: parsePoints(
    '-394,270 -398,226 -426,238 -420,278 -574,-60 -566,-20 -540,-14 -500,-22 -480,-38 -484,-100 -576,-96 -180,60 -160,300 -196,350 -124,-138 -220,-34 -200,-33 -150,-34',
  ),
};
