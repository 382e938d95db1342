import { chooseAreaField } from '../support/accountSteps';

const DISCONNECTED = { isConnected: false };

function downloadField(session, fieldIndex, zoomMax) {
  return session.callServices(
    ({ fields, offlineAreas }, options) => {
      const { name, bbox } = fields.store.getState().fields[options.fieldIndex];
      return offlineAreas.createArea({ name, bbox, zoomMax: options.zoomMax });
    },
    { fieldIndex, zoomMax },
  );
}

export const scenes = [
  { name: 'offline-maps-empty', path: '/settings/maps', options: DISCONNECTED },
  {
    name: 'offline-maps-no-source',
    path: '/settings/maps',
    options: { ...DISCONNECTED, tileSource: null },
  },
  {
    name: 'offline-maps-list',
    path: '/settings/maps',
    options: DISCONNECTED,
    expectedConsolePattern: /Failed to load resource/,
    async prepare(session) {
      await downloadField(session, 0, 17);
      await session.page.getByText('Ready offline').waitFor();
      await downloadField(session, 1, 19);
      await session.page.getByText(/^[1-9]\d* of \d+ tiles/).waitFor();
      session.server.tiles.configure({ failure: 'quotaExceeded' });
      await session.page.getByText('Interrupted').waitFor();
    },
  },
  {
    name: 'offline-maps-suspended',
    path: '/settings/maps',
    async prepare(session) {
      await session.page.getByText('No offline maps yet').waitFor();
      await session.callServices(({ control }) => control.setMasterOn(true));
      await downloadField(session, 0, 17);
      await session.page.getByText(/when the master switch is off/).waitFor();
    },
  },
  { name: 'offline-area-frame', path: '/settings/maps/new', options: DISCONNECTED },
  {
    name: 'offline-area-field',
    path: '/settings/maps/new',
    options: DISCONNECTED,
    prepare: ({ page }) => chooseAreaField(page),
  },
];
