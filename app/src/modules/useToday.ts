import { istanbulDate } from "@lira/core";
import { selectNow } from "../screens/Markets/modules/selectors";
import { useAppSelector } from "../store/hooks";

/** Istanbul's date, on the server's clock. */
export const useToday = (): string => useAppSelector((state) => istanbulDate(selectNow(state)));
