import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

// Not randomUUID, which browsers lack on a page served over plain HTTP.
export const newId = (): string => v4({ random: getRandomBytes(16) });
