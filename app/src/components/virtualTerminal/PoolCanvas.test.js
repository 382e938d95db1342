import {
  buildPool,
  defineNumber,
  defineText,
  encodeChangeNumericValue,
  encodeHideShow,
  getPoolImplementName,
} from '@drawbar/testing/poolImplements';
import { renderTerminal } from '@drawbar/testing/renderTerminal';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { FunctionCode } from '../../isobus/virtualTerminal/functionCode';
import { ObjectType } from '../../isobus/virtualTerminal/objects/objectType';
import { MAX_MOUNTED_OBJECT_COUNT, MAX_SURFACE_AREA_PX } from './drawing/budgets';
import { FLASH_PHASE_MS } from './drawing/useFlashing';
import { MOUNT_BATCH_SIZE } from './drawing/useMountBatch';
import { RENDERERS } from './objects/renderers';

const ORIGIN = { x: 0, y: 0 };

/** Renders a mask whose only child is the object with id 20. */
const renderObjects = (...objects) =>
  renderTerminal([buildPool({ children: [{ id: 20 }], objects })]);

const defineContainer = (id, childIds) => ({
  id,
  type: ObjectType.CONTAINER,
  width: 480,
  height: 480,
  children: childIds.map((childId) => ({ id: childId, ...ORIGIN })),
});

/** Returns the list that receives the id of every object that renders from now on. */
function recordRenders() {
  const renderedIds = [];
  for (const [type, render] of Object.entries(RENDERERS)) {
    jest.spyOn(RENDERERS, type).mockImplementation((props) => {
      renderedIds.push(props.object.id);
      return render(props);
    });
  }
  return renderedIds;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('Change Numeric Value renders only the objects that show the variable', async () => {
  const renderedIds = recordRenders();
  const { sendCommands } = await renderObjects(
    defineContainer(20, [21, 22, 23, 24]),
    defineNumber(21, { variableId: 30 }),
    { id: 22, type: ObjectType.OUTPUT_METER, width: 100, maxValue: 100, variableId: 30 },
    defineNumber(23, { value: 7 }),
    defineText(24, 'Bales'),
    { id: 30, type: ObjectType.NUMBER_VARIABLE },
  );
  renderedIds.length = 0;
  await sendCommands(encodeChangeNumericValue(30, 42));
  expect(renderedIds).toEqual([21, 22]);
  expect(screen.getByLabelText('42')).toBeOnTheScreen();
});

test('a hidden container hides its children', async () => {
  const { sendCommands } = await renderObjects(defineContainer(20, [21]), defineText(21, 'Bales'));
  expect(screen.getByLabelText('Bales')).toBeOnTheScreen();
  await sendCommands(encodeHideShow(20, false));
  expect(screen.queryByLabelText('Bales')).toBeNull();
});

test('a pointer follows its new value', async () => {
  const pointer = { id: 20, type: ObjectType.OBJECT_POINTER, value: 21 };
  const { sendCommands } = await renderObjects(
    pointer,
    defineText(21, 'Off'),
    defineText(22, 'On'),
  );
  await sendCommands(encodeChangeNumericValue(20, 22));
  expect(screen.getByLabelText('On')).toBeOnTheScreen();
});

test('an external pointer shows the offered object until its owner is lost', async () => {
  const [hostName, ownerName] = [0, 1].map(getPoolImplementName);
  const defineName = (name) => ({
    options: 1,
    nameHigh: parseInt(name.slice(0, 8), 16),
    nameLow: parseInt(name.slice(8), 16),
  });
  const hostObjects = [
    {
      id: 20,
      type: ObjectType.EXTERNAL_OBJECT_POINTER,
      defaultObjectId: 21,
      externalReferenceNameId: 22,
      externalObjectId: 30,
    },
    defineText(21, 'No partner'),
    { id: 22, type: ObjectType.EXTERNAL_REFERENCE_NAME, ...defineName(ownerName) },
  ];
  const ownerObjects = [
    defineText(30, 'Front tank'),
    { id: 31, type: ObjectType.EXTERNAL_OBJECT_DEFINITION, ...defineName(hostName), itemIds: [30] },
  ];
  const { ecus, advance } = await renderTerminal([
    buildPool({ children: [{ id: 20 }], objects: hostObjects }),
    buildPool({ label: 'Tank', objects: ownerObjects }),
  ]);
  fireEvent.press(screen.getByRole('tab', { name: /Baler/ }));
  expect(screen.getByLabelText('Front tank')).toBeOnTheScreen();
  ecus[1].dispose();
  await advance(4000);
  expect(screen.getByLabelText('No partner')).toBeOnTheScreen();
});

test('a graphics context that draws its own container is drawn once', async () => {
  const size = { viewportWidth: 99, viewportHeight: 99, canvasWidth: 99, canvasHeight: 99 };
  const context = { id: 21, type: ObjectType.GRAPHICS_CONTEXT, ...size };
  const { sendCommands } = await renderObjects(
    defineContainer(20, [21, 22]),
    context,
    defineText(22, 'Map'),
    { id: 23, type: ObjectType.OBJECT_POINTER },
  );
  const drawObjectSubcommand = 18;
  await sendCommands(
    Uint8Array.of(FunctionCode.GRAPHICS_CONTEXT, 21, 0, drawObjectSubcommand, 23, 0, 0xff, 0xff),
    encodeChangeNumericValue(23, 20),
  );
  expect(screen.getAllByLabelText('Map')).toHaveLength(1);
});

test('containers that repeat each other stop at the object budget', async () => {
  const renderedIds = recordRenders();
  const levels = [20, 21, 22, 23].map((id) => defineContainer(id, Array(10).fill(id + 1)));
  await renderObjects(...levels, defineContainer(24, []));
  const batchCount = MAX_MOUNTED_OBJECT_COUNT / MOUNT_BATCH_SIZE + levels.length;
  for (let index = 0; index < batchCount; index++) act(() => jest.advanceTimersByTime(1));
  expect(renderedIds.filter((id) => id >= 20)).toHaveLength(MAX_MOUNTED_OBJECT_COUNT - 1);
});

test('a large mask is mounted in batches', async () => {
  const renderedIds = recordRenders();
  await renderObjects(
    defineContainer(20, [21, 21]),
    defineContainer(21, Array(MOUNT_BATCH_SIZE).fill(22)),
    defineContainer(22, []),
  );
  const countLeaves = () => renderedIds.filter((id) => id === 22).length;
  expect(countLeaves()).toBe(MOUNT_BATCH_SIZE);
  act(() => jest.advanceTimersByTime(1));
  expect(countLeaves()).toBe(2 * MOUNT_BATCH_SIZE);
});

test('the Svg of a huge ellipse is no larger than the mask', async () => {
  await renderObjects({ id: 20, type: ObjectType.OUTPUT_ELLIPSE, width: 0xffff, height: 0xffff });
  const mask = screen.getByTestId('mask-1');
  const { width } = StyleSheet.flatten(mask.findByType(Svg).parent.props.style);
  expect(width).toBeCloseTo(StyleSheet.flatten(mask.props.style).width, 0);
});

test('Svg views stop at the surface budget', async () => {
  const ellipse = { id: 21, type: ObjectType.OUTPUT_ELLIPSE, width: 480, height: 480 };
  await renderObjects(defineContainer(20, Array(200).fill(21)), ellipse);
  const mask = screen.getByTestId('mask-1');
  const maskAreaPx = (StyleSheet.flatten(mask.props.style).width * PixelRatio.get()) ** 2;
  expect(mask.findAllByType(Svg)).toHaveLength(Math.floor(MAX_SURFACE_AREA_PX / maskAreaPx));
});

test('Select Colour Map recolours the mask', async () => {
  const colorMap = { id: 21, type: ObjectType.COLOR_MAP, colorIndexes: Uint8Array.of(1, 0) };
  const { sendCommands } = await renderObjects(defineText(20, 'Night'), colorMap);
  await sendCommands(
    Uint8Array.of(FunctionCode.SELECT_COLOR_MAP, 21, 0, 0xff, 0xff, 0xff, 0xff, 0xff),
  );
  expect(screen.getByLabelText('Night').findByType(Text).props.fill).toBe('#ffffff');
});

test('a picture is decoded after the first render', async () => {
  const size = { width: 1, actualWidth: 1, actualHeight: 1 };
  await renderObjects({
    id: 20,
    type: ObjectType.PICTURE_GRAPHIC,
    ...size,
    data: Uint8Array.of(0),
  });
  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByTestId('mask').findByType(Image).props.source.uri).toMatch(/^data:image\/png/);
});

