import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { AdSlot } from "./AdSlot";
import { MessageCards } from "./MessageCards";
import { PageHeader, type PageHeaderProps } from "./PageHeader";

export interface FrameProps extends PageHeaderProps {
	/** Whether the free tier has its banner here. */
	ad?: boolean;
	children: ReactNode;
}

/** A screen's header over its content. Android draws edge to edge, so it too must make room for the keyboard. */
export const Frame = ({ ad, children, ...header }: FrameProps): ReactElement => (
	<KeyboardAvoidingView behavior="padding" style={styles.frame} testID="screen">
		<PageHeader {...header} />
		<MessageCards />
		{children}
		{ad && <AdSlot />}
	</KeyboardAvoidingView>
);

const styles = StyleSheet.create({ frame: { flex: 1 } });
