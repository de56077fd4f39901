import { codesIn, INSTRUMENTS, searchInstruments } from "@lira/core";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "../../components/Chip";
import { EmptyState } from "../../components/EmptyState";
import { Frame } from "../../components/Frame";
import { IconButton } from "../../components/IconButton";
import { NoPrices } from "../../components/NoPrices";
import { Notices } from "../../components/Notices";
import { SearchField } from "../../components/SearchField";
import { StatusLine } from "../../components/StatusLine";
import { Strip } from "../../components/Strip";
import { later } from "../../modules/later";
import { useWords } from "../../modules/words";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { useLook } from "../../theme/theme";
import { MARKET_CHIPS, type MarketChip, settingsChanged } from "../Settings/modules/settingsSlice";
import { ColumnHeads } from "./components/ColumnHeads";
import { PriceList } from "./components/PriceList";
import { TickerBand } from "./components/TickerBand";
import { selectFavorites } from "./modules/favoritesSlice";
import { refreshPrices } from "./modules/refresh";

const FavoritesList = later("FavoritesList", PriceList);

export const MarketsScreen = (): ReactElement => {
	const { t } = useWords();
	const { cramped } = useLook();
	const dispatch = useAppDispatch();
	const navigation = useNavigation();
	const hasPrices = useAppSelector(({ snapshot }) => snapshot.saved !== null);
	const favorites = useAppSelector(selectFavorites);
	const lastUsed = useAppSelector(({ settings }) => settings.marketChip);
	// It opens on Currency until there is a favorite, and then on the chip last used.
	const [chip, setChip] = useState<MarketChip>(favorites.length > 0 ? lastUsed : "currency");
	const [query, setQuery] = useState("");

	const choose = (marketChip: MarketChip): void => {
		setChip(marketChip);
		setQuery("");
		dispatch(settingsChanged({ marketChip }));
	};
	const open = (code: string): void =>
		navigation.navigate("converter", { screen: "Converter", params: { from: code, to: "TRY" } });

	const searching = query.trim() !== "";
	const showsFavorites = chip === "favorites" && !searching;
	const listed = searching ? searchInstruments(query, INSTRUMENTS) : chip === "favorites" ? favorites : codesIn(chip);
	const codes = hasPrices ? listed : [];
	const List = showsFavorites && codes.length > 0 ? FavoritesList : PriceList;

	const empty =
		showsFavorites && listed.length === 0 ? (
			<EmptyState
				icon="star-outline"
				title={t("markets.noFavorites")}
				hint={t("markets.noFavoritesHint")}
				action={{ title: t("markets.browse"), onPress: () => choose("currency") }}
			/>
		) : hasPrices ? (
			<EmptyState icon="search" title={t("search.none")} hint={t("search.noneHint")} />
		) : (
			<NoPrices />
		);

	return (
		<Frame actions={<SearchField query={query} onChange={setQuery} testID="market-search" style={styles.search} />}>
			{hasPrices && !cramped && <TickerBand />}
			<StatusLine>
				<IconButton
					icon="refresh"
					tone="accentIcon"
					label={t("status.refresh")}
					testID="refresh"
					onPress={() => dispatch(refreshPrices())}
				/>
			</StatusLine>
			<Strip role="tablist" label={t("tabs.markets")}>
				{MARKET_CHIPS.map((each) => (
					<Chip
						key={each}
						role="tab"
						title={t(`groups.${each}`)}
						chosen={each === chip && !searching}
						testID={`chip-${each}`}
						onPress={() => choose(each)}
					/>
				))}
			</Strip>
			<List
				// Each chip and each search starts at the top.
				key={searching ? `search ${query}` : chip}
				codes={codes}
				onOpen={open}
				empty={empty}
				header={
					<>
						<Notices priced />
						{hasPrices && cramped && <TickerBand />}
						{codes.length > 0 && <ColumnHeads />}
					</>
				}
			/>
		</Frame>
	);
};

const styles = StyleSheet.create({ search: { flex: 1 } });
