import { createCanvas } from '@napi-rs/canvas';
import { createNoise4D } from 'simplex-noise';

import { createRandom } from './random';

const NOISE_SIZE_PX = 256;

const NOISE_OCTAVES = [
  [0.8, 0.42],
  [1.9, 0.3],
  [4.5, 0.24],
  [11, 0.18],
];
const TREE_SPRITE_SIZE_PX = 128;
/** Hue, saturation and lightness of each kind of crown. */
const CROWN_COLORS = [
  [98, 30, 21],
  [88, 32, 25],
  [110, 26, 18],
  [78, 34, 27],
  [104, 30, 23],
  [92, 24, 20],
];

/** Grey fractal noise around 50%, sampled on a torus so that it tiles without a seam. */
function drawNoise() {
  const noise = createNoise4D(createRandom(1));
  const canvas = createCanvas(NOISE_SIZE_PX, NOISE_SIZE_PX);
  const context = canvas.getContext('2d');
  const image = context.createImageData(NOISE_SIZE_PX, NOISE_SIZE_PX);
  const { data } = image;
  const toAngleRad = (position) => (2 * Math.PI * position) / NOISE_SIZE_PX;
  for (let index = 0; index < NOISE_SIZE_PX ** 2; index += 1) {
    const anglesRad = [
      toAngleRad(index % NOISE_SIZE_PX),
      toAngleRad(Math.floor(index / NOISE_SIZE_PX)),
    ];
    const [x, y] = anglesRad.map(Math.cos);
    const [z, w] = anglesRad.map(Math.sin);
    let level = 0;
    for (const [radius, amplitude] of NOISE_OCTAVES) {
      level += amplitude * noise(x * radius, y * radius, z * radius, w * radius);
    }
    const gray = 128 + 170 * level;
    data.set([gray + 22 * level, gray, gray - 6 * level, 255], index * 4);
  }
  context.putImageData(image, 0, 0);
  return canvas;
}

/** A crown of leaf clusters, lit from the south-east, over its shadow. The y axis points north. */
function drawTreeSprite([hue, saturation, lightness], seed) {
  const random = createRandom(seed);
  const canvas = createCanvas(TREE_SPRITE_SIZE_PX, TREE_SPRITE_SIZE_PX);
  const context = canvas.getContext('2d');
  const center = TREE_SPRITE_SIZE_PX / 2;
  const crownRadius = TREE_SPRITE_SIZE_PX / 4;
  const fillCircle = (x, y, radius, style) => {
    context.fillStyle = style;
    context.beginPath();
    context.arc(center + x, center + y, radius, 0, 2 * Math.PI);
    context.fill();
  };
  const clusters = Array.from({ length: 150 }, (_, index) => {
    const angleRad = 2 * Math.PI * random();
    const distance =
      crownRadius * Math.sqrt(1 - index / 150) * (0.85 + 0.15 * Math.sin(3 * angleRad + seed));
    return [distance * Math.cos(angleRad), distance * Math.sin(angleRad), 2 + 4.5 * random()];
  });
  clusters.forEach(([x, y, radius]) =>
    fillCircle(x - 11, y * 1.15 + 17, radius + 2, 'rgba(8, 18, 16, 0.2)'),
  );
  fillCircle(0, 0, crownRadius * 0.8, `hsl(${hue}, ${saturation}%, ${lightness - 8}%)`);
  for (const [x, y, radius] of clusters) {
    const light = Math.round(lightness + (x * 0.5 - y) / 5 + 9 * (random() - 0.5));
    fillCircle(x - 1, y + 1.5, radius, 'rgba(8, 18, 12, 0.3)');
    fillCircle(x, y, radius, `hsl(${hue}, ${saturation}%, ${light}%)`);
  }
  return canvas;
}

export const NOISE_TEXTURE = drawNoise();

/** Each sprite is twice as wide as its crown. */
export const TREE_SPRITES = CROWN_COLORS.map(drawTreeSprite);
