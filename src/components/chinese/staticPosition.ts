/**
 * For every part of a word. A browser gives each positioned element a paint layer, and a text has
 * hundreds. Siblings must all have it, because a phone mounts static views before the others.
 */
export const STATIC_POSITION = { position: "static" } as const;
