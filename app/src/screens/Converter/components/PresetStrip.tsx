import { presetsFor, writeDecimal } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { Chip } from "@/ui/buttons/Chip";
import { Strip } from "@/ui/layout/Strip";
import { amountSet } from "../modules/actions";
import { selectFocus } from "../modules/selectors";

interface Props {
	onChosen: () => void;
}

export const PresetStrip = ({ onChosen }: Props): ReactElement => {
	const { t, language } = useI18n();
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
