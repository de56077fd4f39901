import type { Instrument } from "@lira/core";
import { type ReactElement, useState } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { ChoiceBox } from "@/ui/forms/ChoiceBox";
import { Field } from "@/ui/forms/Field";
import { Mark } from "@/ui/marks/Mark";
import { PickerSheet } from "./PickerSheet";

interface Props {
	label: string;
	code: string;
	among: readonly Instrument[];
	onChange: (code: string) => void;
	testID: string;
}

export const InstrumentField = ({ label, code, among, onChange, testID }: Props): ReactElement => {
	const { t, name } = useI18n();
	const [picking, setPicking] = useState(false);
	return (
		<Field label={label}>
			<ChoiceBox
				label={label}
				value={name(code)}
				before={<Mark code={code} size={28} />}
				testID={testID}
				onPress={() => setPicking(true)}
			/>
			{picking && (
				<PickerSheet
					title={t("picker.title")}
					among={among}
					chosen={code}
					onPick={onChange}
					onClose={() => setPicking(false)}
				/>
			)}
		</Field>
	);
};
