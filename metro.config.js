const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Keeps the Python environment and the dev server's data out of the watcher.
  resolver: { blockList: /[/\\](\.venv|\.data)[/\\]/ },
});

// Adds debug ids for source maps and omits Sentry's browser-only packages.
module.exports = withSentryConfig(config, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
