import { MutationObserver, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { AppError } from '../../domain/AppError';
import { verifyLicenseToken } from '../../domain/license/verifyLicenseToken';
import { createFunctionClient } from '../http/createFunctionClient';

const HTTP_UNAUTHORIZED = 401;
const HTTP_FORBIDDEN = 403;

// The license service schedules retries itself, from NetInfo and the injected clock.
const REQUEST_DEFAULTS = { retry: false, networkMode: 'always', gcTime: Infinity };

const refusalSchema = z.object({
  error: z.literal('licenseRefused'),
  status: z.enum(['expired', 'missing']),
  expiresAt: z.iso.datetime().nullable(),
});

/**
 * Calls the license functions. Each call resolves to the server's result, `{status, expiresAt,
 * signedToken, claims}`, and rejects with an AppError when the response holds no result.
 */
export function createLicenseApi({ auth, clock, config, fetch }) {
  const callFunction = createFunctionClient({ auth, clock, config, fetch });
  const queryClient = new QueryClient({
    defaultOptions: { queries: REQUEST_DEFAULTS, mutations: REQUEST_DEFAULTS },
  });

  function readGrant(body, gatewaySerial) {
    const claims = verifyLicenseToken(body?.signedToken, config.licensePublicKey);
    const userId = auth.store.getState().user?.id;
    if (claims?.gatewaySerial !== gatewaySerial || claims.userId !== userId) return null;
    const expiresAt = new Date(claims.expiresAtMs).toISOString();
    return { status: 'active', expiresAt, signedToken: body.signedToken, claims };
  }

  function readRefusal(body) {
    const { data } = refusalSchema.safeParse(body);
    if (!data) return null;
    return { status: data.status, expiresAt: data.expiresAt, signedToken: null, claims: null };
  }

  async function requestLicenseResult(functionName, gatewaySerial) {
    const { status, body } = await callFunction(functionName, { gatewaySerial }).catch((error) => {
      throw new AppError('license.serverUnreachable', `${functionName} failed: ${error.message}`);
    });
    const licenseResult =
      status === HTTP_FORBIDDEN ? readRefusal(body) : readGrant(body, gatewaySerial);
    if (licenseResult) return licenseResult;
    const code = status === HTTP_UNAUTHORIZED ? 'license.sessionExpired' : 'license.serverFailed';
    throw new AppError(code, `${functionName} returned no license result, HTTP status=${status}`);
  }

  return {
    activateLicense: (gatewaySerial) =>
      new MutationObserver(queryClient, {
        mutationFn: () => requestLicenseResult('activateLicense', gatewaySerial),
      }).mutate(),

    /** Concurrent checks of one serial share a request. */
    checkLicense: (gatewaySerial) =>
      queryClient.fetchQuery({
        queryKey: ['license', auth.store.getState().user?.id, gatewaySerial],
        queryFn: () => requestLicenseResult('checkLicense', gatewaySerial),
      }),
  };
}
