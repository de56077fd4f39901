import type { ReactElement } from "react";
import { SvgXml } from "react-native-svg";

export interface DrawingProps {
	svg: string;
	size: number;
}

export const Drawing = ({ svg, size }: DrawingProps): ReactElement => <SvgXml xml={svg} width={size} height={size} />;
