/** From the most help to none: the whole model, the start of each stroke, an empty grid. */
export const NEXT_STAGES = { trace: "hints", hints: "memory", memory: null } as const;
export type WritingStage = keyof typeof NEXT_STAGES;
