import { isObjectEnabled } from '../objects/controls';
import { isObjectVisible } from '../pool/objectGraph';
import { listSharedIds } from '../pool/resolveExternalObject';

/**
 * Returns whether a key, button or input is enabled and on display: in the window mask or key group
 * `windowId` if one is given, else on the displayed masks. The screen lags behind the pool by a
 * frame or more, so a touch can name a control that an alarm or another mask has just replaced.
 */
export function isControlOperable(
  { alarms, display, workingSets },
  workingSet,
  objectId,
  windowId,
) {
  const { pool } = workingSet;
  const alarm = alarms.getTopAlarm();
  if (!isObjectEnabled(pool.getObject(objectId)) || alarm?.hasEnded) return false;
  if (windowId !== undefined && alarm) return false;

  const isInside = (rootIds) => isObjectVisible(pool, rootIds, objectId);
  if (windowId !== undefined && isInside([windowId])) return true;
  const displayed = display.getDisplayed();
  if (windowId === undefined && displayed.workingSet === workingSet)
    return isInside([displayed.maskId, displayed.softKeyMaskId]);
  // Another working set's mask or window can show it through an external object pointer.
  const hosts = windowId === undefined ? [displayed.workingSet] : workingSets.list();
  return hosts.some((host) => host && isInside(listSharedIds(pool, host.name)));
}
