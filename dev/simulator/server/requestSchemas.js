import { z } from 'zod';

import { ALARM_PRIORITIES } from '../implements/createOperatorPanel';
import { RATE_DEFINITIONS } from '../isobus/dataDictionary';
import { TILE_FAILURES } from '../tiles/createTileApi';
import { FIX_TYPES } from '../tractor/createGnssReceiver';

const speedKmh = z.number().min(0).max(60);
const widthM = z.number().min(1).max(100);
const delayS = z.number().min(0).max(30);
const sectionCount = z.int().min(0).max(64);
const implementId = z.string().regex(/^[\w.-]{1,48}$/);
const position = { lat: z.number().min(-85).max(85), lon: z.number().min(-180).max(180) };
const bytes = z.base64().transform((text) => new Uint8Array(Buffer.from(text, 'base64')));
const polygonRings = z.array(z.array(z.tuple([position.lon, position.lat])).min(4)).min(1);
const routeOptions = {
  speedKmh: speedKmh.optional(),
  steeringErrorM: z.number().min(0).max(5).optional(),
};

const createOptionalFields = (shape) => z.strictObject(shape).partial();

const boundary = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonRings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonRings).min(1) }),
]);

const boomShape = { widthM, sectionCount, offsetXM: z.number() };

const applicatorOptions = createOptionalFields({
  ...boomShape,
  id: implementId,
  label: z.string().min(1).max(32),
  mounting: z.enum(['front', 'rear', 'trailed']),
  hitchOffsetXM: z.number(),
  hitchToAxleM: z.number().positive(),
  onDelayS: delayS,
  offDelayS: delayS,
  meteringLagS: delayS,
  hasVirtualTerminal: z.boolean(),
  hasTaskController: z.boolean(),
  booms: z
    .array(createOptionalFields({ ...boomShape, label: z.string().max(32), offsetYM: z.number() }))
    .min(1),
  products: z
    .array(
      createOptionalFields({
        name: z.string().max(32),
        unit: z.enum(Object.keys(RATE_DEFINITIONS)),
        defaultRate: z.number().min(0),
        tankCapacity: z.number().positive(),
        boomIndex: z.int().min(0).nullable(),
      }),
    )
    .min(1),
});

/** The JSON bodies of the control API. */
export const schemas = {
  tractor: createOptionalFields({
    speedKmh,
    steeringDeg: z.number().min(-45).max(45),
    isReversing: z.boolean(),
    startsWithTask: z.boolean(),
  }),
  placement: z.strictObject({ ...position, headingDeg: z.number().optional() }),
  track: z.strictObject({
    ...routeOptions,
    points: z.array(z.object(position)).min(2),
    turnRadiusM: z.number().positive().optional(),
  }),
  field: createOptionalFields({
    ...routeOptions,
    fieldKey: z.string(),
    boundary,
    widthM,
    hasHeadlandLap: z.boolean(),
  }),
  gnss: createOptionalFields({ fix: z.enum(FIX_TYPES), isEnabled: z.boolean() }),
  gateway: createOptionalFields({
    isPaused: z.boolean(),
    isReachable: z.boolean(),
    latencyMs: z.number().min(0).max(10_000),
    hello: z.record(z.string(), z.unknown()).nullable(),
  }),
  rawText: z.strictObject({ text: z.string() }),
  newImplement: z.discriminatedUnion('kind', [
    applicatorOptions.extend({ kind: z.enum(['sprayer', 'spreader']) }),
    z.strictObject({
      kind: z.literal('files'),
      id: implementId,
      poolParts: z.array(bytes).optional(),
      descriptorBytes: bytes.optional(),
    }),
  ]),
  implement: createOptionalFields({
    alarm: z.enum(ALARM_PRIORITIES).nullable(),
    heldRate: z.number().min(0).nullable(),
    productIndex: z.int().min(0),
    isManualMode: z.boolean(),
  }),
  recording: z.strictObject({ isRecording: z.boolean() }),
  tiles: createOptionalFields({
    failure: z.enum(TILE_FAILURES).nullable(),
    maxZoom: z.int().min(0).max(22),
    delayMs: z.number().min(0).max(60_000),
  }),
};
