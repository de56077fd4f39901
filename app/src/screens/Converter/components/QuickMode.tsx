import { UNITS } from "@lira/core";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Disclaimer } from "../../../components/Disclaimer";
import { Notices } from "../../../components/Notices";
import { PickerSheet } from "../../../components/PickerSheet";
import { Scroller } from "../../../components/Scroller";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { type End, unitChosen } from "../modules/converterSlice";
import { selectFocus, selectSide } from "../modules/selectors";
import { useKeepInSight } from "../modules/useKeepInSight";
import { ConverterCard } from "./ConverterCard";
import { IgnoredNotice } from "./IgnoredNotice";
import { Keypad } from "./Keypad";
import { OfferSheet } from "./OfferSheet";
import { PairStrip } from "./PairStrip";
import { PresetStrip } from "./PresetStrip";

/** The keypad stays put. On a small screen, the rest scrolls above it. */
export const QuickMode = (): ReactElement => {
	const { t } = useWords();
	const dispatch = useAppDispatch();
	const pair = useAppSelector(({ converter }) => converter.pair);
	const side = useAppSelector(selectSide);
	const [sheet, setSheet] = useState<End | "offer" | null>(null);
	const { attach, measure, onScroll, reveal } = useKeepInSight(useAppSelector(selectFocus));

	const close = (): void => setSheet(null);

	return (
		<>
			<Scroller
				ref={attach}
				onLayout={(event) => measure("window", event)}
				onScroll={onScroll}
				scrollEventThrottle={32}
				contentContainerStyle={undefined}
				testID="converter-page"
			>
				<View onLayout={(event) => measure("above", event)}>
					<Notices priced />
					<IgnoredNotice />
				</View>
				<ConverterCard
					onPickUnit={setSheet}
					onCompare={() => setSheet("offer")}
					onAmountsLayout={(event) => measure("amounts", event)}
				/>
				<PairStrip onChosen={reveal} />
				<PresetStrip onChosen={reveal} />
				<Disclaimer />
			</Scroller>
			<Keypad afterKey={reveal} />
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
