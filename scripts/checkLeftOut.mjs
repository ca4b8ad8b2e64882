import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';

import leftOut from './leftOut.js';

const { UNUSED, isUnused, locate } = leftOut;

const COMMENT = /\/\*[\s\S]*?\*\/|^\s*\/\/.*/gm;
const RE_EXPORT = /export\s+(\*(?:\s+as\s+\w+)?|\{[^}]*\})\s*from\s*['"](.+?)['"]/g;
const DECLARED =
  /export\s+(?:(?:async\s+)?(?:const|let|class|function|enum)\s+([\w$]+)|(\{[^}]*\})(?!\s*from))/g;
const IMPORT = /import\s+(?!type\s)([^'";]*?)\s*from\s*['"](.+?)['"]/g;
const REQUIRE = /([\w$]+|\{[^{}]*\})\s*=\s*(?:require|await import)\(['"](.+?)['"]/g;
const MEMBER = /([\w$]+)[?!]?\.(?=([\w$]+))/g;

const withoutComments = (text) => text.replace(COMMENT, '');
const found = (text, pattern) => [...text.matchAll(pattern)];

/** `{ a, b as c, type D }` gives a and c. */
const namesIn = (clause) =>
  clause
    .replace(/[{}]/g, '')
    .split(',')
    .map((each) => each.trim())
    .filter((each) => each && !each.startsWith('type '))
    .map((each) => each.split(/\s+/).at(-1));

function reExported(path, [, clause, specifier]) {
  if (clause !== '*') return namesIn(clause);
  const target = ['', '.ts', '.tsx', '.js', '/index.ts', '/index.js']
    .map((ending) => join(dirname(path), specifier + ending))
    .find((each) => existsSync(each) && statSync(each).isFile());
  const text = withoutComments(readFileSync(target, 'utf8'));
  return [
    ...found(text, DECLARED).flatMap(([, name, list]) => name ?? namesIn(list)),
    ...found(text, RE_EXPORT).flatMap((statement) => reExported(target, statement)),
  ];
}

/** Every name that a bundled file imports from a library, or reads off something imported from it. */
function namesTaken(files, library) {
  const imported = new Set(
    files.flatMap(({ path, text }) =>
      [IMPORT, REQUIRE]
        .flatMap((pattern) => found(text, pattern))
        .filter(([, , from]) =>
          from.startsWith('.') ? locate(path).library === library : from.startsWith(library),
        )
        .flatMap(([, clause]) => clause.match(/[\w$]+/g) ?? []),
    ),
  );
  const members = files.flatMap(({ text }) => found(text, MEMBER).filter(([, owner]) => imported.has(owner)));
  return new Set([...imported, ...members.map(([, , name]) => name)]);
}

/** Fails if a file in a bundle's source map takes a name from a module that leftOut.js calls unused. */
export function checkLeftOut({ sources, sourcesContent }) {
  const files = sources.map((path, index) => ({
    path: path.replace(/.*?(?=node_modules\/)/, ''),
    text: withoutComments(sourcesContent[index] ?? ''),
  }));
  const faults = Object.keys(UNUSED).flatMap((library) => {
    const taken = namesTaken(files, library);
    return files
      .filter(({ path }) => locate(path).library === library)
      .flatMap(({ path, text }) => {
        const isEmptied = ([, , specifier]) => isUnused(path, specifier);
        return [
          ...found(text, IMPORT)
            .filter(isEmptied)
            .flatMap(([, clause]) => namesIn(clause)),
          ...found(text, RE_EXPORT)
            .filter(isEmptied)
            .flatMap((statement) => reExported(path, statement))
            .filter((name) => taken.has(name)),
        ].map((name) => `${name} in ${path}`);
      });
  });
  assert.ok(faults.length === 0, `Used, but listed in scripts/leftOut.js:\n${faults.join('\n')}`);
}
