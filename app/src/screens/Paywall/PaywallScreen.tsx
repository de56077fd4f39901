import { type ReactElement, useEffect, useState } from "react";
import { Page } from "@/components/page/Page";
import { PlanStatus } from "@/components/plan/PlanStatus";
import { usePurchaseFlow } from "@/components/plan/usePurchaseFlow";
import { useI18n } from "@/modules/i18n/useI18n";
import { billing, type Product } from "@/modules/services/billing";
import { buy, restorePurchases, watchAd } from "@/store/entitlement/purchases";
import { selectTier } from "@/store/entitlement/selectors";
import { useAppSelector } from "@/store/hooks";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { MainButton } from "@/ui/buttons/MainButton";
import { Card } from "@/ui/layout/Card";
import { WarningCard } from "@/ui/layout/WarningCard";
import { AppText } from "@/ui/text/AppText";
import { Note } from "@/ui/text/Note";

export const PaywallScreen = (): ReactElement => {
	const { t, money } = useI18n();
	const isFree = useAppSelector(selectTier) === "free";
	const { busy, outcome, run } = usePurchaseFlow();
	const [products, setProducts] = useState<Product[] | null>([]);

	useEffect(() => {
		billing.getProducts().then(setProducts, () => setProducts(null));
	}, []);

	return (
		<Page back title={t("pro.title")}>
			<Card testID="paywall">
				<AppText role="heading" size="title" bold>
					{t("pro.pitch")}
				</AppText>
				<Note size="small">{t(isFree ? "pro.free" : "pro.atLimit")}</Note>
				<PlanStatus />
			</Card>
			{!billing.charges && <WarningCard icon="information-circle-outline" title={t("pro.chargesNothing")} />}
			<Card>
				{products === null && <Note warning>{t("pro.outcomes.storeFailed")}</Note>}
				{isFree &&
					products?.map(({ plan, price, currency }) => (
						<MainButton
							key={plan}
							title={`${t(`pro.plans.${plan}`)} · ${money(price, currency)}`}
							testID={`plan-${plan}`}
							disabled={busy}
							onPress={() => run(buy(plan))}
						/>
					))}
				{isFree && (
					<LinkButton
						icon="play-circle-outline"
						title={t("pro.watch")}
						testID="watch-ad"
						disabled={busy}
						onPress={() => run(watchAd(), "playing")}
					/>
				)}
				<LinkButton
					icon="refresh"
					title={t("pro.restore")}
					testID="paywall-restore"
					disabled={busy}
					onPress={() => run(restorePurchases())}
				/>
				<AppText role="status" aria-live="polite" size="small" bold testID="paywall-outcome">
					{outcome}
				</AppText>
			</Card>
		</Page>
	);
};
