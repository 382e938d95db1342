import { useWatch } from 'react-hook-form';

/** Returns the implement as the form describes it at this moment. */
export function usePreview(implementForm) {
  return implementForm.createPreview(useWatch());
}
