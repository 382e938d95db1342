const { parseArgs } = require('node:util');
const { initializeApp } = require('firebase-admin/app');
const { z } = require('zod');

const administration = require('./licenseAdministration');

const USAGE = `Usage: npm run -s licenses -w functions -- --project PROJECT_ID COMMAND
  list EMAIL
  grant EMAIL YYYY-MM-DD
  renew LICENSE_ID YYYY-MM-DD
  revoke LICENSE_ID
  move LICENSE_ID GATEWAY_SERIAL
  unbind LICENSE_ID`;

function parseLastValidDay(text) {
  if (!z.iso.date().safeParse(text).success) {
    throw new Error(`expiry must be a date in the form YYYY-MM-DD, got "${text}"`);
  }
  return new Date(`${text}T23:59:59Z`);
}

const COMMANDS = new Map(
  Object.entries({
    list: async (email) => JSON.stringify(await administration.listLicenses(email), null, 2),
    grant: (email, date) => administration.grantLicense(email, parseLastValidDay(date)),
    renew: (licenseId, date) => administration.renewLicense(licenseId, parseLastValidDay(date)),
    revoke: (licenseId) => administration.revokeLicense(licenseId),
    move: (licenseId, gatewaySerial) => administration.moveLicense(licenseId, gatewaySerial),
    unbind: (licenseId) => administration.moveLicense(licenseId, null),
  }),
);

async function runCommandLine() {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const [commandName, ...commandArguments] = positionals;
  const runCommand = COMMANDS.get(commandName);
  if (!values.project || runCommand?.length !== commandArguments.length) throw new Error(USAGE);
  initializeApp({ projectId: values.project });
  console.log((await runCommand(...commandArguments)) ?? 'Done.');
}

runCommandLine().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
