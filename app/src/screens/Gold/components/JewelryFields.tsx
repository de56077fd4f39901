import { asTyped, HALLMARKS, type Karat, KARATS, type TypedAmount } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { useTheme } from "@/theme/theme";
import { Chip } from "@/ui/buttons/Chip";
import { AmountField } from "@/ui/forms/AmountField";
import { Field } from "@/ui/forms/Field";
import { ChipGrid, GROWING } from "@/ui/layout/ChipGrid";

const QUICK_GRAMS = [1, 5, 10, 20, 50];
const KARAT_ROW_WIDTH = 298;

interface Props {
	karat: Karat;
	grams: TypedAmount;
	onChange: (changes: { karat?: Karat; grams?: TypedAmount }) => void;
	/** What its testIDs start with. */
	scope: "gold" | "line";
}

export const JewelryFields = ({ karat, grams, onChange, scope }: Props): ReactElement => {
	const { t, language } = useI18n();
	const { innerWidth, fontScale } = useTheme();
	// Two even rows, where one can't hold all six.
	const flexBasis = innerWidth < KARAT_ROW_WIDTH * fontScale ? "30%" : "auto";
	return (
		<>
			<AmountField
				required
				label={t(scope === "gold" ? "gold.grams" : "gold.gramsEach")}
				unit="g"
				amount={grams}
				onChange={(typed) => onChange({ grams: typed })}
				testID={`${scope}-grams`}
			/>
			<Field label={t("gold.karat")}>
				<ChipGrid tight role="radiogroup" label={t("gold.karat")}>
					{KARATS.map((each) => (
						<Chip
							key={each}
							gold
							title={t("gold.karatOf", { karat: each })}
							detail={String(HALLMARKS[each])}
							aria-label={t("gold.karatSpoken", { karat: each, hallmark: HALLMARKS[each] })}
							chosen={each === karat}
							testID={`${scope}-karat-${each}`}
							onPress={() => onChange({ karat: each })}
							style={[GROWING, { flexBasis }]}
						/>
					))}
				</ChipGrid>
			</Field>
			<ChipGrid role="group" label={t("converter.presets")}>
				{QUICK_GRAMS.map((quick) => (
					<Chip
						key={quick}
						title={`${quick} g`}
						testID={`${scope}-quick-${quick}`}
						onPress={() => onChange({ grams: asTyped(quick, language) })}
						style={GROWING}
					/>
				))}
			</ChipGrid>
		</>
	);
};
