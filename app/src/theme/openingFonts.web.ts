/** A browser swaps the fonts in when they arrive, so the opening view doesn't wait for them. */
export const loadOpeningFonts = async (): Promise<void> => undefined;
