import type { NetworkInterfaceInfo } from "node:os";

/** Container bridges, virtual machines and VPN tunnels, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|u?tun|tailscale|wg)/i;

type Address = Pick<NetworkInterfaceInfo, "address" | "family" | "internal">;

/** `interfaces` is the result of `os.networkInterfaces()`. Without a network, returns the loopback. */
export function findLanAddress(interfaces: NodeJS.Dict<Address[]>): string {
  const lanAddress = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(
      ({ family, internal, address }) =>
        family === "IPv4" && !internal && !address.startsWith("169.254."),
    );
  return lanAddress?.address ?? "127.0.0.1";
}
