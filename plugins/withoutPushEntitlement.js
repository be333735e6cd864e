const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the remote push entitlement that expo-notifications adds: reminders are local.
 * List it before that plugin, since the plugins' changes are applied in reverse order.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });
};
