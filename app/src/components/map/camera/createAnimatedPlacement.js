import { Animated, Platform } from 'react-native';

// A native value reaches its view without a React commit. Browsers have no native driver.
const VALUE_CONFIG = { useNativeDriver: Platform.OS !== 'web' };

/** Has no visible effect on a flat view, but gives it a layer that moves without being repainted. */
export const COMPOSITING_TRANSFORM = { perspective: 1000 };

/** Returns an animated angle string for an animated number of degrees. */
export function interpolateDegrees(value, sign = 1) {
  return value.interpolate({ inputRange: [0, 360], outputRange: ['0deg', `${sign * 360}deg`] });
}

/** Creates one animated value per number of `initialNumbers`, and an `update` for all of them. */
export function createAnimatedPlacement(initialNumbers) {
  const numbers = { ...initialNumbers };
  const names = Object.keys(numbers);
  const values = Object.fromEntries(
    names.map((name) => [name, new Animated.Value(numbers[name], VALUE_CONFIG)]),
  );

  function update(nextNumbers) {
    for (const name of names) {
      if (nextNumbers[name] === numbers[name]) continue;
      numbers[name] = nextNumbers[name];
      values[name].setValue(numbers[name]);
    }
  }

  return { values, update };
}
