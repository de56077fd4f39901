import { type ReactElement, useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { Page } from "@/components/page/Page";
import { useI18n } from "@/modules/i18n/useI18n";
import type { ScreenProps } from "@/modules/navigation/params";
import { newId } from "@/modules/platform/ids";
import { selectCanAddHolding } from "@/store/entitlement/selectors";
import { deleteHolding } from "@/store/holdings/deleteHolding";
import { holdingSaved } from "@/store/holdings/holdingsSlice";
import { selectHoldings } from "@/store/holdings/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { MainButton } from "@/ui/buttons/MainButton";
import { Card } from "@/ui/layout/Card";
import { EmptyState } from "@/ui/layout/EmptyState";
import { LeaveGuard } from "@/ui/sheets/LeaveGuard";
import { HoldingFields } from "./components/HoldingFields";
import { formOf, type HoldingForm, holdingFrom } from "./modules/holdingForm";

export const HoldingEditorScreen = ({ route, navigation }: ScreenProps<"HoldingEditor">): ReactElement => {
	const { t, name, language } = useI18n();
	const dispatch = useAppDispatch();
	const id = route.params?.id;
	const stored = useAppSelector((state) => selectHoldings(state).find((holding) => holding.id === id));
	const canAdd = useAppSelector(selectCanAddHolding);
	const { control, handleSubmit } = useForm<HoldingForm>({
		mode: "onChange",
		values: formOf(stored, language),
		resetOptions: { keepDirtyValues: true },
	});
	const { isDirty, isSubmitted } = useFormState({ control });
	const [done, setDone] = useState(false);
	// Made once, so that a double tap on Save can't add the holding twice.
	const [freshId] = useState(newId);

	const save = handleSubmit((form) => {
		const holding = holdingFrom(id ?? freshId, form);
		if (!holding || done) return;
		if (!stored && !canAdd) return navigation.navigate("Paywall");
		dispatch(holdingSaved(holding));
		setDone(true);
	});

	return (
		<Page back title={t(id ? "assets.editTitle" : "assets.addTitle")}>
			<LeaveGuard unsaved={isDirty} done={done} />
			{id && !stored ? (
				!done && <EmptyState icon="help" title={t("assets.gone")} />
			) : (
				<Card style={{ gap: 12 }}>
					<HoldingFields control={control} tried={isSubmitted} />
					<MainButton title={t("action.save")} testID="holding-save" onPress={() => void save()} />
					{stored && (
						<LinkButton
							icon="trash-outline"
							tone="falling"
							title={t("assets.delete")}
							testID="holding-delete"
							onPress={() => {
								dispatch(deleteHolding(stored, t("assets.deleted", { name: name(stored.code) })));
								setDone(true);
							}}
						/>
					)}
				</Card>
			)}
		</Page>
	);
};
