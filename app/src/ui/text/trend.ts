import type { Tone } from "@/theme/colors";

export const trendTone = (sign: number): Tone => (sign > 0 ? "rising" : sign < 0 ? "falling" : "secondary");

export const trendTint = (sign: number): Tone => (sign > 0 ? "risingTint" : sign < 0 ? "fallingTint" : "well");
