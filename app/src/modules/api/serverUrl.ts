import { type TurboModule, TurboModuleRegistry } from "react-native";

interface SourceCode extends TurboModule {
	getConstants: () => { scriptURL: string | null };
}

/**
 * In development the server runs on the computer that the phone gets its code from. Expo's `hostUri` names it only in
 * Expo Go or a dev client, but every build knows its bundle's address. A release build's is a file, with no host.
 */
const besideBundler = (): string | null => {
	const bundleUrl = TurboModuleRegistry.get<SourceCode>("SourceCode")?.getConstants().scriptURL;
	const host = bundleUrl?.match(/^https?:\/\/(\[[^\]]+\]|[^/:]+)/)?.[1];
	return host ? `http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT || 3000}` : null;
};

/** Null in a release build that was made without EXPO_PUBLIC_SERVER_URL. */
export const serverUrl = (): string | null => process.env.EXPO_PUBLIC_SERVER_URL || besideBundler();
