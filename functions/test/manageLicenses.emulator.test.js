const { execFile } = require('node:child_process');
const { promisify } = require('node:util');
const {
  ADMIN_ENVIRONMENT,
  EMULATOR_PROJECT_ID,
} = require('@drawbar/dev/firebase/emulatorSettings');

const { createAccount } = require('./emulatorFixtures');

async function runScript(...commandArguments) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [
      require.resolve('../scripts/manageLicenses'),
      '--project',
      EMULATOR_PROJECT_ID,
      ...commandArguments,
    ],
    { env: { ...process.env, ...ADMIN_ENVIRONMENT } },
  );
  return stdout.trim();
}

test('grants, moves, renews and revokes a license', async () => {
  const { email } = await createAccount();
  const id = await runScript('grant', email, '2030-01-31');
  await runScript('move', id, 'db-9');
  await runScript('renew', id, '2031-01-31');
  await runScript('revoke', id);
  expect(JSON.parse(await runScript('list', email))).toEqual([
    { id, gatewaySerial: 'DB-9', expiresAt: '2031-01-31T23:59:59.000Z', isRevoked: true },
  ]);
});

test.each([
  [['renew', 'any', '2030-02-30'], 'YYYY-MM-DD, got "2030-02-30"'],
  [['revoke', 'absent'], 'license "absent" does not exist'],
  [['grant'], 'Usage:'],
])('fails on %j', async (commandArguments, expectedMessage) => {
  await expect(runScript(...commandArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
