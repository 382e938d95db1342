import { HOME_FIELD } from '@drawbar/dev/demoFarm/demoFields';
import { openField } from '../support/farmSteps';

/** Those of an iPhone with a notch, in landscape. */
const NOTCH_INSETS = { top: 0, left: 47, right: 47, bottom: 21 };

const openDrawer = ({ page }) => page.getByRole('tab', { name: 'More' }).click();

/** Creates a scene that starts on Fields with the safe areas of a notch. */
const createNotchScene = (name, prepare) => ({
  name: `navigation-notch-${name}`,
  path: '/fields',
  isLandscapeOnly: true,
  async prepare(session) {
    const devTools = await session.page.context().newCDPSession(session.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: NOTCH_INSETS });
    await prepare?.(session);
  },
});

export const scenes = [
  { name: 'navigation-drawer', path: '/fields', prepare: openDrawer },
  createNotchScene('list'),
  createNotchScene('drawer', openDrawer),
  createNotchScene('detail', ({ page }) => openField(page, HOME_FIELD.name)),
];
