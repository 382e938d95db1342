import { encodeName } from '@drawbar/app/src/isobus/network/isoName';

import { computeLabel, toLatin1 } from '../isobus/messageBytes';

const MACHINE_CONTROL_FUNCTION_CODE = 132;
const IDENTITY_NUMBER_RANGE = 2 ** 21;

/** Returns an ISO NAME that depends only on the implement's `id` and device class. */
export function createImplementName({ id, deviceClass = 0 }) {
  const hash = parseInt(String.fromCharCode(...computeLabel(toLatin1(id))), 36);
  return encodeName({
    identityNumber: hash % IDENTITY_NUMBER_RANGE,
    functionCode: MACHINE_CONTROL_FUNCTION_CODE,
    deviceClass,
  });
}
