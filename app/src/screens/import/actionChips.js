/** The icon and tone of each thing that can become of an imported field. */
export const ACTION_CHIPS = {
  create: { icon: 'plus', tone: 'success' },
  merge: { icon: 'call-merge', tone: 'info' },
  replace: { icon: 'swap-horizontal', tone: 'warning' },
  skip: { icon: 'cancel', tone: 'neutral' },
};
