/** The icon of each way to create a line; a saved line is `straight` or `curve`. */
export const KIND_ICONS = {
  straight: 'vector-line',
  heading: 'compass-outline',
  curve: 'vector-curve',
};

export const LINE_KINDS = Object.keys(KIND_ICONS);
