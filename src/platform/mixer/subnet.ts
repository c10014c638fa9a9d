const MAX_BLOCK_SIZE = 256;

/** Lists the other hosts of the subnet. A wider or unknown subnet is limited to the /24. */
export function listSubnetHosts(ipAddress: string, subnetMask: string | null): string[] {
  const octets = ipAddress.split('.');
  const ownOctet = Number(octets.pop());
  const blockSize = MAX_BLOCK_SIZE - Number(subnetMask?.split('.')[3] ?? 0);
  const networkOctet = ownOctet - (ownOctet % blockSize);
  const blockOctets = Array.from({ length: blockSize }, (_, index) => networkOctet + index);

  // The first address names the network and the last is its broadcast address.
  return blockOctets
    .slice(1, -1)
    .filter(octet => octet !== ownOctet)
    .map(octet => [...octets, octet].join('.'));
}
