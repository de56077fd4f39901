import { UNITS } from "@lira/core";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { StorageNotices } from "@/components/notices/StorageNotices";
import { PickerSheet } from "@/components/pickers/PickerSheet";
import { useI18n } from "@/modules/i18n/useI18n";
import { MIN_UNITS, unitAdded, unitMoved } from "@/store/converter/converterSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { scrollIntoView } from "@/ui/layout/scrollIntoView";
import { ListCell } from "@/ui/layout/ListCell";
import { ArrangeSheet } from "@/ui/sheets/ArrangeSheet";
import { Disclaimer } from "@/ui/text/Disclaimer";
import { removeUnit } from "../modules/actions";
import { selectUnpriced } from "../modules/rates";
import { selectFocusedUnit, selectSide, selectTypedRow } from "../modules/selectors";
import { ClipboardButtons } from "./ClipboardButtons";
import { Keypad } from "./Keypad";
import { OptionsSheet } from "./OptionsSheet";
import { RateAge } from "./RateAge";
import { RemarkLine } from "./RemarkLine";
import { UnitRow } from "./UnitRow";

export const MultiMode = (): ReactElement => {
	const { t, name } = useI18n();
	const { cramped } = useTheme();
	const dispatch = useAppDispatch();
	const units = useAppSelector(({ converter }) => converter.units);
	const typedUnit = useAppSelector((state) => selectTypedRow(state).unit);
	const typedIsPriced = useAppSelector((state) => selectUnpriced(state, [typedUnit]).length === 0);
	const side = useAppSelector(selectSide);
	const [sheet, setSheet] = useState<"add" | "arrange" | "options" | null>(null);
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
					CellRendererComponent={ListCell}
					ref={list}
					onLoad={reveal}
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
					ListHeaderComponent={<StorageNotices />}
					ListFooterComponent={
						<>
							{typedIsPriced && <RateAge units={units} align="center" style={styles.age} />}
							<Disclaimer />
						</>
					}
				/>
			</View>
			<View style={styles.tools}>
				{!typedIsPriced && <RateAge units={[typedUnit]} testID="multi-no-price" />}
				<RemarkLine />
				<View style={styles.actions}>
					{cramped ? (
						<IconButton icon="add-circle-outline" tone="accent" label={t("converter.addUnit")} {...add} />
					) : (
						<LinkButton icon="add-circle-outline" title={t("converter.addUnit")} {...add} style={styles.add} />
					)}
					<IconButton
						icon="reorder-three"
						label={t("converter.editUnits")}
						testID="multi-arrange"
						onPress={() => setSheet("arrange")}
					/>
					<IconButton
						icon="options-outline"
						label={t("converter.options")}
						testID="converter-options"
						onPress={() => setSheet("options")}
					/>
					<ClipboardButtons />
				</View>
			</View>
			<Keypad afterKey={reveal} />
			{sheet === "options" && <OptionsSheet onClose={close} />}
			{sheet === "add" && (
				<PickerSheet
					title={t("converter.addUnit")}
					among={UNITS}
					listed={units}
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
					onRemove={(at, text) => dispatch(removeUnit(units[at] ?? "", text))}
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
