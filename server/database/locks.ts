/** Keys of PostgreSQL advisory locks, which serialize work across server processes. */
export const ADVISORY_LOCK_KEYS = { migration: 1, course: 2, studioSubject: 3 } as const;
