const { withAppBuildGradle } = require('expo/config-plugins');

const APPLY_STATEMENT = "apply from: '../../plugins/releaseSigning.gradle'";
/** The template's `release` build type, up to and including its use of the debug key. */
const DEBUG_KEY_PATTERN = /(\brelease \{\n)(?: *\/\/.*\n)* *signingConfig signingConfigs\.debug\n/;

function replaceDebugKey(buildGradle) {
  // A prebuild without --clean passes its own earlier output.
  if (buildGradle.includes(APPLY_STATEMENT)) return buildGradle;
  if (!DEBUG_KEY_PATTERN.test(buildGradle)) {
    throw new Error(`android/app/build.gradle does not match ${DEBUG_KEY_PATTERN}.`);
  }
  return `${buildGradle.replace(DEBUG_KEY_PATTERN, '$1')}\n${APPLY_STATEMENT}\n`;
}

/** Signs Android releases through releaseSigning.gradle instead of with the template's debug key. */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    gradleConfig.modResults.contents = replaceDebugKey(gradleConfig.modResults.contents);
    return gradleConfig;
  });
};
