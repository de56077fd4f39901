import { LIST_LIMITS } from "@lira/core";
import type { ReactElement } from "react";
import { Field } from "@/ui/forms/Field";
import { TextBox } from "@/ui/forms/TextBox";

interface Props {
	label: string;
	name: string;
	onChange: (name: string) => void;
	testID: string;
}

export const NameField = ({ label, name, onChange, testID }: Props): ReactElement => (
	<Field label={label}>
		<TextBox
			aria-label={label}
			value={name}
			onChangeText={onChange}
			maxLength={LIST_LIMITS.name}
			autoCapitalize="words"
			enterKeyHint="done"
			testID={testID}
		/>
	</Field>
);
