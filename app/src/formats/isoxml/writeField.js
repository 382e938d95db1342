import { getPolygons } from '../../domain/geometry/polygons';
import { MILLIMETERS_PER_METER, SQUARE_METERS_PER_HECTARE } from '../../domain/units/units';
import { createElement } from '../xml/elements';
import { GuidanceType, LineStringType, PointType, PolygonType } from './codes';
import { formatDecimal, formatName } from './formatValues';

const createPoint = (type, lat, lon) =>
  createElement('PNT', { A: type, C: formatDecimal(lat), D: formatDecimal(lon) });

/** Resolves to one PLN of `type` for each polygon of a GeoJSON `geometry`. */
export async function createPolygonElements(geometry, type, slicer) {
  const polygons = [];
  for (const rings of getPolygons(geometry)) {
    const lineStrings = [];
    for (const [ringIndex, ring] of rings.entries()) {
      const points = [];
      for (const [lon, lat] of ring) {
        points.push(createPoint(PointType.OTHER, lat, lon));
        if (slicer.isDue()) await slicer.yieldIfDue();
      }
      lineStrings.push(
        createElement(
          'LSG',
          { A: ringIndex === 0 ? LineStringType.EXTERIOR : LineStringType.INTERIOR },
          points,
        ),
      );
    }
    polygons.push(createElement('PLN', { A: type }, lineStrings));
  }
  return polygons;
}

function getGuidancePointType(index, pointCount) {
  if (index === 0) return PointType.GUIDANCE_A;
  return index === pointCount - 1 ? PointType.GUIDANCE_B : PointType.GUIDANCE_POINT;
}

/** Returns a guidance line as a GGP in version 4, and as a bare LSG in version 3. */
export function createGuidanceElement({ name, kind, points, widthM }, { versionMajor, createId }) {
  const hasPatterns = versionMajor >= 4;
  const B = formatName(name);
  const lineString = createElement(
    'LSG',
    { A: LineStringType.GUIDANCE, B, C: widthM && Math.round(widthM * MILLIMETERS_PER_METER) },
    points.map(([lat, lon], index) =>
      createPoint(
        hasPatterns ? getGuidancePointType(index, points.length) : PointType.OTHER,
        lat,
        lon,
      ),
    ),
  );
  if (!hasPatterns) return lineString;
  const C = kind === 'straight' ? GuidanceType.AB : GuidanceType.CURVE;
  return createElement('GGP', { A: createId('GGP'), B }, [
    createElement('GPN', { A: createId('GPN'), B, C }, [lineString]),
  ]);
}

/** Adds a PFD for `field` and its `guidanceLines` to the set, and resolves to its id. */
export async function addField(builder, field, guidanceLines) {
  const id = builder.createId('PFD');
  const children = await createPolygonElements(
    field.boundary,
    PolygonType.BOUNDARY,
    builder.slicer,
  );
  for (const line of guidanceLines) {
    children.push(createGuidanceElement(line, builder));
    await builder.slicer.yieldIfDue();
  }
  const attributes = {
    A: id,
    C: formatName(field.name) ?? id,
    D: Math.round(field.areaHa * SQUARE_METERS_PER_HECTARE),
  };
  builder.root.children.push(createElement('PFD', attributes, children));
  return id;
}
