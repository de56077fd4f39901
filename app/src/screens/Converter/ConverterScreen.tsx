import { SIDES } from "@lira/core";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Frame } from "../../components/Frame";
import { Segments } from "../../components/Segments";
import { StatusLine } from "../../components/StatusLine";
import { useWords } from "../../modules/words";
import type { ScreenProps } from "../../routes/params";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { CHROME_SCALE } from "../../theme/type";
import { MultiMode } from "./components/MultiMode";
import { QuickMode } from "./components/QuickMode";
import { modeChosen, MODES } from "./modules/converterSlice";
import { deskChanged } from "./modules/deskSlice";
import { linkOpened } from "./modules/linkOpened";
import { selectSide } from "./modules/selectors";

export const ConverterScreen = ({ route: { params }, navigation }: ScreenProps<"Converter">): ReactElement => {
	const { t } = useWords();
	const dispatch = useAppDispatch();
	const mode = useAppSelector(({ converter }) => converter.mode);
	const side = useAppSelector(selectSide);

	useEffect(() => {
		if (!params?.from && !params?.to && !params?.amount) return;
		dispatch(linkOpened(params));
		// A link is used once, so that reloading doesn't undo what was typed since.
		navigation.setParams({ from: undefined, to: undefined, amount: undefined });
	}, [dispatch, navigation, params]);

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
				onChange={(each) => dispatch(deskChanged({ side: each }))}
				testID="converter-side"
				maxScale={CHROME_SCALE}
				style={styles.switch}
			/>
		</View>
	);

	return (
		<Frame actions={switches}>
			<StatusLine />
			{mode === "quick" ? <QuickMode /> : <MultiMode />}
		</Frame>
	);
};

const styles = StyleSheet.create({ switches: { flex: 1, flexDirection: "row", gap: 10 }, switch: { flex: 1 } });
