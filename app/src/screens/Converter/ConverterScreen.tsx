import { SIDES } from "@lira/core";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { ScreenFrame } from "@/components/page/ScreenFrame";
import { useI18n } from "@/modules/i18n/useI18n";
import type { ScreenProps } from "@/modules/navigation/params";
import { modeChosen, MODES } from "@/store/converter/converterSlice";
import { sessionChanged } from "@/store/converter/sessionSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { CHROME_SCALE } from "@/theme/type";
import { Segments } from "@/ui/buttons/Segments";
import { MultiMode } from "./components/MultiMode";
import { QuickMode } from "./components/QuickMode";
import { RatesStatus } from "./components/RatesStatus";
import { linkOpened } from "./modules/linkOpened";
import { selectSide } from "./modules/selectors";

export const ConverterScreen = ({ route: { params }, navigation }: ScreenProps<"Converter">): ReactElement => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const mode = useAppSelector(({ converter }) => converter.mode);
	const side = useAppSelector(selectSide);

	useEffect(() => {
		if (!params || !Object.values(params).some(Boolean)) return;
		dispatch(linkOpened(params));
		// A link is used once, so that reloading doesn't undo what was typed since.
		navigation.setParams({ from: undefined, to: undefined, amount: undefined, date: undefined, source: undefined });
	}, [dispatch, navigation, params]);

	// After a visit to another screen, a digit begins a new amount.
	useEffect(() => navigation.addListener("blur", () => dispatch(sessionChanged({}))), [dispatch, navigation]);

	const switches = (
		<View style={styles.switches}>
			<Segments
				label={t("converter.mode")}
				values={MODES}
				value={mode}
				titleOf={(each) => t(`converter.${each}`)}
				onChange={(each) => dispatch(modeChosen(each))}
				testID="converter-mode"
				maxScale={CHROME_SCALE}
				style={styles.switch}
			/>
			<Segments
				label={t("converter.basis")}
				values={SIDES}
				value={side}
				titleOf={(each) => t(`side.${each}`)}
				onChange={(each) => dispatch(sessionChanged({ side: each }))}
				testID="converter-side"
				maxScale={CHROME_SCALE}
				style={styles.switch}
			/>
		</View>
	);

	return (
		<ScreenFrame actions={switches}>
			<RatesStatus />
			{mode === "quick" ? <QuickMode /> : <MultiMode />}
		</ScreenFrame>
	);
};

const styles = StyleSheet.create({ switches: { flex: 1, flexDirection: "row", gap: 10 }, switch: { flex: 1 } });
