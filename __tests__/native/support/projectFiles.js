import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

export const IOS_DIRECTORY = 'ios/VoiceDo';
export const ANDROID_DIRECTORY = 'android/app/src/main';

export function resolvePath(relativePath) {
  return path.join(ROOT_DIRECTORY, relativePath);
}

export function readFile(relativePath) {
  return readFileSync(resolvePath(relativePath), 'utf8');
}

/** Returns the project-relative paths under directory that match pattern, sorted. */
export function listFiles(directory, pattern) {
  return readdirSync(resolvePath(directory), { recursive: true })
    .map(entry => `${directory}/${entry}`)
    .filter(filePath => pattern.test(filePath))
    .sort();
}

/** Returns the first capture group of every match, sorted and without duplicates. */
export function listCaptures(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();
}
