import type { ReactElement } from "react";
import { useWords } from "../modules/words";
import { Frame } from "./Frame";

export const LoadingPage = (): ReactElement => <Frame title={useWords().t("loading")}>{null}</Frame>;
