const { AndroidConfig } = require('expo/config-plugins');
const {
  withAndroidFiles,
  withLocalizedStrings,
  withManifestComponent,
} = require('./androidResources.js');

// It declares no accessibilityEventTypes: the service subscribes only while it holds a capture.
const SERVICE_CONFIGURATION = {
  'xmlns:android': 'http://schemas.android.com/apk/res/android',
  'android:description': '@string/bubble_service_description',
  'android:accessibilityFeedbackType': 'feedbackVisual',
  'android:accessibilityFlags': 'flagRetrieveInteractiveWindows|flagIncludeNotImportantViews',
  'android:canRetrieveWindowContent': 'true',
  'android:canTakeScreenshot': 'true',
  'android:isAccessibilityTool': 'false',
};

/** Declares the accessibility service that reads the screen and shows the bubble. */
module.exports = function withBubbleService(config) {
  config = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.SYSTEM_ALERT_WINDOW',
  ]);
  config = withAndroidFiles(config, {
    'main/res/xml/bubble_service.xml': { 'accessibility-service': { $: SERVICE_CONFIGURATION } },
  });
  config = withLocalizedStrings(config, 'bubble', ({ service }) => ({
    bubble_service_label: service.label,
    bubble_service_description: service.description,
  }));
  return withManifestComponent(config, 'service', {
    $: {
      'android:name': 'app.tapglot.nativemodule.bubble.BubbleService',
      'android:label': '@string/bubble_service_label',
      'android:permission': 'android.permission.BIND_ACCESSIBILITY_SERVICE',
      'android:exported': 'true',
    },
    'intent-filter': [
      { action: [{ $: { 'android:name': 'android.accessibilityservice.AccessibilityService' } }] },
    ],
    'meta-data': [
      {
        $: {
          'android:name': 'android.accessibilityservice',
          'android:resource': '@xml/bubble_service',
        },
      },
    ],
  });
};
