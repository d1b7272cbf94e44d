const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for push, and our reminders are local. List this before it: plugins run last to first. */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
