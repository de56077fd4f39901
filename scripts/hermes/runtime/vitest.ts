// What a test gets from "vitest" on Hermes. Importing anything else fails the bundling.
export { expect } from "./expect";
export { describe, test, test as it } from "./suite";
