import type { ReactNode, Ref } from "react";
import type { Text } from "react-native";
import { type Select, useAppSelector } from "./hooks";

export interface LiveText {
	children?: ReactNode;
	ref?: Ref<Text>;
}

/** The props that make a text show a part of the state. */
export const useLiveText = (select: Select<string>): LiveText => ({ children: useAppSelector(select) });
