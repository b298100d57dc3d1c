import { createContext } from "react";
import type { Billing } from "./Billing";

/** An entry point provides its store. Without one, purchases are unavailable. */
export const BillingContext = createContext<Billing | null>(null);
