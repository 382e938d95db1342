import { addDays } from 'date-fns';

import { connectAdminSdk } from './connectAdminSdk';
import { DEMO_GATEWAY_SERIAL, TEST_LOGINS } from './testLogins';

const SEEDED_LICENSES = [
  { ownerId: TEST_LOGINS.active.userId, remainingDayCount: 365 },
  { ownerId: TEST_LOGINS.expired.userId, remainingDayCount: -10 },
];

/** Creates the active, expired and unlicensed accounts in the emulators, replacing earlier ones. */
export async function seedAccounts() {
  const { auth, firestore, close } = connectAdminSdk();
  try {
    const logins = Object.values(TEST_LOGINS);
    await auth.deleteUsers(logins.map(({ userId }) => userId));
    for (const { userId, email, password } of logins) {
      await auth.createUser({ uid: userId, email, password });
    }
    for (const { ownerId, remainingDayCount } of SEEDED_LICENSES) {
      await firestore.doc(`licenses/${ownerId}`).set({
        ownerId,
        gatewaySerial: DEMO_GATEWAY_SERIAL,
        expiresAt: addDays(new Date(), remainingDayCount),
        isRevoked: false,
      });
    }
  } finally {
    await close();
  }
}
