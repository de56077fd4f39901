import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { MainButton } from "@/ui/buttons/MainButton";
import { Card } from "@/ui/layout/Card";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { AppText } from "@/ui/text/AppText";
import { Sheet } from "./Sheet";

interface Props {
	/** The form holds something that isn't saved. */
	unsaved: boolean;
	/** The form is finished, so its screen closes. */
	done: boolean;
}

/** Asks before a form's screen is left with typed text, and closes it once it is done. */
export const LeaveGuard = ({ unsaved, done }: Props): ReactElement | null => {
	const { t } = useI18n();
	const navigation = useNavigation();
	const [leaving, setLeaving] = useState<NavigationAction | null>(null);
	usePreventRemove(unsaved && !done, ({ data }) => setLeaving(data.action));

	useEffect(() => {
		if (done) navigation.goBack();
	}, [done, navigation]);

	if (!leaving) return null;
	return (
		<Sheet title={t("discard.title")} onClose={() => setLeaving(null)}>
			<ScrollArea>
				<Card>
					<AppText>{t("discard.hint")}</AppText>
					<MainButton title={t("discard.stay")} testID="discard-stay" onPress={() => setLeaving(null)} />
					<LinkButton
						icon="trash-outline"
						tone="falling"
						title={t("discard.leave")}
						testID="discard-leave"
						onPress={() => navigation.dispatch(leaving)}
					/>
				</Card>
			</ScrollArea>
		</Sheet>
	);
};
