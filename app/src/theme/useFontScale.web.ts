import { useState } from "react";

const USUAL_FONT_SIZE = 16;

/** A browser's text size setting shows only in the root's font size. */
export const useFontScale = (): number =>
	useState(() => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE)[0];