test('flashing text disappears for every other phase', async () => {
  const font = { id: 21, type: ObjectType.FONT_ATTRIBUTES, fontStyle: 0x40 };
  await renderObjects(defineText(20, 'Jam', { fontAttributesId: 21 }), font);
  const counts = [0, 1].map(() => {
    act(() => jest.advanceTimersByTime(FLASH_PHASE_MS));
    return screen.queryAllByLabelText('Jam').length;
  });
  expect(counts).toEqual([0, 1]);
});

describe('a single-shot animation', () => {
  const REFRESH_INTERVAL_MS = 300;

  async function playAnimation() {
    const animation = {
      ...defineContainer(20, [21, 22]),
      type: ObjectType.ANIMATION,
      enabled: 1,
      refreshIntervalMs: REFRESH_INTERVAL_MS,
      lastChildIndex: 1,
    };
    const terminal = await renderObjects(animation, defineText(21, 'Open'), defineText(22, 'Shut'));
    act(() => jest.advanceTimersByTime(REFRESH_INTERVAL_MS));
    return terminal;
  }

  test('shows its next child and stores that index after the refresh interval', async () => {
    const { services, ecus } = await playAnimation();
    expect(screen.getByLabelText('Shut')).toBeOnTheScreen();
    expect(services.virtualTerminal.getPool(ecus[0].name).getObject(20).value).toBe(1);
  });

  test('starts again when the implement sets its first value', async () => {
    const { sendCommands } = await playAnimation();
    await sendCommands(encodeChangeNumericValue(20, 0));
    expect(screen.getByLabelText('Open')).toBeOnTheScreen();
  });
});
