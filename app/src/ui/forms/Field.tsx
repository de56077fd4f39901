import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Caption } from "@/ui/text/Caption";
import { FieldProblem } from "./FieldProblem";

interface Props {
	/** The control names itself to a screen reader, so this is only for the eye. */
	label?: string;
	problem?: string;
	/** The control's testID. */
	field?: string;
	children: ReactNode;
}

/** A control with its label above it and its problem below. */
export const Field = ({ label, problem, field, children }: Props): ReactElement => (
	<View style={styles.field}>
		{label && <Caption aria-hidden>{label}</Caption>}
		{children}
		{problem && <FieldProblem text={problem} field={field} />}
	</View>
);

const styles = StyleSheet.create({ field: { gap: 4 } });
