import { networkInterfaces } from 'node:os';

/** Interfaces of containers, virtual machines and VPNs, which a phone cannot reach. */
const VIRTUAL_INTERFACE =
  /^(br-|bridge|docker|tailscale|tun|utun|vbox|veth|vEthernet|virbr|vmnet|wg)/;

/** Returns this computer's IPv4 address on the local network, or `localhost` if it has none. */
export function getNetworkAddress(): string {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, interfaceAddresses]) => interfaceAddresses ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}
