import type { ReactNode } from "react";
import { readLocalScript } from "./localScript";

export interface AdProvider {
	/** The banner, for the app to place. Null leaves the placeholder. */
	showBanner: () => ReactNode;
	showRewarded: () => Promise<"completed" | "dismissed" | "failed">;
}

const PLACEHOLDER_LENGTH = 1500;

/** The local version: a placeholder that calls no ad network. */
export const ads: AdProvider = {
	showBanner: () => null,
	async showRewarded() {
		const { rewarded = "completed" } = await readLocalScript();
		if (rewarded !== "failed") await new Promise((resolve) => setTimeout(resolve, PLACEHOLDER_LENGTH));
		return rewarded;
	},
};
