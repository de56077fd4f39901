import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { describeMessage } from "@/store/alarms/describeMessage";
import { inboxCleared, messageArrived, messageDismissed } from "@/store/alarms/inboxSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { withUndo } from "@/store/undo/undo";
import { GUTTER } from "@/theme/metrics";
import { IconButton } from "@/ui/buttons/IconButton";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { WarningCard } from "@/ui/layout/WarningCard";
import { LimitNotice } from "../alarms/LimitNotice";

/** Alarms and summaries, on whichever screen is in front, until they are closed. */
export const MessageCards = (): ReactElement | null => {
	const i18n = useI18n();
	const dispatch = useAppDispatch();
	const messages = useAppSelector(({ inbox }) => inbox.messages);
	const hasLimitNews = useAppSelector(({ alarms }) => alarms.limitIsNews && alarms.overLimit.length > 0);
	if (!useIsFocused() || (messages.length === 0 && !hasLimitNews)) return null;
	return (
		<ScrollView keyboardShouldPersistTaps="handled" style={styles.cards}>
			{hasLimitNews && <LimitNotice />}
			{messages.length > 1 && (
				<LinkButton
					title={i18n.t("messages.closeAll", { cards: messages.length })}
					testID="messages-close"
					onPress={() =>
						dispatch(
							withUndo(
								i18n.t("messages.closed"),
								inboxCleared(),
								...messages.map((each) => messageArrived(each)).reverse(),
							),
						)
					}
					style={styles.closeAll}
				/>
			)}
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

const styles = StyleSheet.create({
	closeAll: { justifyContent: "flex-end", paddingHorizontal: GUTTER + 4 },
	cards: { flexGrow: 0, flexShrink: 0, maxHeight: "30%" },
});
