const MAX_UNDO_COUNT = 200;

/** A drawing in progress: `rings` (each with `vertices`), the one being edited, and undo steps. */
export const createRingDraft = (rings) => ({
  rings,
  activeIndex: 0,
  selectedIndex: null,
  isDragging: false,
  undoSteps: [],
});

function addUndoStep(draft) {
  const { rings, activeIndex, undoSteps } = draft;
  return { ...draft, undoSteps: [...undoSteps, { rings, activeIndex }].slice(-MAX_UNDO_COUNT) };
}

function changeActiveRing(draft, computeChanges) {
  const rings = draft.rings.map((ring, index) =>
    index === draft.activeIndex ? { ...ring, ...computeChanges(ring) } : ring,
  );
  return { ...draft, rings, selectedIndex: null };
}

const changeVertices = (draft, update) =>
  changeActiveRing(draft, ({ vertices }) => ({ vertices: update(vertices) }));

/** Each edit takes the draft first and returns the next one. */
export const RING_EDITS = {
  /** Starts a gesture or a recording, whose steps are undone together. */
  beginChange: addUndoStep,
  appendVertex: (draft, position) => changeVertices(draft, (vertices) => [...vertices, position]),
  addVertex: (draft, position) => RING_EDITS.appendVertex(addUndoStep(draft), position),
  transformVertices: changeVertices,

  insertVertex: (draft, index, position) =>
    changeVertices(addUndoStep(draft), (vertices) => [
      ...vertices.slice(0, index),
      position,
      ...vertices.slice(index),
    ]),

  moveVertex: (draft, index, position) =>
    changeVertices({ ...draft, isDragging: true }, (vertices) =>
      vertices.map((vertex, other) => (other === index ? position : vertex)),
    ),

  endDrag: (draft) => ({ ...draft, isDragging: false }),

  toggleSelection: (draft, index) => ({
    ...draft,
    selectedIndex: draft.selectedIndex === index ? null : index,
  }),

  removeSelectedVertex: (draft) =>
    changeVertices(addUndoStep(draft), (vertices) =>
      vertices.filter((_, index) => index !== draft.selectedIndex),
    ),

  setRingProperties: (draft, properties) => changeActiveRing(addUndoStep(draft), () => properties),

  activateRing: (draft, activeIndex) => ({ ...draft, activeIndex, selectedIndex: null }),

  addRing: (draft, properties) => ({
    ...addUndoStep(draft),
    rings: [...draft.rings, { ...properties, vertices: [] }],
    activeIndex: draft.rings.length,
    selectedIndex: null,
  }),

  removeActiveRing: (draft) => ({
    ...addUndoStep(draft),
    rings: draft.rings.filter((_, index) => index !== draft.activeIndex),
    activeIndex: 0,
    selectedIndex: null,
  }),

  replaceRings: (draft, rings) => ({
    ...addUndoStep(draft),
    rings,
    activeIndex: 0,
    selectedIndex: null,
  }),

  undoChange: (draft) => ({
    ...draft,
    ...draft.undoSteps[draft.undoSteps.length - 1],
    selectedIndex: null,
    isDragging: false,
    undoSteps: draft.undoSteps.slice(0, -1),
  }),
};
