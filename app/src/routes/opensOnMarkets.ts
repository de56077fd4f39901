/** A phone learns of a link only after its first frame, and shows Markets until then. */
export const opensOnMarkets = (): boolean => true;
