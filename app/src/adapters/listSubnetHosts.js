const OCTET_RANGE = 256;

/**
 * Lists the other hosts of the phone's IPv4 subnet, lowest first, because an access point usually
 * has the first address. A subnet larger than /24 is limited to the phone's own /24.
 */
export function listSubnetHosts({ ipAddress, subnet }) {
  if (!ipAddress || !subnet) return [];
  const octets = ipAddress.split('.').map(Number);
  const mask = Number(subnet.split('.')[3]);
  const networkOctet = octets[3] & mask;
  const hostCount = Math.max(0, OCTET_RANGE - mask - 2);
  return Array.from({ length: hostCount }, (_, index) => networkOctet + 1 + index)
    .filter((octet) => octet !== octets[3])
    .map((octet) => [...octets.slice(0, 3), octet].join('.'));
}
