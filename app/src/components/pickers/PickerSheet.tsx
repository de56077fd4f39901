import { codesIn, GROUPS, type Instrument, searchInstruments, type Side } from "@lira/core";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import { useI18n } from "@/modules/i18n/useI18n";
import { selectFavorites } from "@/store/favorites/favoritesSlice";
import { useAppSelector } from "@/store/hooks";
import { selectUnlisted } from "@/store/prices/listed";
import { selectIsSample } from "@/store/prices/selectors";
import { GUTTER } from "@/theme/metrics";
import { SearchField } from "@/ui/forms/SearchField";
import { EmptyState } from "@/ui/layout/EmptyState";
import { ListCell } from "@/ui/layout/ListCell";
import { Sheet } from "@/ui/sheets/Sheet";
import { Caption } from "@/ui/text/Caption";
import { Note } from "@/ui/text/Note";
import { PickerRow } from "./PickerRow";

interface Props {
	title: string;
	among: readonly Instrument[];
	chosen?: string;
	/** Those that the caller has already. */
	listed?: readonly string[];
	/** Which price each row shows. */
	side?: Side;
	onPick: (code: string) => void;
	onClose: () => void;
}

type Item = { key: string; heading: string } | { key: string; code: string };

/** Search, then favorites and recent units, then each category. */
export const PickerSheet = ({
	title,
	among: all,
	chosen,
	listed,
	side = "sell",
	onPick,
	onClose,
}: Props): ReactElement => {
	const { t } = useI18n();
	const [query, setQuery] = useState("");
	const favorites = useAppSelector(selectFavorites);
	const sample = useAppSelector(selectIsSample);
	const recent = useAppSelector(({ converter }) => converter.recent);

	const unlisted = useAppSelector(selectUnlisted, shallowEqual);
	const among = all.filter(({ code }) => !unlisted.includes(code));

	const section = (heading: string, codes: string[]): Item[] => {
		const offered = codes.filter((code) => among.some((instrument) => instrument.code === code));
		return offered.length === 0
			? []
			: [{ key: heading, heading }, ...offered.map((code) => ({ key: heading + code, code }))];
	};
	const matches = query.trim() === "" ? null : searchInstruments(query, among);
	const items = matches?.map((code): Item => ({ key: code, code })) ?? [
		...section(t("groups.favorites"), favorites),
		...section(
			t("picker.recent"),
			recent.filter((code) => !favorites.includes(code)),
		),
		...GROUPS.flatMap((group) => section(t(`groups.${group}`), codesIn(group, among))),
	];

	const pick = (code: string): void => {
		onPick(code);
		onClose();
	};

	return (
		<Sheet title={title} onClose={onClose}>
			<SearchField
				query={query}
				onChange={setQuery}
				onSubmit={() => matches?.[0] && pick(matches[0])}
				testID="picker-search"
				style={styles.search}
			/>
			{sample && (
				<Note warning bold align="center">
					{t("status.sampleBadge")}
				</Note>
			)}
			<FlashList
				CellRendererComponent={ListCell}
				// A new search starts at the top.
				key={query}
				data={items}
				keyExtractor={({ key }) => key}
				getItemType={(item) => ("code" in item ? "row" : "heading")}
				keyboardShouldPersistTaps="handled"
				renderItem={({ item }) =>
					"code" in item ? (
						<PickerRow
							code={item.code}
							side={side}
							chosen={item.code === chosen}
							listed={listed?.includes(item.code) ?? false}
							onPick={pick}
						/>
					) : (
						<Caption role="heading" style={styles.heading}>
							{item.heading}
						</Caption>
					)
				}
				ListEmptyComponent={<EmptyState icon="search" title={t("search.none")} hint={t("search.noneHint")} />}
			/>
		</Sheet>
	);
};

const styles = StyleSheet.create({
	search: { marginHorizontal: GUTTER, marginBottom: 4 },
	heading: { paddingHorizontal: 20, paddingTop: 14, paddingBottom: 4 },
});
