import Constants from "expo-constants";

/** In development the server runs on the computer that the phone gets its code from. */
const besideBundler = (): string | null => {
	const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
	return host ? `http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000}` : null;
};

/** Null in a release build that was made without EXPO_PUBLIC_SERVER_URL. */
export const serverUrl = (): string | null => process.env.EXPO_PUBLIC_SERVER_URL || besideBundler();
