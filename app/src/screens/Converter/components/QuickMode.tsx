import { UNITS } from "@lira/core";
import { type ReactElement, useRef, useState } from "react";
import type { ScrollView, View } from "react-native";
import { StorageNotices } from "@/components/notices/StorageNotices";
import { PickerSheet } from "@/components/pickers/PickerSheet";
import { useI18n } from "@/modules/i18n/useI18n";
import { type End, unitChosen } from "@/store/converter/converterSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { scrollIntoView } from "@/ui/layout/scrollIntoView";
import { Disclaimer } from "@/ui/text/Disclaimer";
import { selectFocus, selectSide } from "../modules/selectors";
import { ConverterCard } from "./ConverterCard";
import { IgnoredNotice } from "./IgnoredNotice";
import { Keypad } from "./Keypad";
import { OfferSheet } from "./OfferSheet";
import { OptionsSheet } from "./OptionsSheet";
import { PairStrip } from "./PairStrip";
import { PresetStrip } from "./PresetStrip";

/** The keypad stays put. On a small screen, the rest scrolls above it. */
export const QuickMode = (): ReactElement => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const pair = useAppSelector(({ converter }) => converter.pair);
	const side = useAppSelector(selectSide);
	const [sheet, setSheet] = useState<End | "offer" | "options" | null>(null);
	const focus = useAppSelector(selectFocus);
	const scroller = useRef<ScrollView>(null);
	const amounts = useRef<View>(null);
	const hasTyped = useRef(false);

	// Where both amounts don't fit, the result wins.
	const reveal = (): void => {
		hasTyped.current = true;
		scrollIntoView(scroller.current, amounts.current, { prefer: focus === "from" ? "end" : "start" });
	};

	const close = (): void => setSheet(null);

	return (
		<>
			<ScrollArea ref={scroller} contentContainerStyle={undefined} testID="converter-page">
				<StorageNotices />
				<IgnoredNotice />
				<ConverterCard
					onOpen={setSheet}
					amountsRef={amounts}
					// A key can make the amounts taller after it has been handled.
					onAmountsLayout={() => hasTyped.current && reveal()}
				/>
				<PairStrip onChosen={reveal} />
				<PresetStrip onChosen={reveal} />
				<Disclaimer />
			</ScrollArea>
			<Keypad afterKey={reveal} />
			{sheet === "options" && <OptionsSheet onClose={close} />}
			{sheet === "offer" && <OfferSheet onClose={close} />}
			{(sheet === "from" || sheet === "to") && (
				<PickerSheet
					title={t(sheet === "from" ? "converter.pickFrom" : "converter.pickTo")}
					among={UNITS}
					chosen={pair[sheet]}
					side={side}
					onPick={(unit) => dispatch(unitChosen({ end: sheet, unit }))}
					onClose={close}
				/>
			)}
		</>
	);
};
