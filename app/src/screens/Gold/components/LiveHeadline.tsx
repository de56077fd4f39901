import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Label } from "../../../components/Label";
import { LiveFigure } from "../../../components/LiveFigure";
import { LiveRegion } from "../../../components/LiveRegion";
import { Sealed } from "../../../components/Sealed";
import { type Select, useAppSelector } from "../../../store/hooks";
import { useLook } from "../../../theme/theme";
import { CHROME_SCALE, figureHeight, TEXT_SIZES, textWidth } from "../../../theme/type";

const GAP = 8;

interface Props {
	label: string;
	select: Select<string>;
	unit: string;
}

/** The calculator's result, which follows the keys. It keeps to one line, so that the field under it never moves. */
export const LiveHeadline = ({ label, select, unit }: Props): ReactElement => {
	const { innerWidth, fontScale } = useLook();
	const room = innerWidth - GAP - textWidth(unit, TEXT_SIZES.small * Math.min(fontScale, CHROME_SCALE));
	return (
		<LiveRegion text={`${label} ${useAppSelector(select)} ${unit}`}>
			<Label size="small" tone="secondary">
				{label}
			</Label>
			<Sealed style={{ height: figureHeight("price", fontScale) }} inside={styles.figures}>
				<LiveFigure select={select} size="price" room={room} testID="gold-result" />
				<Label size="small" tone="secondary" maxScale={CHROME_SCALE}>
					{unit}
				</Label>
			</Sealed>
		</LiveRegion>
	);
};

const styles = StyleSheet.create({ figures: { alignItems: "baseline", columnGap: GAP } });
