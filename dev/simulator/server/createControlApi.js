import { AppError } from '@drawbar/app/src/domain/AppError';
import express from 'express';
import { ZodError, z } from 'zod';

import { DEMO_FIELDS, HOME_FIELD, TRAMLINE_WIDTH_M, getDemoField } from '../../demoFarm/demoFields';
import { createSprayerConfig, createSpreaderConfig } from '../implements/implementConfigs';
import { describeMap } from './describeMap';
import { schemas } from './requestSchemas';

const MAX_BODY_SIZE = '128mb';
const RECORDING_MEDIA_TYPE = 'application/x-ndjson';
const BAD_REQUEST = 400;
const CONFIG_FACTORIES = {
  sprayer: createSprayerConfig,
  spreader: createSpreaderConfig,
  files: (config) => config,
};

/** Calls the setter of each key that `changes` holds. */
function applyChanges(changes, setters) {
  const keys = Object.keys(setters).filter((key) => key in changes);
  const unsupportedKey = keys.find((key) => !setters[key]);
  if (unsupportedKey) throw new RangeError(`This implement does not support "${unsupportedKey}"`);
  keys.forEach((key) => setters[key](changes[key]));
}

function changeImplement(implement, changes) {
  const { raiseAlarm, clearAlarm, holdActualRate, setManualMode } = implement;
  applyChanges(changes, {
    alarm: raiseAlarm && ((priority) => (priority ? raiseAlarm(priority) : clearAlarm())),
    heldRate: holdActualRate && ((rate) => holdActualRate(rate, changes.productIndex)),
    isManualMode: setManualMode,
  });
}

function workField(tractor, { fieldKey = HOME_FIELD.key, ...options }) {
  tractor.workField({
    boundary: getDemoField(fieldKey).boundary,
    widthM: TRAMLINE_WIDTH_M,
    ...options,
  });
}

/** Returns `[method, path, body schema, handler(body, path parameters)]` for every action. */
function listActions(simulator, tiles) {
  const { tractor, gnss, gateway, recorder, player, autoStart, getImplement } = simulator;
  const tractorSetters = {
    startsWithTask: autoStart.setEnabled,
    isReversing: tractor.setReverse,
    steeringDeg: tractor.setSteering,
    speedKmh: tractor.setSpeed,
  };
  const gatewaySetters = {
    isPaused: gateway.setPaused,
    isReachable: gateway.setReachable,
    latencyMs: gateway.setLatency,
    hello: gateway.setHello,
  };
  const gnssSetters = { fix: gnss.setFix, isEnabled: gnss.setEnabled };
  const clearRecords = () =>
    simulator.listImplements().forEach(({ applicationRecord }) => applicationRecord?.clear());
  return [
    ['post', '/tractor', schemas.tractor, (body) => applyChanges(body, tractorSetters)],
    ['post', '/tractor/position', schemas.placement, tractor.teleportTo],
    ['post', '/tractor/track', schemas.track, tractor.driveTrack],
    ['post', '/tractor/field', schemas.field, (body) => workField(tractor, body)],
    ['post', '/gnss', schemas.gnss, (body) => applyChanges(body, gnssSetters)],
    ['post', '/gateway', schemas.gateway, (body) => applyChanges(body, gatewaySetters)],
    ['post', '/gateway/text', schemas.rawText, ({ text }) => gateway.sendRawText(text)],
    ['delete', '/gateway/connections', null, gateway.dropConnections],
    [
      'post',
      '/implements',
      schemas.newImplement,
      (body) => simulator.attachImplement(CONFIG_FACTORIES[body.kind](body)),
    ],
    [
      'post',
      '/implements/:id',
      schemas.implement,
      (body, { id }) => changeImplement(getImplement(id), body),
    ],
    ['post', '/implements/:id/restart', null, (_, { id }) => getImplement(id).restart()],
    ['delete', '/implements/:id', null, (_, { id }) => simulator.detachImplement(id)],
    ['delete', '/application', null, clearRecords],
    [
      'post',
      '/recording',
      schemas.recording,
      ({ isRecording }) => (isRecording ? recorder.start() : recorder.stop()),
    ],
    ['post', '/replay', z.string(), player.start],
    ['delete', '/replay', null, player.stop],
    ['post', '/tiles', schemas.tiles, tiles.configure],
    ['delete', '/tiles/sessions', null, tiles.expireSessions],
  ];
}

function sendError(error, request, response, next) {
  const status = [ZodError, RangeError, AppError].some((type) => error instanceof type)
    ? BAD_REQUEST
    : error.status;
  if (!status) return next(error);
  return response
    .status(status)
    .json({ error: error instanceof ZodError ? z.prettifyError(error) : error.message });
}

/** Creates the HTTP API of the simulator. Every action answers with the new state. */
export function createControlApi({ simulator, tiles, getPorts }) {
  const router = express.Router();
  const getState = () => ({ ...simulator.getState(), tiles: tiles.getState(), ports: getPorts() });
  const queries = {
    '/state': getState,
    '/map': () => describeMap(simulator),
    '/fields': () => DEMO_FIELDS,
    '/implements/:id/events': ({ id }) => simulator.getImplement(id).listVirtualTerminalEvents(),
  };

  router.use(express.json({ limit: MAX_BODY_SIZE }));
  router.use(express.text({ limit: MAX_BODY_SIZE, type: RECORDING_MEDIA_TYPE }));
  for (const [path, query] of Object.entries(queries)) {
    router.get(path, (request, response) => response.json(query(request.params)));
  }
  router.get('/recording', (request, response) =>
    response
      .attachment('recording.jsonl')
      .type(RECORDING_MEDIA_TYPE)
      .send(simulator.recorder.getText()),
  );
  for (const [method, path, schema, handler] of listActions(simulator, tiles)) {
    router[method](path, (request, response) => {
      handler(schema?.parse(request.body ?? {}), request.params);
      response.json(getState());
    });
  }
  router.use(sendError);
  return router;
}
