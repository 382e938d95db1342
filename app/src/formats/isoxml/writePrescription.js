import { computeMetersPerDegree } from '../../domain/geometry/localProjection';
import { getPolygons, mergeBoundingBoxes } from '../../domain/geometry/polygons';
import { createRateLookup } from '../../domain/rateControl/createRateLookup';
import { summarizeRateMap } from '../../domain/rateControl/summarizeRateMap';
import { createElement } from '../xml/elements';
import { GridType, PolygonType, convertRateToRaw } from './codes';
import { formatDdi, formatDecimal, formatName } from './formatValues';
import { createPolygonElements } from './writeField';

const DEFAULT_ZONE_CODE = 0;
const FIRST_RATE_ZONE_CODE = 1;
const MAX_RATE_ZONE_COUNT = 254;
/** Beyond this the XML is tens of megabytes, which farm software does not load. */
const MAX_POLYGON_POINT_COUNT = 500_000;
const MIN_CELL_SIZE_M = 1;
const MAX_CELL_COUNT = 500_000;
const VALUE_BYTES = 4;

const createVariable = ({ quantity, productElementId, deviceElementId }, raw) =>
  createElement('PDV', {
    A: formatDdi(quantity.setpointDdi),
    B: raw,
    C: productElementId,
    D: deviceElementId,
  });

/**
 * Resolves to the zones in groups of one product and rate, or to null when a task's zones cannot
 * hold them. Where zones overlap the later one applies, so they keep their order if the codes suffice.
 */
async function groupZonesByRate(products, slicer) {
  if (products.some(({ rateMap }) => rateMap.grid)) return null;
  const zoneCount = products.reduce((sum, { rateMap }) => sum + rateMap.zones.length, 0);
  const groups = new Map();
  let pointCount = 0;
  for (const [productIndex, product] of products.entries()) {
    for (const { polygon, rate } of product.rateMap.zones) {
      const raw = convertRateToRaw(rate, product.quantity);
      const key = zoneCount <= MAX_RATE_ZONE_COUNT ? groups.size : `${productIndex}/${raw}`;
      if (!groups.has(key)) groups.set(key, { product, raw, geometries: [] });
      groups.get(key).geometries.push(polygon);
      pointCount += getPolygons(polygon)
        .flat()
        .reduce((sum, ring) => sum + ring.length, 0);
      if (groups.size > MAX_RATE_ZONE_COUNT || pointCount > MAX_POLYGON_POINT_COUNT) return null;
      if (slicer.isDue()) await slicer.yieldIfDue();
    }
  }
  return [...groups.values()];
}

async function createPolygonZones(groups, slicer) {
  const zones = [];
  for (const { product, raw, geometries } of groups) {
    const children = [createVariable(product, raw)];
    for (const geometry of geometries) {
      (await createPolygonElements(geometry, PolygonType.TREATMENT_ZONE, slicer)).forEach(
        (polygon) => children.push(polygon),
      );
    }
    zones.push(createElement('TZN', { A: FIRST_RATE_ZONE_CODE + zones.length }, children));
  }
  return zones;
}

/** Keeps the layout that all the maps share; otherwise lays square cells over their extent. */
async function chooseGridLayout(products, slicer) {
  const layouts = products.map(
    ({ rateMap }) => rateMap.grid && JSON.stringify({ ...rateMap.grid, rates: null }),
  );
  if (layouts.every((layout) => layout && layout === layouts[0])) return products[0].rateMap.grid;

  const boxes = [];
  for (const { rateMap } of products) boxes.push((await summarizeRateMap(rateMap, slicer)).bbox);
  const [west, south, east, north] = mergeBoundingBoxes(boxes);
  const { metersPerDegreeLat, metersPerDegreeLon } = computeMetersPerDegree(south);
  const areaM2 = (east - west) * metersPerDegreeLon * (north - south) * metersPerDegreeLat;
  const cellSizeM = Math.max(MIN_CELL_SIZE_M, Math.sqrt(areaM2 / MAX_CELL_COUNT));
  const cellHeightDeg = cellSizeM / metersPerDegreeLat;
  const cellWidthDeg = cellSizeM / metersPerDegreeLon;
  const columnCount = Math.ceil((east - west) / cellWidthDeg);
  const rowCount = Math.ceil((north - south) / cellHeightDeg);
  return { minLat: south, minLon: west, cellHeightDeg, cellWidthDeg, columnCount, rowCount };
}

