import type { Entitlement, Plan } from "../contract/user";

/** Premium from `startsAt` up to, and not including, `endsAt`. */
export interface EntitlementPeriod {
  status: "trial" | "active" | "grace";
  /** Null for a staff grant. */
  plan: Plan | null;
  startsAt: Date;
  endsAt: Date;
}

/** When periods overlap, the first status of this list is the one reported. */
const STATUS_PRECEDENCE = ["active", "trial", "grace"] as const;

function containsInstant({ startsAt, endsAt }: EntitlementPeriod, instant: Date): boolean {
  return startsAt <= instant && instant < endsAt;
}

export function hadPremiumAt(periods: readonly EntitlementPeriod[], instant: Date): boolean {
  return periods.some((period) => containsInstant(period, instant));
}

/** The first instant from `instant` on that no period contains. */
function findExpiry(periods: readonly EntitlementPeriod[], instant: Date): Date {
  const period = periods.find((candidate) => containsInstant(candidate, instant));
  return period ? findExpiry(periods, period.endsAt) : instant;
}

export function deriveEntitlement(
  userId: string,
  periods: readonly EntitlementPeriod[],
  now: Date,
): Entitlement {
  const [current] = STATUS_PRECEDENCE.flatMap((status) =>
    periods.filter((period) => period.status === status && containsInstant(period, now)),
  );
  if (current) {
    const expiresAt = findExpiry(periods, now).toISOString();
    return { userId, premium: true, plan: current.plan, status: current.status, expiresAt };
  }
  const [latest] = periods
    .filter(({ endsAt }) => endsAt <= now)
    .sort((first, second) => second.endsAt.getTime() - first.endsAt.getTime());
  if (!latest) return { userId, premium: false, plan: null, status: "none", expiresAt: null };
  const expiresAt = latest.endsAt.toISOString();
  return { userId, premium: false, plan: latest.plan, status: "expired", expiresAt };
}
