import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_LENGTH = 64;

/**
 * Returns the key under which limits count `ipAddress`: an IPv4 address, or the /64 of an IPv6
 * address, because one subscriber controls a whole /64. Any other forwarded value is its own key.
 */
export function getNetworkKey(ipAddress) {
  if (!ipaddr.isValid(ipAddress)) return String(ipAddress);
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString();
}