/** A type 2 grid has no empty cell, so a cell outside every zone holds the default rate, or 0. */
async function encodeGridCells(products, layout, slicer) {
  const { minLat, minLon, cellHeightDeg, cellWidthDeg, columnCount, rowCount } = layout;
  const view = new DataView(
    new ArrayBuffer(columnCount * rowCount * products.length * VALUE_BYTES),
  );
  for (const [productIndex, { rateMap, defaultRate, quantity }] of products.entries()) {
    const lookup = await createRateLookup(rateMap, slicer);
    for (let row = 0; row < rowCount; row++) {
      for (let column = 0; column < columnCount; column++) {
        const rate = lookup.getRate(
          minLat + (row + 0.5) * cellHeightDeg,
          minLon + (column + 0.5) * cellWidthDeg,
        );
        const valueIndex = (row * columnCount + column) * products.length + productIndex;
        view.setInt32(
          valueIndex * VALUE_BYTES,
          convertRateToRaw(rate ?? defaultRate ?? 0, quantity),
          true,
        );
      }
      await slicer.yieldIfDue();
    }
  }
  return new Uint8Array(view.buffer);
}

async function createGridElements(builder, products) {
  const layout = await chooseGridLayout(products, builder.slicer);
  const bytes = await encodeGridCells(products, layout, builder.slicer);
  const fileName = builder.createFileName('GRD');
  builder.files.push({ name: `${fileName}.BIN`, bytes });
  return [
    createElement(
      'TZN',
      { A: FIRST_RATE_ZONE_CODE },
      products.map((product) => createVariable(product, 0)),
    ),
    createElement('GRD', {
      A: formatDecimal(layout.minLat),
      B: formatDecimal(layout.minLon),
      C: layout.cellHeightDeg,
      D: layout.cellWidthDeg,
      E: layout.columnCount,
      F: layout.rowCount,
      G: fileName,
      H: bytes.length,
      I: GridType.VALUES,
      J: FIRST_RATE_ZONE_CODE,
    }),
  ];
}

async function createMapElements(builder, mappedProducts) {
  const groups = await groupZonesByRate(mappedProducts, builder.slicer);
  if (groups) return createPolygonZones(groups, builder.slicer);
  return builder.hasBinaryFiles ? createGridElements(builder, mappedProducts) : [];
}

/**
 * Adds a PDT for each of `products` (`{name, quantity, defaultRate, rateMap, deviceElementId}`) to
 * the set, and their default rates and maps to `taskElement`: as polygons if they fit, else as a grid.
 * Resolves to the products, each with its `productElementId`.
 */
export async function addPrescription(builder, taskElement, products) {
  const listedProducts = products.map((product) => {
    const productElementId = builder.createId('PDT');
    const attributes = {
      A: productElementId,
      B: formatName(product.name) ?? productElementId,
      E: formatDdi(product.quantity.totalDdi),
    };
    builder.root.children.push(createElement('PDT', attributes));
    return { ...product, productElementId };
  });

  const defaultVariables = listedProducts
    .filter(({ defaultRate }) => defaultRate !== null)
    .map((product) =>
      createVariable(product, convertRateToRaw(product.defaultRate, product.quantity)),
    );
  if (defaultVariables.length > 0) {
    taskElement.attributes.H = String(DEFAULT_ZONE_CODE);
    taskElement.children.push(createElement('TZN', { A: DEFAULT_ZONE_CODE }, defaultVariables));
  }
  taskElement.children.push(
    ...(await createMapElements(
      builder,
      listedProducts.filter(({ rateMap }) => rateMap),
    )),
  );
  return listedProducts;
}
