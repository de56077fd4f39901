import type { ReactElement } from "react";
import { useWords } from "../modules/words";
import { CHROME_SCALE } from "../theme/type";
import { Note } from "./Note";

export const PlaceholderAd = (): ReactElement => <Note maxScale={CHROME_SCALE}>{useWords().t("pro.ad")}</Note>;
