import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

const routes = require.context("../app");

export function DevApp(): ReactNode {
  return <ExpoRoot context={routes} />;
}
