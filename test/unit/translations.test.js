import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import en from '../../src/localization/en.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX = /_(one|other)$/;
// A string or template literal that starts with a top-level key of en.json.
const KEY_LITERAL = new RegExp(
  `['\`]((?:${Object.keys(en).join('|')})\\.[^'\`\\s]+)['\`]`,
  'g',
);

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name.replace(PLURAL_SUFFIX, '')
      : listKeys(value, `${prefix}${name}.`),
  );
}

function listKeyLiterals() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /\.jsx?$/.test(fileName))
    .map(fileName =>
      readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .flatMap(source => [...source.matchAll(KEY_LITERAL)])
    .map(match => match[1]);
}

/** A placeholder in a template literal matches any one segment of `key`. */
function isKeyMatching(key, literal) {
  const pattern = literal.replace(/\$\{.+?\}/g, '\\w+');
  return new RegExp(`^${pattern}$`).test(key);
}

const keys = listKeys(en);
const literals = listKeyLiterals();

test('every key in en.json is used by the source', () => {
  const unusedKeys = keys.filter(
    key => !literals.some(literal => isKeyMatching(key, literal)),
  );

  expect(unusedKeys).toEqual([]);
});

test('every key in the source is in en.json', () => {
  const missingKeys = literals.filter(
    literal => !keys.some(key => isKeyMatching(key, literal)),
  );

  expect(missingKeys).toEqual([]);
});
