import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  IOSConfig,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { INTENT_STRINGS } from './ios-strings';

function stringsFile(table: Record<string, string>, language: string): string {
  return Object.entries(table)
    .map(
      ([english, spanish]) =>
        `"${english}" = "${language === 'es' ? spanish : english}";\n`
    )
    .join('');
}

/** Siri finds App Shortcuts only in the app's own target, never in a pod. */
export const withAppIntents: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const project = mod.modResults;
    const app = IOSConfig.XcodeUtils.getProjectName(projectRoot);

    const sources = path.join(projectRoot, 'native/ios');
    for (const name of readdirSync(sources)) {
      IOSConfig.XcodeProjectFile.createBuildSourceFile({
        project,
        nativeProjectRoot: platformProjectRoot,
        filePath: path.join(app, name),
        fileContents: readFileSync(path.join(sources, name), 'utf8'),
        overwrite: true,
      });
    }

    // Beside the InfoPlist.strings that Expo writes, and linked the same way.
    for (const language of ['en', 'es']) {
      const groupName = `${app}/Supporting/${language}.lproj`;
      const folder = path.join(platformProjectRoot, groupName);
      mkdirSync(folder, { recursive: true });
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      project.addKnownRegion(language);
      for (const [name, table] of Object.entries(INTENT_STRINGS)) {
        writeFileSync(
          path.join(folder, `${name}.strings`),
          stringsFile(table, language)
        );
        IOSConfig.XcodeUtils.addResourceFileToGroup({
          filepath: `${language}.lproj/${name}.strings`,
          groupName,
          project,
          isBuildFile: true,
        });
      }
    }
    return mod;
  });
