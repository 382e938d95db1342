import { createMemoryAdapters, createMemoryRecordStore } from '@drawbar/testing/memoryAdapters';
import { createStore } from 'zustand/vanilla';

import { toRadians } from '../../domain/geometry/angles';
import { createLocalProjection } from '../../domain/geometry/localProjection';
import { computeLineHeadingDeg, toPoint } from '../../domain/guidance/guidanceLines';
import { createGuidanceService } from './createGuidanceService';

const projection = createLocalProjection({ lat: -34.6, lon: -60.2 });
const toGeographic = (eastM, northM) => projection.toGeographic({ eastM, northM });
const LINE = {
  fieldId: 'field',
  name: 'Hedge',
  kind: 'straight',
  widthM: 6,
  points: [toGeographic(0, 0), toGeographic(0, 100)].map(toPoint),
};

async function startService(recordStore = createMemoryRecordStore()) {
  const positioning = { store: createStore(() => ({ fix: null, isStale: false })) };
  const implementRegistry = { store: createStore(() => ({ implementList: [] })) };
  const fields = { onFieldDeleted: jest.fn() };
  const guidance = createGuidanceService({
    ...createMemoryAdapters(),
    recordStore,
    positioning,
    implementRegistry,
    fields,
  });
  await guidance.load();
  return {
    guidance,
    recordStore,
    positioning,
    getState: guidance.store.getState,
    deleteField: fields.onFieldDeleted.mock.calls[0][0],
    setImplements: (...implementList) => implementRegistry.store.setState({ implementList }),
    driveTo: (eastM, northM, fix) =>
      positioning.store.setState({
        fix: { fix: 'rtkFixed', headingDeg: 0, dir: 'fwd', ...toGeographic(eastM, northM), ...fix },
      }),
  };
}

async function startWithActiveLine(changes) {
  const setup = await startService();
  const line = await setup.guidance.createLine({ ...LINE, ...changes });
  await setup.guidance.activateLine(line.id);
  setup.driveTo(7, 50);
  return { ...setup, line };
}

test('a fix gives the reading and the passes around the current one', async () => {
  const { reading, visiblePasses } = (await startWithActiveLine()).getState();
  expect(reading.crossTrackErrorM).toBeCloseTo(7, 3);
  expect(visiblePasses).toHaveLength(7);
  expect(visiblePasses.filter(({ isCurrent }) => isCurrent)).toMatchObject([{ passNumber: 1 }]);
});

test('the passes keep their reference while the tractor follows one', async () => {
  const { getState, driveTo } = await startWithActiveLine();
  const { visiblePasses } = getState();
  driveTo(6, 60);
  expect(getState().visiblePasses).toBe(visiblePasses);
});

test('a stale fix gives no reading', async () => {
  const { getState, positioning } = await startWithActiveLine();
  positioning.store.setState({ isStale: true });
  expect(getState().reading).toBeNull();
});

test.each([
  [0, 6.9],
  [180, 7.1],
])(
  "at heading %i a nudge moves the line to the driver's right",
  async (headingDeg, expectedErrorM) => {
    const { guidance, getState, driveTo } = await startWithActiveLine();
    driveTo(7, 50, { headingDeg });
    await Promise.all([guidance.nudgeLine(0.05), guidance.nudgeLine(0.05)]);
    expect(getState().reading.crossTrackErrorM).toBeCloseTo(expectedErrorM, 3);
  },
);

test('a nudge to the present position keeps the pass number', async () => {
  const { guidance, getState } = await startWithActiveLine();
  await guidance.nudgeToPosition();
  expect(getState().reading).toMatchObject({ passNumber: 1, passErrorM: expect.closeTo(0, 6) });
});

test('the active line and its nudge survive a restart', async () => {
  const { guidance, recordStore, line } = await startWithActiveLine();
  await guidance.nudgeLine(0.25);
  expect((await startService(recordStore)).getState()).toMatchObject({
    activeLineId: line.id,
    lines: [{ nudgeM: 0.25 }],
  });
});

