import type { Alarm } from "@lira/core";
import { type ReactNode, useState } from "react";
import { without } from "@/modules/collections/lists";
import { useI18n } from "@/modules/i18n/useI18n";
import { alarmTurned } from "@/store/alarms/alarmsSlice";
import { selectAlreadyMet } from "@/store/alarms/selectors";
import { useAppDispatch } from "@/store/hooks";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { MainButton } from "@/ui/buttons/MainButton";
import { Card } from "@/ui/layout/Card";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { Sheet } from "@/ui/sheets/Sheet";
import { AppText } from "@/ui/text/AppText";
import { FigureText } from "@/ui/text/FigureText";
import { alarmsText } from "./alarmText";

interface Arming {
	arm: (alarms: Alarm[]) => void;
	/** To be rendered. */
	question: ReactNode;
}

/** Turns alarms on, and asks first if one would fire at once. */
export const useArming = (): Arming => {
	const i18n = useI18n();
	const { t } = i18n;
	const dispatch = useAppDispatch();
	const [asked, setAsked] = useState<{ alarms: Alarm[]; met: Alarm[] } | null>(null);
	const turnOn = (alarms: Alarm[]): void => {
		setAsked(null);
		for (const { id } of alarms) dispatch(alarmTurned({ id, enabled: true }));
	};

	return {
		arm(alarms) {
			const met = dispatch((_dispatch, getState) => selectAlreadyMet(getState(), alarms));
			if (met.length > 0) setAsked({ alarms, met });
			else turnOn(alarms);
		},
		question: asked && (
			<Sheet title={t("alarms.passed")} onClose={() => setAsked(null)}>
				<ScrollArea>
					<Card>
						<FigureText size="body" bold>
							{alarmsText(asked.met, i18n)}
						</FigureText>
						<AppText>{t("alarms.alreadyTrue")}</AppText>
						<MainButton title={t("alarms.armAnyway")} testID="arm-anyway" onPress={() => turnOn(asked.alarms)} />
						<LinkButton
							title={t("alarms.leaveOff")}
							testID="arm-not"
							onPress={() => turnOn(without(asked.alarms, asked.met))}
						/>
					</Card>
				</ScrollArea>
			</Sheet>
		),
	};
};
