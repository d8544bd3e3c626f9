// App Store Connect refuses an extension without a privacy manifest (ITMS-91053), and expo-sharing
// gives its own none. Mods run in reverse order, so list this plugin before expo-sharing.
const { copyFileSync } = require('node:fs');
const path = require('node:path');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const EXTENSION = 'expo-sharing-extension';
const MANIFEST = 'PrivacyInfo.xcprivacy';

// The usual helper looks for a phase by its name, misses the extension's, and takes the app's.
function addToExtension({ project, file }) {
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, EXTENSION);
  const resourcePhases = project.hash.project.objects.PBXResourcesBuildPhase;
  const phase = target.buildPhases.map(({ value }) => resourcePhases[value]).find(Boolean);
  project.addToPbxFileReferenceSection(file);
  project.addToPbxBuildFileSection(file);
  phase.files.push({ value: file.uuid, comment: `${MANIFEST} in Resources` });
}

module.exports = function withSharePrivacyManifest(appConfig) {
  return withXcodeProject(appConfig, (config) => {
    const folder = path.join(config.modRequest.platformProjectRoot, EXTENSION);
    copyFileSync(require.resolve(`./${MANIFEST}`), path.join(folder, MANIFEST));
    IOSConfig.XcodeUtils.addFileToGroupAndLink({
      filepath: MANIFEST,
      groupName: EXTENSION,
      project: config.modResults,
      addFileToProject: addToExtension,
    });
    return config;
  });
};
