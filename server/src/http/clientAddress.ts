import ipaddr from 'ipaddr.js';

/** A provider gives one subscriber up to a /56. */
const IPV6_PREFIX_LENGTH = 56;

/** Returns what the limits count as one address: an IPv4 address, or the network of an IPv6 one. */
export function toClientAddress(ip: string): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  const network = ipaddr.IPv6.networkAddressFromCIDR(`${ip}/${IPV6_PREFIX_LENGTH}`);
  return `${network.toString()}/${IPV6_PREFIX_LENGTH}`;
}
