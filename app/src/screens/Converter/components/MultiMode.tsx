import { UNITS } from "@lira/core";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ArrangeSheet } from "../../../components/ArrangeSheet";
import { Disclaimer } from "../../../components/Disclaimer";
import { IconButton } from "../../../components/IconButton";
import { LinkButton } from "../../../components/LinkButton";
import { Notices } from "../../../components/Notices";
import { PickerSheet } from "../../../components/PickerSheet";
import { QuoteAge } from "../../../components/QuoteAge";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { GUTTER } from "../../../theme/metrics";
import { useLook } from "../../../theme/theme";
import { MIN_UNITS, unitAdded, unitMoved, unitRemoved } from "../modules/converterSlice";
import { selectFocusedUnit, selectSide } from "../modules/selectors";
import { useRowInSight } from "../modules/useRowInSight";
import { ClipboardButtons } from "./ClipboardButtons";
import { Keypad } from "./Keypad";
import { RemarkLine } from "./RemarkLine";
import { UnitRow } from "./UnitRow";

export const MultiMode = (): ReactElement => {
	const { t, name } = useWords();
	const { cramped } = useLook();
	const dispatch = useAppDispatch();
	const units = useAppSelector(({ converter }) => converter.units);
	const typedUnit = useAppSelector(({ converter }) => converter.typedRow.unit);
	const side = useAppSelector(selectSide);
	const [sheet, setSheet] = useState<"add" | "arrange" | null>(null);
	const add = { testID: "multi-add", onPress: () => setSheet("add") };
	const close = (): void => setSheet(null);

	const focusedUnit = useAppSelector(selectFocusedUnit);
	const { attach, onHeaderLayout, onScroll, onRowsLayout, reveal } = useRowInSight(units.indexOf(focusedUnit));

	return (
		<>
			<View style={styles.list}>
				<FlashList
					ref={attach}
					onScroll={onScroll}
					onCommitLayoutEffect={onRowsLayout}
					testID="multi-list"
					data={units}
					keyExtractor={(unit) => unit}
					renderItem={({ item }) => <UnitRow unit={item} focused={item === focusedUnit} typedUnit={typedUnit} />}
					// A key works out every row that is mounted, so few are kept beyond those in sight.
					drawDistance={60}
					maintainVisibleContentPosition={{ disabled: true }}
					ListHeaderComponent={
						<View onLayout={onHeaderLayout}>
							<Notices priced />
						</View>
					}
					ListFooterComponent={
						<>
							<QuoteAge always codes={[typedUnit, ...units]} align="center" style={styles.age} />
							<Disclaimer />
						</>
					}
				/>
			</View>
			<View style={styles.tools}>
				<RemarkLine />
				<View style={styles.actions}>
					{cramped ? (
						<IconButton icon="add-circle-outline" tone="accent" label={t("converter.addUnit")} {...add} />
					) : (
						<LinkButton icon="add-circle-outline" title={t("converter.addUnit")} {...add} style={styles.add} />
					)}
					<IconButton
						icon="options-outline"
						label={t("converter.editUnits")}
						testID="multi-arrange"
						onPress={() => setSheet("arrange")}
					/>
					<ClipboardButtons />
				</View>
			</View>
			<Keypad afterKey={reveal} />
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
		</>
	);
};

const styles = StyleSheet.create({
	list: { flex: 1 },
	age: { paddingHorizontal: GUTTER + 4 },
	tools: { paddingLeft: GUTTER + 4, paddingRight: GUTTER },
	actions: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
	add: { flex: 1 },
});
