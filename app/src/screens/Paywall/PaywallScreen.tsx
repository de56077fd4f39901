import { type ReactElement, useEffect, useState } from "react";
import { Card } from "../../components/Card";
import { Label } from "../../components/Label";
import { LinkButton } from "../../components/LinkButton";
import { MainButton } from "../../components/MainButton";
import { Note } from "../../components/Note";
import { Page } from "../../components/Page";
import { PlanStatus } from "../../components/PlanStatus";
import { WarningCard } from "../../components/WarningCard";
import { billing, type Product } from "../../modules/services/billing";
import { useWords } from "../../modules/words";
import { useAppSelector } from "../../store/hooks";
import { selectTier } from "./modules/entitlementSlice";
import { buy, restorePurchases, useErrands, watchAd } from "./modules/purchases";

export const PaywallScreen = (): ReactElement => {
	const { t, money } = useWords();
	const isFree = useAppSelector(selectTier) === "free";
	const { busy, outcome, run } = useErrands();
	const [products, setProducts] = useState<Product[] | null>([]);

	useEffect(() => {
		billing.getProducts().then(setProducts, () => setProducts(null));
	}, []);

	return (
		<Page back title={t("pro.title")}>
			<Card testID="paywall">
				<Label role="heading" size="title" bold>
					{t("pro.pitch")}
				</Label>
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
				<Label role="status" aria-live="polite" size="small" bold testID="paywall-outcome">
					{outcome}
				</Label>
			</Card>
		</Page>
	);
};
