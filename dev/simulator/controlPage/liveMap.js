const TILE_SIZE_PX = 256;
const EQUATOR_LENGTH_M = 40075016.686;
const ZOOM_RANGE = { min: 15, max: 20 };
const PRODUCT_COLORS = { sprayer: '#38b6ff', spreader: '#ffe066' };
const PRODUCT_OPACITY = 0.42;
const BOUNDARY_COLOR = '#ffb020';
/** `[colour, rightM, forwardM, widthM, lengthM]` of each box of the tractor, from the antenna. */
const TRACTOR_BOXES = [
  ['#111', -1.5, -1, 3, 2],
  ['#111', -1.3, 2.2, 2.6, 1.4],
  ['#1650c8', -0.7, -1.2, 1.4, 5],
  ['#fff', -0.8, -0.6, 1.6, 1.8],
];

function offsetPose([eastM, northM, headingRad], forwardM, rightM) {
  const [sine, cosine] = [Math.sin(headingRad), Math.cos(headingRad)];
  return [eastM + forwardM * sine + rightM * cosine, northM + forwardM * cosine - rightM * sine];
}

function listSectionEnds(pose, { offsetXM, offsetYM, widthM }) {
  return [-0.5, 0.5].map((side) => offsetPose(pose, offsetXM, offsetYM + side * widthM));
}

function createPath(polylines) {
  const path = new Path2D();
  for (const points of polylines)
    points.forEach(([x, y], index) => (index ? path.lineTo(x, y) : path.moveTo(x, y)));
  return path;
}

function listAppliedQuads({ trail, hitchPose, sections }) {
  return trail.flatMap(([startPose, states], index) => {
    const [endPose, , isConnected] = trail[index + 1] ?? [hitchPose, '', true];
    return sections
      .filter((_, sectionIndex) => isConnected && states[sectionIndex] === '1')
      .map((section) => [
        ...listSectionEnds(startPose, section),
        ...listSectionEnds(endPose, section).reverse(),
      ]);
  });
}

/** Creates the north-up map that follows the tractor. A click calls `onPick({lat, lon})`. */
export function createLiveMap({ canvas, fields, onPick }) {
  const context = canvas.getContext('2d');
  const tileImages = new Map();
  let zoom = 17;
  let snapshot = null;

  const getPixelsPerMeter = () =>
    (TILE_SIZE_PX * 2 ** zoom) /
    (EQUATOR_LENGTH_M * Math.cos((snapshot.plane.origin.lat * Math.PI) / 180));

  function convertToPosition([eastM, northM]) {
    const { origin, metersPerDegreeLat, metersPerDegreeLon } = snapshot.plane;
    return {
      lat: origin.lat + northM / metersPerDegreeLat,
      lon: origin.lon + eastM / metersPerDegreeLon,
    };
  }

  function convertToLocal([lon, lat]) {
    const { origin, metersPerDegreeLat, metersPerDegreeLon } = snapshot.plane;
    return [(lon - origin.lon) * metersPerDegreeLon, (lat - origin.lat) * metersPerDegreeLat];
  }

  function drawTiles(width, height) {
    const { lat, lon } = convertToPosition(snapshot.tractorPose);
    const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
    const worldY = 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
    const left = Math.round(((lon + 180) / 360) * worldSizePx - width / 2);
    const top = Math.round(worldY * worldSizePx - height / 2);
    for (let y = Math.floor(top / TILE_SIZE_PX); y * TILE_SIZE_PX < top + height; y += 1) {
      for (let x = Math.floor(left / TILE_SIZE_PX); x * TILE_SIZE_PX < left + width; x += 1) {
        const src = `imagery/xyz/${zoom}/${x}/${y}.jpg`;
        if (!tileImages.has(src)) tileImages.set(src, Object.assign(new Image(), { src }));
        const image = tileImages.get(src);
        if (image.naturalWidth)
          context.drawImage(image, x * TILE_SIZE_PX - left, y * TILE_SIZE_PX - top);
      }
    }
  }

  function strokePolylines(polylines, color, widthPx, dashesPx = []) {
    context.strokeStyle = color;
    context.lineWidth = widthPx / getPixelsPerMeter();
    context.setLineDash(dashesPx.map((lengthPx) => lengthPx / getPixelsPerMeter()));
    context.stroke(createPath(polylines));
  }

  function drawMachine({ tractorPose, implementList }) {
    for (const { hitchPose, sections } of implementList.filter(
      (implement) => implement.sections.length > 0,
    )) {
      const drawbar = [hitchPose, offsetPose(hitchPose, sections[0].offsetXM, 0)];
      const frame = [drawbar, ...sections.map((section) => listSectionEnds(hitchPose, section))];
      strokePolylines(frame, '#0b1f44', 4);
      strokePolylines(frame, '#fff', 2);
    }
    context.translate(tractorPose[0], tractorPose[1]);
    context.rotate(-tractorPose[2]);
    const magnification = Math.max(1, 4 / getPixelsPerMeter());
    context.scale(magnification, magnification);
    for (const [color, ...box] of TRACTOR_BOXES) {
      context.fillStyle = color;
      context.fillRect(...box);
    }
  }

  function drawMap() {
    const { clientWidth: width, clientHeight: height } = canvas;
    Object.assign(canvas, {
      width: width * window.devicePixelRatio,
      height: height * window.devicePixelRatio,
    });
    context.scale(window.devicePixelRatio, window.devicePixelRatio);
    drawTiles(width, height);
    context.translate(width / 2, height / 2);
    context.scale(getPixelsPerMeter(), -getPixelsPerMeter());
    context.translate(-snapshot.tractorPose[0], -snapshot.tractorPose[1]);
    context.globalAlpha = PRODUCT_OPACITY;
    for (const implement of [...snapshot.implementList].reverse()) {
      context.fillStyle = PRODUCT_COLORS[implement.kind];
      context.fill(createPath(listAppliedQuads(implement)));
    }
    context.globalAlpha = 1;
    strokePolylines([snapshot.route], '#ffffffb0', 1.2, [5, 5]);
    const rings = fields.flatMap(({ boundary }) => boundary.coordinates);
    strokePolylines(
      rings.map((ring) => ring.map(convertToLocal)),
      BOUNDARY_COLOR,
      2,
    );
    drawMachine(snapshot);
  }

  canvas.addEventListener('click', ({ offsetX, offsetY }) => {
    const [eastM, northM] = snapshot.tractorPose;
    onPick(
      convertToPosition([
        eastM + (offsetX - canvas.clientWidth / 2) / getPixelsPerMeter(),
        northM - (offsetY - canvas.clientHeight / 2) / getPixelsPerMeter(),
      ]),
    );
  });

  return {
    showSnapshot(nextSnapshot) {
      snapshot = nextSnapshot;
      drawMap();
    },
    changeZoom(step) {
      zoom = Math.max(ZOOM_RANGE.min, Math.min(ZOOM_RANGE.max, zoom + step));
    },
  };
}
