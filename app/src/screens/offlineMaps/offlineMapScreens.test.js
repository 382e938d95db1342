import { createMemoryTileServer, GOOGLE_TILE_SOURCE } from '@drawbar/testing/memoryTileServer';
import { createTestServices, renderWithServices } from '@drawbar/testing/renderWithServices';
import { createSimulatedClock } from '@drawbar/testing/simulatedClock';
import { TEST_AREA } from '@drawbar/testing/createTileFixture';
import { pressControl } from '@drawbar/testing/userActions';
import { act, screen } from '@testing-library/react-native';
import { OfflineAreaEditorScreen } from './OfflineAreaEditorScreen';
import { OfflineMapsScreen } from './OfflineMapsScreen';

async function createMapServices() {
  const clock = createSimulatedClock();
  const server = createMemoryTileServer(clock);
  const config = { tileSource: GOOGLE_TILE_SOURCE };
  const services = await createTestServices({ clock, fetch: server.fetch, config });
  return { services, server, flushPendingWork: () => act(() => clock.advanceAsync(300)) };
}

describe('OfflineMapsScreen', () => {
  async function renderWithArea(failTile) {
    const context = await createMapServices();
    context.server.failTile = failTile;
    await context.services.offlineAreas.createArea(TEST_AREA);
    renderWithServices(OfflineMapsScreen, { ...context, routeName: 'OfflineMaps' });
    await context.flushPendingWork();
    return context;
  }

  test('the empty state leads to the editor', async () => {
    const { services } = await createMapServices();
    const { navigation } = renderWithServices(OfflineMapsScreen, {
      services,
      routeName: 'OfflineMaps',
    });
    await pressControl('button', 'Download an area');
    expect(navigation.getCurrentRoute().name).toBe('OfflineAreaEditor');
  });

  test('explains a quota error and resumes the download', async () => {
    const { server, flushPendingWork } = await renderWithArea(() => [429, 'quotaExceeded']);
    expect(screen.getByText(/daily limit is used up/)).toBeOnTheScreen();
    server.failTile = null;
    await pressControl('button', 'Resume');
    await flushPendingWork();
    expect(screen.getByText('Ready offline')).toBeOnTheScreen();
  });

  test('pauses a download that is waiting for the rate limit', async () => {
    await renderWithArea(() => [429, 'rateLimitExceeded']);
    await pressControl('button', 'Pause');
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('deletes an area after a confirmation', async () => {
    await renderWithArea();
    await pressControl('button', `Delete ${TEST_AREA.name}`);
    await pressControl('button', 'Delete');
    expect(await screen.findByText('No offline maps yet')).toBeOnTheScreen();
  });
});

describe('OfflineAreaEditorScreen', () => {
  async function renderForField(sideDeg) {
    const context = await createMapServices();
    const ring = [
      [11, 48],
      [11 + sideDeg, 48],
      [11 + sideDeg, 48 + sideDeg],
      [11, 48],
    ];
    const boundary = { type: 'Polygon', coordinates: [ring] };
    const { id } = await context.services.fields.createField({ name: 'North 12', boundary });
    const options = { ...context, routeName: 'OfflineAreaEditor', params: { fieldId: id } };
    renderWithServices(OfflineAreaEditorScreen, options);
    await context.flushPendingWork();
    return context;
  }

  test("downloads a field's area at the chosen zoom, under its name", async () => {
    const { services, flushPendingWork } = await renderForField(0.004);
    await pressControl('radio', '16');
    expect(screen.getByText('About 1 MB')).toBeOnTheScreen();
    await pressControl('button', 'Download');
    await flushPendingWork();
    expect(services.offlineAreas.store.getState().areas).toMatchObject([
      { name: 'North 12', zoomMax: 16 },
    ]);
  });

  test('disables the download of an area that is too large', async () => {
    await renderForField(0.15);
    await pressControl('radio', '19');
    expect(screen.getByText('Too large')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });
});
