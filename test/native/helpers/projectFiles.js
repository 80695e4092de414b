import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';
import xcode from 'xcode';

export function resolveProjectPath(...segments) {
  return path.resolve(__dirname, '../../..', ...segments);
}

export function readText(filePath) {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

export function readXmlElements(filePath, tagName) {
  const xml = new DOMParser().parseFromString(readText(filePath), 'text/xml');
  return Array.from(xml.getElementsByTagName(tagName));
}

/** Returns the Xcode project's objects, grouped by type and keyed by id. */
function readXcodeObjects() {
  const projectPath = resolveProjectPath(
    'ios/Alphapea.xcodeproj/project.pbxproj',
  );
  return xcode.project(projectPath).parseSync().hash.project.objects;
}

function removeQuotes(value) {
  return String(value).replaceAll('"', '');
}

/** Returns the absolute paths of the files that Xcode copies into the app. */
export function listIosResourcePaths() {
  const objects = readXcodeObjects();
  const [resourcesPhase] = Object.values(objects.PBXResourcesBuildPhase);
  return resourcesPhase.files.map(({ value: buildFileId }) => {
    const { fileRef } = objects.PBXBuildFile[buildFileId];
    const filePath = removeQuotes(objects.PBXFileReference[fileRef].path);
    return resolveProjectPath('ios', filePath);
  });
}

/** Returns the value of settingName in each configuration that defines it. */
export function listIosSettingValues(settingName) {
  return Object.values(readXcodeObjects().XCBuildConfiguration)
    .map(configuration => configuration.buildSettings?.[settingName])
    .filter(value => value !== undefined)
    .map(removeQuotes);
}
