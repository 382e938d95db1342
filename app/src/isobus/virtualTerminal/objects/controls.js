import { ObjectType } from './objectType';

export const ButtonOption = Object.freeze({
  LATCHABLE: 1,
  LATCHED: 2,
  SUPPRESS_BORDER: 4,
  TRANSPARENT: 8,
  DISABLED: 16,
  NO_BORDER: 32,
});

const ENABLED_OPTION = 1;

/** Where each type that can be disabled keeps that state. */
const ENABLED_FLAGS = {
  [ObjectType.INPUT_BOOLEAN]: { key: 'enabled', mask: 1 },
  [ObjectType.INPUT_STRING]: { key: 'enabled', mask: 1 },
  [ObjectType.ANIMATION]: { key: 'enabled', mask: 1 },
  [ObjectType.INPUT_NUMBER]: { key: 'options2', mask: ENABLED_OPTION },
  [ObjectType.INPUT_LIST]: { key: 'options', mask: ENABLED_OPTION },
  [ObjectType.BUTTON]: { key: 'options', mask: ButtonOption.DISABLED, isInverted: true },
};

export const DISABLEABLE_TYPES = Object.keys(ENABLED_FLAGS).map(Number);

/** Returns whether an input, button or animation is enabled. Other types always are. */
export function isObjectEnabled(object) {
  const flag = ENABLED_FLAGS[object.type];
  return !flag || ((object[flag.key] & flag.mask) !== 0) !== Boolean(flag.isInverted);
}

/** Returns the attribute change that enables or disables `object`. */
export function createEnabledChange(object, isEnabled) {
  const { key, mask, isInverted = false } = ENABLED_FLAGS[object.type];
  return { [key]: isEnabled === isInverted ? object[key] & ~mask : object[key] | mask };
}
