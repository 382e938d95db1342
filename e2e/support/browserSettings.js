import { findChromium } from '@drawbar/dev/scripts/prerequisites';

export const VIEWPORTS = {
  phone: { width: 844, height: 390 },
  small: { width: 667, height: 375 },
  portrait: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

export const getLaunchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-background-networking'],
});
