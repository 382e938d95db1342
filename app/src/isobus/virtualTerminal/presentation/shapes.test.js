import {
  convertLineArt,
  EllipseType,
  traceEllipse,
  traceLine,
  tracePolygon,
  traceRectangle,
} from './shapes';

test('line art becomes dashes as long as the line is wide', () => {
  expect(convertLineArt(0xf0c0, 2)).toEqual({ dashArray: [8, 8, 4, 12], dashOffset: 0 });
});

test('line art that starts with a gap keeps its phase', () => {
  expect(convertLineArt(0x0fff, 1)).toEqual({ dashArray: [12, 4], dashOffset: 12 });
});

test('line direction 1 rises from the bottom left corner', () => {
  expect(traceLine({ width: 10, height: 20, lineDirection: 1 }, 2).strokePath).toBe('M1 19L9 1');
});

test('suppressed sides of a rectangle are not stroked', () => {
  const rectangle = { width: 10, height: 10, lineSuppression: 0b1110 };
  expect(traceRectangle(rectangle, 2).strokePath).toBe('M1 1L9 1');
});

describe('a quarter of an ellipse', () => {
  const quarter = { width: 20, height: 20, startAngle: 0, endAngle: 45 };

  test('runs anticlockwise from three to twelve o’clock', () => {
    const { strokePath } = traceEllipse({ ...quarter, ellipseType: EllipseType.OPEN }, 0);
    expect(strokePath).toMatch(/^M20 10A.* 0 0 0 10 0$/);
  });

  test('closes through the centre as a section', () => {
    const { fillPath } = traceEllipse({ ...quarter, ellipseType: EllipseType.SECTION }, 0);
    expect(fillPath).toMatch(/L10 10Z$/);
  });
});

test('an open polygon is neither closed nor filled', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 4, y: 0 },
  ];
  expect(tracePolygon({ points, polygonType: 3 })).toEqual({ strokePath: 'M0.5 0.5L4.5 0.5' });
});
