import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { ListCell } from "@/ui/layout/ListCell";
import { Disclaimer } from "@/ui/text/Disclaimer";
import { ColumnHeads } from "./ColumnHeads";
import { PriceRow } from "./PriceRow";
import { usePull } from "./usePull";

/** The first item, since only an item can stay at the top. */
const HEADS = "heads";
const STICKY = [0];

export interface PriceListProps {
	codes: readonly string[];
	onOpen: (code: string) => void;
	header: ReactElement;
	empty?: ReactElement;
}

export const PriceList = ({ codes, onOpen, header, empty }: PriceListProps): ReactElement => (
	<FlashList
		CellRendererComponent={ListCell}
		testID="price-list"
		data={codes.length > 0 ? [HEADS, ...codes] : codes}
		stickyHeaderIndices={codes.length > 0 ? STICKY : undefined}
		getItemType={(item) => (item === HEADS ? HEADS : "row")}
		keyExtractor={(code) => code}
		renderItem={({ item }) => (item === HEADS ? <ColumnHeads /> : <PriceRow code={item} onOpen={onOpen} />)}
		refreshControl={usePull()}
		keyboardShouldPersistTaps="handled"
		// It would hold the first row in place, and so push a new banner out of sight.
		maintainVisibleContentPosition={{ disabled: true }}
		ListHeaderComponent={header}
		ListEmptyComponent={empty}
		ListFooterComponent={Disclaimer}
	/>
);
