import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { Disclaimer } from "@/ui/text/Disclaimer";
import { PriceRow } from "./PriceRow";
import { usePull } from "./usePull";

export interface PriceListProps {
	codes: readonly string[];
	onOpen: (code: string) => void;
	header: ReactElement;
	empty?: ReactElement;
}

export const PriceList = ({ codes, onOpen, header, empty }: PriceListProps): ReactElement => (
	<FlashList
		testID="price-list"
		data={codes}
		keyExtractor={(code) => code}
		renderItem={({ item }) => <PriceRow code={item} onOpen={onOpen} />}
		refreshControl={usePull()}
		keyboardShouldPersistTaps="handled"
		// It would hold the first row in place, and so push a new banner out of sight.
		maintainVisibleContentPosition={{ disabled: true }}
		ListHeaderComponent={header}
		ListEmptyComponent={empty}
		ListFooterComponent={Disclaimer}
	/>
);
