import type { TypedAmount } from "@lira/core";
import type { ReactElement } from "react";
import { useGoldField } from "../modules/useGoldForm";

interface Props {
	field: "grams" | "count" | "budget";
	children: (amount: TypedAmount) => ReactElement;
}

/** Gives a field its text, so that a key renders the field and not the form around it. */
export const Typed = ({ field, children }: Props): ReactElement => children(useGoldField(field));
