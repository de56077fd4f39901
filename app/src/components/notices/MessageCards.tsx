import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { describeMessage } from "@/store/alarms/describeMessage";
import { messageDismissed } from "@/store/alarms/inboxSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { IconButton } from "@/ui/buttons/IconButton";
import { WarningCard } from "@/ui/layout/WarningCard";

/** Alarms and summaries, on whichever screen is in front, until they are closed. */
export const MessageCards = (): ReactElement | null => {
	const i18n = useI18n();
	const dispatch = useAppDispatch();
	const messages = useAppSelector(({ inbox }) => inbox.messages);
	if (!useIsFocused() || messages.length === 0) return null;
	return (
		<ScrollView keyboardShouldPersistTaps="handled" style={styles.cards}>
			{messages.map((message) => {
				const { title, body } = describeMessage(message, i18n);
				return (
					<WarningCard
						key={message.id}
						compact
						role="alert"
						testID={`message-${message.kind}`}
						icon="notifications"
						title={title}
						text={body}
					>
						<IconButton
							icon="close"
							tone="warning"
							label={i18n.t("action.close")}
							onPress={() => dispatch(messageDismissed(message.id))}
						/>
					</WarningCard>
				);
			})}
		</ScrollView>
	);
};

const styles = StyleSheet.create({ cards: { flexGrow: 0, flexShrink: 0, maxHeight: "30%" } });
