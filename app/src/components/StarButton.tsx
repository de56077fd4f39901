import type { ReactElement } from "react";
import { useWords } from "../modules/words";
import { selectFavorites } from "../screens/Markets/modules/favorites";
import { starred, unstarred } from "../screens/Markets/modules/favoritesSlice";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { IconButton } from "./IconButton";

interface Props {
	code: string;
	testID: string;
}

export const StarButton = ({ code, testID }: Props): ReactElement => {
	const { t, name } = useWords();
	const dispatch = useAppDispatch();
	const isFavorite = useAppSelector((state) => selectFavorites(state).includes(code));
	return (
		<IconButton
			icon={isFavorite ? "star" : "star-outline"}
			tone={isFavorite ? "accentIcon" : "inactive"}
			label={t(isFavorite ? "markets.unstar" : "markets.star", { name: name(code) })}
			testID={testID}
			onPress={() => dispatch(isFavorite ? unstarred(code) : starred(code))}
		/>
	);
};
