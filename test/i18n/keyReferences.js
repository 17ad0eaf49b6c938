// Finds translation keys in src/. Regular expressions suffice, because Prettier formats the code.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_DIRECTORY = join(__dirname, '../../src');
const SUBSTITUTION = /\$\{[^}]+\}/g;
const KEY_LITERAL = /['"`]((?:[\w.:]|\$\{[^}]+\})+)['"`]/g;
// Matches useTranslation('namespace', { keyPrefix: 'a.b' }) and getFixedT(null, 'namespace', 'a.b').
const SCOPE_CALL = new RegExp(
  String.raw`(?:useTranslation\(|getFixedT\(null, )(?:'(\w+)')?(?:, (?:\{\s+keyPrefix: )?${KEY_LITERAL.source})?`,
  'g',
);
// Matches t('key') and t(condition ? 'key' : 'otherKey').
const TRANSLATE_CALL = new RegExp(
  String.raw`\bt\(\s*(?:[^,()]+\s\? ${KEY_LITERAL.source}\s+: )?${KEY_LITERAL.source}`,
  'g',
);

const sourceFiles = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((path) => path.endsWith('.js') && !path.includes('generated'))
  .map((path) => ({ path, code: readFileSync(join(SOURCE_DIRECTORY, path), 'utf8') }));

/** Returns what the file's `t` functions prepend to a key, such as "alerts:keywords.". */
function listKeyPrefixes(code) {
  const prefixes = [...code.matchAll(SCOPE_CALL)].map(([, namespace = 'common', keyPrefix]) =>
    keyPrefix ? `${namespace}:${keyPrefix}.` : `${namespace}:`,
  );
  return prefixes.length > 0 ? prefixes : ['common:'];
}

/** Converts `literal` to a pattern for "namespace:key". Each `${…}` matches one key segment. */
function buildKeyPattern(literal, keyPrefixes) {
  const prefix = literal.includes(':') ? '' : `(${keyPrefixes.join('|')})`;
  return `${prefix}${literal}`
    .replace(SUBSTITUTION, String.raw`\w+`)
    .replaceAll('.', String.raw`\.`);
}

/** Returns the literal first argument of each `t` call, with a pattern for the keys it can name. */
export function listTranslateCalls() {
  return sourceFiles.flatMap(({ path, code }) => {
    const keyPrefixes = listKeyPrefixes(code);
    return [...code.matchAll(TRANSLATE_CALL)]
      .flatMap(([, ...literals]) => literals.filter(Boolean))
      .filter((literal) => !literal.startsWith('$'))
      .map((literal) => ({
        path,
        literal,
        pattern: new RegExp(`^${buildKeyPattern(literal, keyPrefixes)}$`),
      }));
  });
}

/**
 * Returns a pattern for every key that a string literal can name, since keys also reach `t` through
 * variables. A literal with a namespace, such as "orders:sheet", names all the keys below it.
 */
export function buildReferencedKeyPattern() {
  const patterns = sourceFiles.flatMap(({ code }) => {
    const keyPrefixes = listKeyPrefixes(code);
    return [...code.matchAll(KEY_LITERAL)]
      .map(([, literal]) => literal)
      .filter((literal) => /\w/.test(literal.replace(SUBSTITUTION, '')))
      .map((literal) => {
        const descendants = /^\w+:[\w.]+$/.test(literal) ? String.raw`(\..+)?` : '';
        return buildKeyPattern(literal, keyPrefixes) + descendants;
      });
  });
  return new RegExp(`^(${[...new Set(patterns)].join('|')})$`);
}
