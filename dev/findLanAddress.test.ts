import { expect, it } from "vitest";
import { findLanAddress } from "./findLanAddress";

function buildInterface(address: string) {
  return [{ address, family: "IPv4" as const, internal: address === "127.0.0.1" }];
}

it("skips loopback, container and link-local addresses", () => {
  const interfaces = {
    lo: buildInterface("127.0.0.1"),
    docker0: buildInterface("172.17.0.1"),
    eth0: buildInterface("169.254.3.4"),
    wlan0: buildInterface("192.168.1.20"),
  };
  expect(findLanAddress(interfaces)).toBe("192.168.1.20");
});

it("returns the loopback address without a network", () => {
  expect(findLanAddress({ lo: buildInterface("127.0.0.1") })).toBe("127.0.0.1");
});
