/** A phone doesn't draw text again when its font arrives, so the opening view waits for the fonts. */
export { loadFonts as loadOpeningFonts } from "./fonts";
