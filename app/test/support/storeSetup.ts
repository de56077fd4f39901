// The store's own tests have no screens, and need only these native modules.
import { jest } from "@jest/globals";

jest.mock("@react-native-async-storage/async-storage", () =>
	jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => ({ getRandomBytes: jest.requireActual("node:crypto").randomBytes }));
jest.mock("expo-notifications", () => ({}));
