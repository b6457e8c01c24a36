const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the iOS push entitlement that expo-notifications adds; reminders are local. Mods run in
 * reverse order, so app.json lists this plugin before expo-notifications.
 */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

module.exports = withoutPushEntitlement;
