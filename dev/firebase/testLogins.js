const PASSWORD = 'drawbar-demo';

export const DEMO_GATEWAY_SERIAL = 'DB-DEMO-0001';

/** The accounts that `seedAccounts` creates in the Auth emulator. */
export const TEST_LOGINS = {
  active: { userId: 'demo-active', email: 'active@drawbar.test', password: PASSWORD },
  expired: { userId: 'demo-expired', email: 'expired@drawbar.test', password: PASSWORD },
  unlicensed: { userId: 'demo-unlicensed', email: 'unlicensed@drawbar.test', password: PASSWORD },
};
