import { categoryOf } from "@lira/core";
import type { ReactElement } from "react";
import { COIN_LOGOS } from "./coinLogos";
import { Drawing } from "./Drawing";
import { flagOf } from "./flags";
import { metalMarkOf } from "./metalMarks";

interface Props {
	code: string;
	size: number;
}

export const Artwork = ({ code, size }: Props): ReactElement => (
	<Drawing svg={(categoryOf(code) === "currency" ? flagOf(code) : COIN_LOGOS[code]) ?? metalMarkOf(code)} size={size} />
);
