import { istanbulDate } from "@lira/core";
import { useAppSelector } from "@/store/hooks";
import { selectNow } from "./selectors";

/** Istanbul's date, on the server's clock. */
export const useToday = (): string => useAppSelector((state) => istanbulDate(selectNow(state)));
