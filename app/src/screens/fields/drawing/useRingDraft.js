import { useMemo, useState } from 'react';
import { createRingDraft, RING_EDITS } from '../../../domain/fields/ringDraft';

/** Returns the draft and its edits (RING_EDITS without their first parameter), which never change. */
export function useRingDraft(getInitialRings) {
  const [draft, setDraft] = useState(() => createRingDraft(getInitialRings()));
  const edits = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(RING_EDITS).map(([name, edit]) => [
          name,
          (...values) => setDraft((current) => edit(current, ...values)),
        ]),
      ),
    [],
  );
  return [draft, edits];
}
