import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the entitlement that expo-notifications adds; all reminders are local. Mods run in
 * reverse order of registration, so this plugin must be listed before expo-notifications.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
    withEntitlementsPlist(config, (entitlementsConfig) => {
        delete entitlementsConfig.modResults['aps-environment'];
        return entitlementsConfig;
    });

export default withoutPushEntitlement;
