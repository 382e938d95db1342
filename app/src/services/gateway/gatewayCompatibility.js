import { PROTOCOL_VERSION } from './frameCodec';

const parseVersion = (version) => version.split('.').map((part) => parseInt(part, 10) || 0);

function isVersionAtLeast(version, minimumVersion) {
  const parts = parseVersion(version);
  const differences = parseVersion(minimumVersion).map((part, index) => (parts[index] ?? 0) - part);
  return (differences.find((difference) => difference !== 0) ?? 0) >= 0;
}

/** Returns whether this app version can work with the gateway that sent `hello`. */
export function isGatewayCompatible({ protocolVersion, minAppVersion }, appVersion) {
  if (protocolVersion !== PROTOCOL_VERSION) return false;
  return minAppVersion === null || isVersionAtLeast(appVersion, minAppVersion);
}
