import { createTestServices, renderWithServices } from '@drawbar/testing/renderWithServices';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { FieldMap, MarkerLayer } from './FieldMap';

const BBOX = [-1.682, 48.108, -1.678, 48.112];
const XYZ_SOURCE = {
  kind: 'xyz',
  urlTemplate: 'http://127.0.0.1/{z}/{x}/{y}.jpg',
  attribution: 'Orthophotos',
  maxZoom: 19,
};

async function renderMap({ tileSource = null, children } = {}) {
  const { config } = (await createTestServices({ isLicensed: false })).device;
  const services = await createTestServices({
    isLicensed: false,
    config: { ...config, tileSource },
  });
  services.device.network.setState({ isInternetReachable: true });
  const ref = createRef();
  const MapScreen = () => (
    <FieldMap ref={ref} fitBbox={BBOX}>
      {children}
    </FieldMap>
  );
  renderWithServices(MapScreen, { services });
  fireEvent(screen.getByTestId('field-map'), 'layout', {
    nativeEvent: { layout: { width: 600, height: 400 } },
  });
  await act(async () => undefined);
  return ref.current;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows the grid without imagery', async () => {
  await renderMap();

  expect(screen.getByTestId('map-grid')).toBeOnTheScreen();
});

test('mounts only the tiles around the view, with their attribution', async () => {
  await renderMap({ tileSource: XYZ_SOURCE });

  expect(screen.getAllByTestId('imagery-tile').length).toBeLessThanOrEqual(24);
  expect(screen.getByText('Orthophotos')).toBeOnTheScreen();
  expect(screen.queryByTestId('map-grid')).toBeNull();
});

test('the zoom button adds one level', async () => {
  const map = await renderMap();
  const { zoom } = map.getViewport();

  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  act(() => jest.advanceTimersByTime(500));

  expect(map.getViewport().zoom).toBeCloseTo(zoom + 1);
});

test('leaves out markers that are far from the view', async () => {
  const markers = [
    { id: 'near', label: 'Gate', position: { lat: 48.11, lon: -1.68 } },
    { id: 'far', label: 'Yard', position: { lat: 48.2, lon: -1.68 } },
  ];
  await renderMap({ children: <MarkerLayer markers={markers} /> });

  expect(screen.getByText('Gate')).toBeOnTheScreen();
  expect(screen.queryByText('Yard')).toBeNull();
});
