import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { PageHeader, type PageHeaderProps } from "./PageHeader";

interface Props extends PageHeaderProps {
	children: ReactNode;
}

/** A screen's header over its content. Android draws edge to edge, so it too must make room for the keyboard. */
export const Frame = ({ children, ...header }: Props): ReactElement => (
	<KeyboardAvoidingView behavior="padding" style={styles.frame}>
		<PageHeader {...header} />
		{children}
	</KeyboardAvoidingView>
);

const styles = StyleSheet.create({ frame: { flex: 1 } });
