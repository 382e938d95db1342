const { initializeApp } = require('firebase-admin/app');
const { defineSecret } = require('firebase-functions/params');
const { onRequest } = require('firebase-functions/v2/https');

const { crashReportSchema, recordCrashReport } = require('./src/crashReports');
const { createEndpoint } = require('./src/createEndpoint');
const { bindLicense, findBoundLicense, licenseRequestSchema } = require('./src/licenses');
const { signLicenseToken } = require('./src/licenseToken');

const MAX_LICENSE_REQUEST_BYTES = 1024;
const MAX_CRASH_REPORT_BYTES = 16 * 1024;
const MAX_INSTANCE_COUNT = 10;

initializeApp();

const signingKey = defineSecret('LICENSE_SIGNING_KEY');

function createLicenseFunction(resolveLicense) {
  return onRequest(
    { secrets: [signingKey], maxInstances: MAX_INSTANCE_COUNT },
    createEndpoint({
      schema: licenseRequestSchema,
      maxBodyBytes: MAX_LICENSE_REQUEST_BYTES,
      async handleRequest(userId, { gatewaySerial }) {
        const { expiresAt } = await resolveLicense(userId, gatewaySerial);
        const claims = { userId, gatewaySerial, expiresAt, issuedAt: new Date() };
        const signedToken = await signLicenseToken(claims, signingKey.value());
        return { status: 'active', expiresAt: expiresAt.toISOString(), signedToken };
      },
    }),
  );
}

exports.activateLicense = createLicenseFunction(bindLicense);

exports.checkLicense = createLicenseFunction(findBoundLicense);

exports.reportCrash = onRequest(
  { maxInstances: MAX_INSTANCE_COUNT },
  createEndpoint({
    schema: crashReportSchema,
    maxBodyBytes: MAX_CRASH_REPORT_BYTES,
    handleRequest: recordCrashReport,
  }),
);
