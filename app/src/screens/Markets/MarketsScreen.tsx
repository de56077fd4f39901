import { INSTRUMENTS, searchInstruments, searchPair } from "@lira/core";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import { StorageNotices } from "@/components/notices/StorageNotices";
import { ScreenFrame } from "@/components/page/ScreenFrame";
import { NoPrices } from "@/components/prices/NoPrices";
import { StatusLine } from "@/components/prices/StatusLine";
import { useI18n } from "@/modules/i18n/useI18n";
import { selectFavorites } from "@/store/favorites/favoritesSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectUnlisted } from "@/store/prices/listed";
import { refreshPrices } from "@/store/prices/refresh";
import { selectHasPrices } from "@/store/prices/selectors";
import { MARKET_CHIPS, type MarketChip, settingsChanged } from "@/store/settings/settingsSlice";
import { useTheme } from "@/theme/theme";
import { Chip } from "@/ui/buttons/Chip";
import { IconButton } from "@/ui/buttons/IconButton";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { SearchField } from "@/ui/forms/SearchField";
import { EmptyState } from "@/ui/layout/EmptyState";
import { Strip } from "@/ui/layout/Strip";
import { FavoritesList } from "./components/FavoritesList";
import { PairRow } from "./components/PairRow";
import { PriceList } from "./components/PriceList";
import { SummaryCards } from "./components/SummaryCards";
import { TickerBand } from "./components/TickerBand";
import { codesOnChip, selectOpeningChip } from "./modules/chips";

export const MarketsScreen = (): ReactElement => {
	const { t } = useI18n();
	const { cramped } = useTheme();
	const dispatch = useAppDispatch();
	const navigation = useNavigation();
	const hasPrices = useAppSelector(selectHasPrices);
	const favorites = useAppSelector(selectFavorites);
	const [chip, setChip] = useState(useAppSelector(selectOpeningChip));
	const [query, setQuery] = useState("");

	const choose = (marketChip: MarketChip): void => {
		setChip(marketChip);
		setQuery("");
		dispatch(settingsChanged({ marketChip }));
	};
	const open = (code: string): void => navigation.navigate("Detail", { code });

	const searching = query.trim() !== "";
	const pair = searching ? searchPair(query) : null;
	const showsFavorites = chip === "favorites" && !searching;
	const listed = searching ? searchInstruments(query, INSTRUMENTS) : codesOnChip(chip, favorites);
	const unlisted = useAppSelector(selectUnlisted, shallowEqual);
	const codes = hasPrices ? listed.filter((code) => showsFavorites || !unlisted.includes(code)) : [];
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

	const actions = (
		<>
			<SearchField query={query} onChange={setQuery} testID="market-search" style={styles.search} />
			<IconButton
				icon="bar-chart-outline"
				tone="text"
				label={t("statistics.title")}
				testID="open-statistics"
				onPress={() => navigation.navigate("Statistics")}
			/>
			<IconButton
				icon="speedometer-outline"
				tone="text"
				label={t("indicators.title")}
				testID="open-indicators"
				onPress={() => navigation.navigate("Indicators")}
			/>
		</>
	);

	return (
		<ScreenFrame ad actions={actions}>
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
						<StorageNotices />
						{hasPrices && cramped && <TickerBand />}
						{hasPrices && !searching && <SummaryCards onOpen={open} />}
						{chip === "gold" && !searching && (
							<LinkButton
								icon="calculator-outline"
								tone="gold"
								title={t("gold.title")}
								testID="open-gold"
								onPress={() => navigation.navigate("Gold")}
								style={styles.link}
							/>
						)}
						{pair && pair.to !== "TRY" && <PairRow pair={pair} />}
					</>
				}
			/>
		</ScreenFrame>
	);
};

const styles = StyleSheet.create({ search: { flex: 1 }, link: { paddingHorizontal: 20 } });
