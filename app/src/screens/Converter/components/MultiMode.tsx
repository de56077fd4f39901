import { UNITS } from "@lira/core";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Notices } from "@/components/notices/Notices";
import { PickerSheet } from "@/components/pickers/PickerSheet";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { useI18n } from "@/modules/i18n/useI18n";
import { MIN_UNITS, unitAdded, unitMoved, unitRemoved } from "@/store/converter/converterSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { scrollIntoView } from "@/ui/layout/scrollIntoView";
import { ArrangeSheet } from "@/ui/sheets/ArrangeSheet";
import { Disclaimer } from "@/ui/text/Disclaimer";
import { selectFocusedUnit, selectSide } from "../modules/selectors";
import { ClipboardButtons } from "./ClipboardButtons";
import { Keypad } from "./Keypad";
import { RemarkLine } from "./RemarkLine";
import { UnitRow } from "./UnitRow";

export const MultiMode = (): ReactElement => {
	const { t, name } = useI18n();
	const { cramped } = useTheme();
	const dispatch = useAppDispatch();
	const units = useAppSelector(({ converter }) => converter.units);
	const typedUnit = useAppSelector(({ converter }) => converter.typedRow.unit);
	const side = useAppSelector(selectSide);
	const [sheet, setSheet] = useState<"add" | "arrange" | null>(null);
	const add = { testID: "multi-add", onPress: () => setSheet("add") };
	const close = (): void => setSheet(null);

	const focusedUnit = useAppSelector(selectFocusedUnit);
	const list = useRef<FlashListRef<string>>(null);
	const focusedRow = useRef<View>(null);
	const hasTyped = useRef(false);

	const reveal = (): void => {
		hasTyped.current = true;
		// A row that is far out of sight isn't mounted.
		if (!focusedRow.current)
			return void list.current?.scrollToIndex({ index: units.indexOf(focusedUnit), viewPosition: 1 });
		scrollIntoView(list.current?.getNativeScrollRef(), focusedRow.current, { prefer: "end", margin: 4 });
	};

	// A key can make the row taller after it has been handled.
	const keepInSight = (): void => {
		if (hasTyped.current) reveal();
	};

	const revealFocused = useEffectEvent(reveal);
	const lastFocused = useRef(focusedUnit);
	useEffect(() => {
		if (focusedUnit !== lastFocused.current) revealFocused();
		lastFocused.current = focusedUnit;
	}, [focusedUnit]);

	return (
		<>
			<View style={styles.list}>
				<FlashList
					ref={list}
					testID="multi-list"
					data={units}
					keyExtractor={(unit) => unit}
					renderItem={({ item }) =>
						item === focusedUnit ? (
							<UnitRow unit={item} focused typedUnit={typedUnit} ref={focusedRow} onLayout={keepInSight} />
						) : (
							<UnitRow unit={item} focused={false} typedUnit={typedUnit} />
						)
					}
					// A key works out every row that is mounted, so few are kept beyond those in sight.
					drawDistance={60}
					maintainVisibleContentPosition={{ disabled: true }}
					ListHeaderComponent={<Notices priced />}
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
