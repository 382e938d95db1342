import EventEmitter from 'eventemitter3';

import { SQUARE_METERS_PER_HECTARE } from '../units/units';
import { CoverageLayer } from './CoverageLayer';

/**
 * All coverage of one task. `layers` is replaced, and `events` emits 'layersChanged', whenever a
 * layer is added or the coverage is reset.
 */
export class TaskCoverage {
  constructor(taskId) {
    this.taskId = taskId;
    this.layers = [];
    this.events = new EventEmitter();
  }

  /** Returns the layer of an implement's booms that apply `productIds`, created if necessary. */
  getOrCreateLayer(implementId, productIds) {
    const sortedIds = [...productIds].sort();
    const existingLayer = this.listLayers(implementId).find(
      (layer) => JSON.stringify(layer.productIds) === JSON.stringify(sortedIds),
    );
    if (existingLayer) return existingLayer;
    const layer = new CoverageLayer({ implementId, productIds: sortedIds });
    this.layers = [...this.layers, layer];
    this.events.emit('layersChanged');
    return layer;
  }

  listLayers(implementId) {
    return this.layers.filter((layer) => layer.implementId === implementId);
  }

  /** Returns the area covered by any layer; ground that several have covered counts once. */
  getAreaHa() {
    const areaM2 = this.layers.reduce((sum, layer) => sum + layer.firstAreaM2, 0);
    return areaM2 / SQUARE_METERS_PER_HECTARE;
  }

  /**
   * Returns the implement's CoverageCell at the position, or null if it is not covered.
   * `appliedRates` lists every product; `appliedRate` is the first one's, or null without any.
   */
  getCell(implementId, position) {
    const cells = this.listLayers(implementId)
      .map((layer) => layer.getCell(position))
      .filter(Boolean);
    if (cells.length === 0) return null;
    const appliedRates = cells.flatMap((cell) => cell.appliedRates);
    return {
      taskId: this.taskId,
      implementId,
      geohash: cells[0].geohash,
      passCount: Math.max(...cells.map((cell) => cell.passCount)),
      appliedRate: appliedRates[0]?.rate ?? null,
      appliedRates,
    };
  }

  clear() {
    this.layers = [];
    this.events.emit('layersChanged');
  }
}
