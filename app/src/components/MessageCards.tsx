import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useInFront } from "../modules/inFront";
import { useWords } from "../modules/words";
import { messageDismissed } from "../screens/Alarms/modules/inboxSlice";
import { wordMessage } from "../screens/Alarms/modules/wordMessage";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { IconButton } from "./IconButton";
import { WarningCard } from "./WarningCard";

/** Alarms and summaries, on whichever screen is in front, until they are closed. */
export const MessageCards = (): ReactElement | null => {
	const words = useWords();
	const dispatch = useAppDispatch();
	const messages = useAppSelector(({ inbox }) => inbox.messages);
	if (!useInFront() || messages.length === 0) return null;
	return (
		<ScrollView keyboardShouldPersistTaps="handled" style={styles.cards}>
			{messages.map((message) => {
				const { title, body } = wordMessage(message, words);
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
							label={words.t("action.close")}
							onPress={() => dispatch(messageDismissed(message.id))}
						/>
					</WarningCard>
				);
			})}
		</ScrollView>
	);
};

const styles = StyleSheet.create({ cards: { flexGrow: 0, flexShrink: 0, maxHeight: "30%" } });
