import axios from "axios";
import { act, renderRouter, screen } from "expo-router/testing-library";
import { clearTokens, saveTokens, useTokenState } from "@/src/api/tokens";
import { BillingContext } from "@/src/subscription/BillingContext";
import { LocalBilling } from "../../dev/billing/LocalBilling";
import { createStubAdapter } from "./stubApi";

// expo-router's testing library installs Reanimated's mock, which lacks `useReducedMotion`.
jest.dontMock("react-native-reanimated");

const SETTLE_STEP_COUNT = 10;
const SETTLE_STEP_MS = 50;

/** A phone cannot draw a string outside `Text`, though a browser can. */
function listBareStrings(node) {
  if (typeof node === "string") return [node];
  if (Array.isArray(node)) return node.flatMap(listBareStrings);
  return node && node.type !== "Text" ? listBareStrings(node.children) : [];
}

/** Effects run only between `act` calls, and a request may depend on an earlier reply. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  }
  expect(listBareStrings(screen.toJSON())).toEqual([]);
}

/** Starts the real routes at `initialUrl`. The test file mocks axios's adapter and the secret store. */
export async function renderApp(initialUrl, { isSignedIn = true, userFields = {} } = {}) {
  axios.defaults.adapter.mockImplementation(createStubAdapter(userFields));
  await (isSignedIn
    ? saveTokens({ accessToken: "access", refreshToken: "refresh" })
    : clearTokens());
  useTokenState.setState(useTokenState.getInitialState());

  const billing = new LocalBilling("succeed");
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <BillingContext value={billing}>{children}</BillingContext>,
  });
  await settleApp();
}
