import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/AppError';
import { computeAccess, findUsableLicense, NO_ACCESS } from '../../domain/license/computeAccess';
import { findUpcomingExpiry } from '../../domain/license/describeLicense';
import { normalizeSerial } from '../../domain/license/gatewaySerial';
import { reuseIfEqual } from '../reuseIfEqual';
import { createGatewayRejoin } from './createGatewayRejoin';
import { createLicenseApi } from './createLicenseApi';
import { createLicenseRegistry } from './createLicenseRegistry';
import { createRefreshSchedule } from './createRefreshSchedule';

const EVALUATION_INTERVAL_MS = millisecondsInMinute;

/**
 * Decides what the operator may use, from signed tokens that it verifies offline and refreshes
 * online. It also admits gateways: one whose serial has no usable license is disconnected.
 */
export function createLicenseService(dependencies) {
  const { appState, auth, clock, control, gateway, notices, tasks } = dependencies;
  const store = createStore(() => ({
    licenses: [],
    access: NO_ACCESS,
    /** `{reason: 'expiry' | 'offline', dayCount}`, `{reason: 'lapsed'}` or null. */
    warning: null,
    dismissedWarning: null,
    isRejoining: false,
  }));
  const api = createLicenseApi(dependencies);
  const registry = createLicenseRegistry({ ...dependencies, onChange: evaluateLicenses });
  const refreshSchedule = createRefreshSchedule({ ...dependencies, refreshLicenses });
  const rejoin = createGatewayRejoin({
    clock,
    gateway,
    isSerialLicensed,
    onChange: (isRejoining) => store.setState({ isRejoining }),
  });
  let session = null;
  let cleanups = [];

  function isSerialLicensed(serial) {
    return findUsableLicense(store.getState().licenses, serial) !== null;
  }

  function isWorking() {
    const hasRunningTask = tasks.store.getState().tasks.some((task) => task.status === 'running');
    return hasRunningTask || control.store.getState().isMasterOn;
  }

  function findWarning(licenses, access) {
    const license = findUsableLicense(licenses, session?.serial);
    if (license) return findUpcomingExpiry(license);
    return access.canUseVirtualTerminal ? { reason: 'lapsed' } : null;
  }

  function updateAccess() {
    const { licenses, access: previousAccess, warning } = store.getState();
    const access = computeAccess({ licenses, session, isWorking: isWorking(), previousAccess });
    store.setState({
      access: reuseIfEqual(previousAccess, access),
      warning: reuseIfEqual(warning, findWarning(licenses, access)),
    });
    // The VT screen, which outlasts a lapse, has a master switch too.
    if (!access.canUseRun && control.store.getState().isMasterOn) control.setMasterOn(false);
  }

  function evaluateLicenses() {
    store.setState({ licenses: registry.listLicenses() });
    updateAccess();
    rejoin.startIfIdle();
  }

  /** Returns the connected gateway if it is neither licensed nor the current session's. */
  function findRefusedGateway() {
    const { status, gateway: joinedGateway } = gateway.store.getState();
    if (status !== 'connected') return null;
    const isAdmitted =
      session?.serial === joinedGateway.serial || isSerialLicensed(joinedGateway.serial);
    return isAdmitted ? null : joinedGateway;
  }

  /** Disconnects a refused gateway and returns the reason as an AppError; otherwise null. */
  function disconnectRefusedGateway() {
    const refusedGateway = findRefusedGateway();
    if (!refusedGateway) return null;
    gateway.disconnect();
    const serial = refusedGateway.serial ?? refusedGateway.host;
    return new AppError('connect.notLicensed', `No usable license for serial=${serial}`, {
      serial,
    });
  }

  // A rejoin can reach another machine's gateway at the same address, on any screen.
  function reportRefusedGateway() {
    const refusal = disconnectRefusedGateway();
    if (refusal) notices.showError(refusal);
  }

  function handleGatewayChange({ status, gateway: joinedGateway }) {
    if (status === 'disconnected') session = null;
    if (status === 'connected') {
      rejoin.stop();
      // Deferred, so that the gateway service first finishes announcing the connection.
      if (findRefusedGateway()) clock.setTimeout(reportRefusedGateway, 0);
      else session = { serial: joinedGateway.serial };
    }
    updateAccess();
  }

  async function handleAuthChange({ user }) {
    // A session that Firebase has ended leaves the tokens: only `signOut` discards them.
    if (!user) return;
    await registry.retainTokensOf(user.id);
    await refreshSchedule.refreshNow();
  }

  function handleTimePassed() {
    evaluateLicenses();
    if (store.getState().licenses.length > 0) registry.saveTime();
  }

  async function refreshLicenses() {
    const checks = store.getState().licenses.map(async ({ gatewaySerial }) => {
      const { user } = auth.store.getState();
      const licenseResult = await api.checkLicense(gatewaySerial);
      const isCurrent = auth.store.getState().user === user && registry.hasSerial(gatewaySerial);
      if (isCurrent) await registry.applyLicenseResult(gatewaySerial, licenseResult);
    });
    await Promise.all(checks);
  }

  return {
    store,
    refreshLicenses,
    removeLicense: registry.removeLicense,
    dismissWarning: () => store.setState(({ warning }) => ({ dismissedWarning: warning })),

    /** Rejects with `license.missing` or `license.expired` when the server refuses. */
    async activateLicense(serial) {
      const gatewaySerial = normalizeSerial(serial);
      const licenseResult = await api.activateLicense(gatewaySerial);
      // A mistyped serial must not leave a record behind.
      if (licenseResult.status !== 'missing' || registry.hasSerial(gatewaySerial)) {
        await registry.applyLicenseResult(gatewaySerial, licenseResult);
      }
      if (licenseResult.status === 'active') return;
      const message = `License for gatewaySerial=${gatewaySerial} is ${licenseResult.status}`;
      throw new AppError(`license.${licenseResult.status}`, message, { serial: gatewaySerial });
    },

    /** Connects as `gateway.connect` does, and also rejects with `connect.notLicensed`. */
    async connectGateway({ host, port }) {
      rejoin.stop();
      await gateway.connect({ host, port });
      const refusal = disconnectRefusedGateway();
      if (refusal) throw refusal;
    },

    async signOut() {
      await auth.signOut();
      await registry.retainTokensOf(null);
    },

    async load() {
      await registry.load();
      const timer = clock.setInterval(handleTimePassed, EVALUATION_INTERVAL_MS);
      cleanups = [
        () => clock.clearInterval(timer),
        rejoin.stop,
        refreshSchedule.stop,
        appState.subscribe(handleTimePassed),
        auth.store.subscribe(handleAuthChange),
        gateway.store.subscribe(handleGatewayChange),
        tasks.store.subscribe(updateAccess),
        control.store.subscribe((state, previousState) => {
          if (state.isMasterOn !== previousState.isMasterOn) updateAccess();
        }),
      ];
      evaluateLicenses();
      refreshSchedule.start();
      handleAuthChange(auth.store.getState());
    },

    dispose: () => cleanups.forEach((cleanUp) => cleanUp()),
  };
}
