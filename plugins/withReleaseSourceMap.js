const { withXcodeProject } = require('expo/config-plugins');

/**
 * Makes a Release build write ios/main.jsbundle.map. Without `SOURCEMAP_FILE`, Hermes puts its
 * debug information into the bytecode that ships.
 */
module.exports = function withReleaseSourceMap(config) {
  return withXcodeProject(config, (projectConfig) => {
    projectConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(PROJECT_DIR)/main.jsbundle.map"',
      'Release',
    );
    return projectConfig;
  });
};
