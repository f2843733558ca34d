const { withAndroidFiles, withApplicationElement } = require('./androidResources.js');

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '::1'];
const RESOURCE_PATH = 'res/xml/network_security_config.xml';

function createSecurityConfig({ cleartextTrafficPermitted }) {
  return {
    'network-security-config': {
      'base-config': { $: { cleartextTrafficPermitted } },
      'domain-config': {
        $: { cleartextTrafficPermitted: true },
        domain: LOOPBACK_HOSTNAMES.map((name) => ({ $: { includeSubdomains: false }, _: name })),
      },
    },
  };
}

/** Requires HTTPS except on loopback. Debug variants load their bundle from Metro over HTTP. */
module.exports = function withLoopbackCleartext(config) {
  config = withAndroidFiles(config, {
    [`main/${RESOURCE_PATH}`]: createSecurityConfig({ cleartextTrafficPermitted: false }),
    [`debug/${RESOURCE_PATH}`]: createSecurityConfig({ cleartextTrafficPermitted: true }),
    [`debugOptimized/${RESOURCE_PATH}`]: createSecurityConfig({ cleartextTrafficPermitted: true }),
  });
  return withApplicationElement(config, (application) => {
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
  });
};
