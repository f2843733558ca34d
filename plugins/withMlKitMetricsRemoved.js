const { withManifestComponent } = require('./androidResources.js');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TRANSPORT_COMPONENTS = [
  ['service', 'backends.TransportBackendDiscovery'],
  ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
  ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
];

/** ML Kit has no setting for its usage metrics, so the components that upload them are removed. */
module.exports = function withMlKitMetricsRemoved(config) {
  return TRANSPORT_COMPONENTS.reduce(
    (nextConfig, [tagName, className]) =>
      withManifestComponent(nextConfig, tagName, {
        $: { 'android:name': `${TRANSPORT_PACKAGE}.${className}`, 'tools:node': 'remove' },
      }),
    config,
  );
};
