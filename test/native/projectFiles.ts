import fs from 'node:fs';
import path from 'node:path';

import {DOMParser} from '@xmldom/xmldom';
import plist from 'plist';

export function resolveProjectPath(relativePath) {
  return path.resolve(__dirname, '../..', relativePath);
}

export function readText(relativePath) {
  return fs.readFileSync(resolveProjectPath(relativePath), 'utf8');
}

export function readPlist(relativePath) {
  return plist.parse(readText(relativePath));
}

export function readXml(relativePath) {
  return new DOMParser().parseFromString(readText(relativePath), 'text/xml');
}

/** Returns the attributes of each `tagName` element under `parent`, without namespace prefixes. */
export function listAttributes(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName), element =>
    Object.fromEntries(Array.from(element.attributes, ({localName, value}) => [localName, value])),
  );
}
