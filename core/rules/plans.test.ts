import { expect, it } from "vitest";
import { getMonthlyPrice, getSavingPercent, type PlanPrice } from "./plans";

const YEARLY: PlanPrice = { plan: "yearly", price: 60 };
const MONTHLY: PlanPrice = { plan: "monthly", price: 9.99 };

it("divides a yearly price by 12", () => {
  expect(getMonthlyPrice(YEARLY)).toBe(5);
});

it("rounds a saving of 49.95% down", () => {
  expect(getSavingPercent(YEARLY, [YEARLY, MONTHLY])).toBe(49);
});