test('a line without a width follows the implement, and keeps that width when it goes offline', async () => {
  const { getState, setImplements } = await startWithActiveLine({ widthM: null });
  setImplements({ state: 'ready', workingWidthM: 3 }, { state: 'offline', workingWidthM: 24 });
  setImplements({ state: 'offline', workingWidthM: 3 }, { state: 'offline', workingWidthM: 24 });
  expect(getState().reading.passNumber).toBe(2);
});

test('deleting the field deletes its lines and ends guidance', async () => {
  const { getState, deleteField } = await startWithActiveLine();
  await deleteField('field');
  expect(getState()).toMatchObject({
    lines: [],
    activeLineId: null,
    reading: null,
    visiblePasses: [],
  });
});

test.each([
  ['guidance.tooShort', { points: [toGeographic(0, 0), toGeographic(0, 9.9)].map(toPoint) }],
  ['guidance.invalidName', { name: '  ' }],
  ['guidance.invalidWidth', { widthM: 0 }],
])('a line is refused with %s', async (code, changes) => {
  const { guidance } = await startService();
  await expect(guidance.createLine({ ...LINE, ...changes })).rejects.toMatchObject({ code });
});

describe('draft', () => {
  async function startDraftAtOrigin(kind, fix) {
    const setup = await startService();
    setup.guidance.startDraft(kind);
    setup.driveTo(0, 0, fix);
    setup.guidance.markDraftPoint();
    return setup;
  }

  test('B is refused within 10 m of A', async () => {
    const { guidance, driveTo } = await startDraftAtOrigin('straight');
    driveTo(0, 9);
    expect(() => guidance.markDraftPoint()).toThrow(
      expect.objectContaining({ code: 'guidance.tooShort' }),
    );
  });

  test("A plus heading starts with the tractor's heading", async () => {
    const { getState } = await startDraftAtOrigin('heading', { headingDeg: 271.5 });
    expect(computeLineHeadingDeg(getState().draft.points)).toBeCloseTo(271.5, 6);
  });

  test.each([
    ['the tractor has reversed', 21.5],
    ['noise puts it just behind the last point', 29.97],
  ])('a curve extends straight on from a B marked where %s', async (_, northM) => {
    const { guidance, getState, driveTo } = await startDraftAtOrigin('curve');
    for (let index = 1; index <= 10; index++) driveTo(0, 3 * index);
    driveTo(0, northM, { dir: 'rev' });
    guidance.markDraftPoint();
    const { points } = getState().draft;
    await guidance.activateLine((await guidance.createLine({ ...LINE, kind: 'curve', points })).id);
    driveTo(1, 60);
    expect(getState().reading.crossTrackErrorM).toBeCloseTo(1, 2);
  });

  test('a lap that returns to A ends at its last point 10 m from A', async () => {
    const { guidance, getState, driveTo } = await startDraftAtOrigin('curve');
    const locateOnRing = (angleDeg) => [
      50 - 50 * Math.cos(toRadians(angleDeg)),
      50 * Math.sin(toRadians(angleDeg)),
    ];
    for (let angleDeg = 5; angleDeg <= 360; angleDeg += 5)
      driveTo(...locateOnRing(angleDeg), { headingDeg: angleDeg % 360 });
    guidance.markDraftPoint();
    expect(getState().draft.points.at(-1)).toEqual(toPoint(toGeographic(...locateOnRing(345))));
  });

  test('a curve does not record the ground that the tractor reverses over and drives again', async () => {
    const { getState, driveTo } = await startDraftAtOrigin('curve');
    [3, 6, 9].forEach((northM) => driveTo(0, northM));
    [6, 3].forEach((northM) => driveTo(0, northM, { dir: 'rev' }));
    [6, 9, 12].forEach((northM) => driveTo(0, northM));
    expect(getState().draft.points).toEqual(
      [0, 3, 6, 9, 12].map((northM) => toPoint(toGeographic(0, northM))),
    );
  });
});
