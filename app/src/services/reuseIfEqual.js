import { shallow } from 'zustand/vanilla/shallow';

/** Returns `previous` in place of a shallowly equal `next`, so that store selectors see no change. */
export const reuseIfEqual = (previous, next) => (shallow(previous, next) ? previous : next);
