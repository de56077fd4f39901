import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { selectFavorites, starred } from "@/store/favorites/favoritesSlice";
import { unstar } from "@/store/favorites/unstar";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { IconButton } from "@/ui/buttons/IconButton";

interface Props {
	code: string;
	testID: string;
}

export const StarButton = ({ code, testID }: Props): ReactElement => {
	const { t, name } = useI18n();
	const dispatch = useAppDispatch();
	const isFavorite = useAppSelector((state) => selectFavorites(state).includes(code));
	return (
		<IconButton
			icon={isFavorite ? "star" : "star-outline"}
			tone={isFavorite ? "accentIcon" : "inactive"}
			label={t(isFavorite ? "markets.unstar" : "markets.star", { name: name(code) })}
			testID={testID}
			onPress={() =>
				isFavorite ? dispatch(unstar(code, t("action.removed", { name: name(code) }))) : dispatch(starred(code))
			}
		/>
	);
};
