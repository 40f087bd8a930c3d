import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

/** `filePath` is absolute or relative to the project directory. */
export function resolvePath(filePath: string) {
  return path.resolve(PROJECT_DIRECTORY, filePath);
}

export function readText(filePath: string) {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function readJson(filePath: string) {
  return JSON.parse(readText(filePath));
}

export function readPlist(filePath: string) {
  return plist.parse(readText(filePath));
}

/** Throws if the file is not well-formed. */
export function readXml(filePath: string) {
  const parser = new DOMParser({
    errorHandler: (_level, message) => {
      throw new Error(`${filePath}: ${message}`);
    },
  });
  return parser.parseFromString(readText(filePath), 'text/xml');
}

/** Returns the attributes of each `tagName` element, keyed by name. */
export function readElements(filePath: string, tagName: string) {
  return Array.from(
    readXml(filePath).getElementsByTagName(tagName),
    (element) =>
      Object.fromEntries(
        Array.from(element.attributes, ({ name, value }) => [name, value]),
      ),
  );
}

/** Searches recursively. Each result starts with `directory`. */
export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(resolvePath(directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => pattern.test(filePath));
}

export interface AutolinkedLibrary {
  name: string;
  root: string;
  platforms: {
    android: { sourceDir: string } | null;
    ios: { podspecPath: string } | null;
  };
}

/** Runs the command that Gradle and CocoaPods use to find native libraries. */
export function listAutolinkedLibraries(): AutolinkedLibrary[] {
  const output = execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'config'],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
    },
  );
  return Object.values(JSON.parse(output).dependencies);
}
