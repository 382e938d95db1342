import { InterruptionBanner } from '@drawbar/app/src/components/machineControls/InterruptionBanner';
import { RunScreen } from '@drawbar/app/src/screens/run/RunScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderWithServices } from './renderWithServices';

const SMALL_PHONE = { width: 667, height: 375, scale: 2, fontScale: 1 };
/** What layout gives these views on the smallest phone; the test renderer lays nothing out. */
const LAYOUTS = {
  'map-free-area': { x: 0, y: 76, width: 391, height: 143 },
  'rate-panels': { x: 0, y: 0, width: 188, height: 165 },
};

function RunWithBanner() {
  return (
    <>
      <RunScreen />
      <InterruptionBanner />
    </>
  );
}

/** Renders Run's panels at the size of a small phone. The map stays unmounted, having no size. */
export async function renderRun(services) {
  Dimensions.set({ window: SMALL_PHONE });
  const result = renderWithServices(RunWithBanner, { services });
  for (const [testId, layout] of Object.entries(LAYOUTS)) {
    fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout } });
  }
  await act(async () => undefined);
  return result;
}
