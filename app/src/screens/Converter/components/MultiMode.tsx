import { UNITS } from "@lira/core";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ArrangeSheet } from "../../../components/ArrangeSheet";
import { Disclaimer } from "../../../components/Disclaimer";
import { LinkButton } from "../../../components/LinkButton";
import { Notices } from "../../../components/Notices";
import { PickerSheet } from "../../../components/PickerSheet";
import { QuoteAge } from "../../../components/QuoteAge";
import { Scroller } from "../../../components/Scroller";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { GUTTER } from "../../../theme/metrics";
import { MIN_UNITS, unitAdded, unitMoved, unitRemoved } from "../modules/converterSlice";
import { selectSide } from "../modules/selectors";
import { UnitRow } from "./UnitRow";

export const MultiMode = (): ReactElement => {
	const { t, name } = useWords();
	const dispatch = useAppDispatch();
	const units = useAppSelector(({ converter }) => converter.units);
	const typedUnit = useAppSelector(({ converter }) => converter.typedRow.unit);
	const side = useAppSelector(selectSide);
	const [sheet, setSheet] = useState<"add" | "arrange" | null>(null);
	const close = (): void => setSheet(null);

	return (
		<Scroller>
			<Notices priced />
			{units.map((unit) => (
				<UnitRow key={unit} unit={unit} />
			))}
			<View style={styles.actions}>
				<LinkButton
					icon="add-circle-outline"
					title={t("converter.addUnit")}
					testID="multi-add"
					onPress={() => setSheet("add")}
				/>
				<LinkButton
					icon="options-outline"
					title={t("converter.arrange")}
					testID="multi-arrange"
					onPress={() => setSheet("arrange")}
				/>
			</View>
			<QuoteAge always codes={[typedUnit, ...units]} align="center" />
			<Disclaimer />
			{sheet === "add" && (
				<PickerSheet
					title={t("converter.addUnit")}
					among={UNITS.filter(({ code }) => !units.includes(code))}
					side={side}
					onPick={(unit) => dispatch(unitAdded(unit))}
					onClose={close}
				/>
			)}
			{sheet === "arrange" && (
				<ArrangeSheet
					title={t("converter.editUnits")}
					items={units.map((unit) => ({ id: unit, name: name(unit), removable: units.length > MIN_UNITS }))}
					onMove={(at, step) => dispatch(unitMoved({ at, step }))}
					onRemove={(at) => dispatch(unitRemoved(units[at] ?? ""))}
					onClose={close}
				/>
			)}
		</Scroller>
	);
};

const styles = StyleSheet.create({
	actions: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: 16,
		paddingHorizontal: GUTTER + 4,
	},
});
