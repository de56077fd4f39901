import { presetsFor, writeDecimal } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "../../../components/Chip";
import { Strip } from "../../../components/Strip";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { amountSet } from "../modules/actions";
import { selectFocus } from "../modules/selectors";

interface Props {
	onChosen: () => void;
}

export const PresetStrip = ({ onChosen }: Props): ReactElement => {
	const { t, language } = useWords();
	const dispatch = useAppDispatch();
	const unit = useAppSelector((state) => state.converter.pair[selectFocus(state)]);
	return (
		<Strip role="group" label={t("converter.presets")}>
			{presetsFor(unit).map((preset) => (
				<Chip
					key={preset}
					title={writeDecimal(String(preset), language)}
					testID={`preset-${preset}`}
					onPress={() => {
						dispatch(amountSet(preset));
						onChosen();
					}}
					style={styles.chip}
				/>
			))}
		</Strip>
	);
};

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
