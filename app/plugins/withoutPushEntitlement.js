const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the push entitlement that expo-notifications adds, since a local reminder does not need it.
 * Plugins modify a file in reverse order, so this one must be listed before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
