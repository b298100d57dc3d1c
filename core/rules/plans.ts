import type { Plan } from "../contract/user";

export const PLAN_MONTH_COUNTS: Record<Plan, number> = { monthly: 1, yearly: 12 };

export interface PlanPrice {
  plan: Plan;
  /** Per billing period, in the currency's major unit. */
  price: number;
}

export function getMonthlyPrice({ plan, price }: PlanPrice): number {
  return price / PLAN_MONTH_COUNTS[plan];
}

/** Against the highest monthly price of `offers`, and rounded down so that it never overstates. */
export function getSavingPercent(offer: PlanPrice, offers: readonly PlanPrice[]): number {
  const maxMonthlyPrice = Math.max(...offers.map(getMonthlyPrice));
  return Math.floor(100 * (1 - getMonthlyPrice(offer) / maxMonthlyPrice));
}
