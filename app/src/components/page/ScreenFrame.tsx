import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { MessageCards } from "@/components/notices/MessageCards";
import { UndoOffer } from "@/components/notices/UndoOffer";
import { SheetHost } from "@/ui/sheets/sheetHost";
import { AdSlot } from "./AdSlot";
import { PageHeader, type PageHeaderProps } from "./PageHeader";

export interface ScreenFrameProps extends PageHeaderProps {
	/** Whether the free tier has its banner here. */
	ad?: boolean;
	children: ReactNode;
}

/** A screen's header over its content. Android draws edge to edge, so it too must make room for the keyboard. */
export const ScreenFrame = ({ ad, children, ...header }: ScreenFrameProps): ReactElement => {
	const isFocused = useIsFocused();
	const [hasSheet, onOpenChange] = useState(false);
	const host = useMemo(() => ({ footer: <UndoOffer />, onOpenChange }), []);
	return (
		<KeyboardAvoidingView behavior="padding" style={styles.frame} testID="screen">
			<PageHeader {...header} />
			<MessageCards />
			<SheetHost value={host}>{children}</SheetHost>
			{isFocused && !hasSheet && <UndoOffer />}
			{ad && <AdSlot />}
		</KeyboardAvoidingView>
	);
};

const styles = StyleSheet.create({ frame: { flex: 1 } });
