export type MascotName = "mango" | "lichi";
export type MascotPose = "greeting" | "listening" | "celebrating" | "encouraging";
