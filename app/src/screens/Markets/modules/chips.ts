import { codesIn } from "@lira/core";
import type { AppState } from "@/store/rootReducer";
import type { MarketChip } from "@/store/settings/settingsSlice";

/** Markets opens on Currency until there is a favorite, and then on the chip last used. */
export const selectOpeningChip = ({ favorites, settings }: AppState): MarketChip =>
	favorites.items.length > 0 ? settings.marketChip : "currency";

export const codesOnChip = (chip: MarketChip, favorites: string[]): string[] =>
	chip === "favorites" ? favorites : codesIn(chip);
