import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/**
 * Takes out the push entitlement that expo-notifications always adds. The app's notifications are local, and a free
 * Apple account can't sign the entitlement.
 */
const withoutPush: ConfigPlugin = (config) =>
	withEntitlementsPlist(config, (entitlements) => {
		delete entitlements.modResults["aps-environment"];
		return entitlements;
	});

export default withoutPush;
