import deburr from 'lodash/deburr';
import partition from 'lodash/partition';

export interface SearchOption<Value = string> {
  value: Value;
  label: string;
  caption?: string;
  /** Other text that finds the option, such as former names. */
  keywords?: string;
}

/** Ignores case, accents and punctuation. */
function normalizeText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’.]/g, '')
    .replace(/[\s/_,()&-]+/g, ' ')
    .trim();
}

/** Matches each word of `query` against word starts. Labels that start with `query` come first. */
export function searchOptions<Value>(
  options: readonly SearchOption<Value>[],
  query: string
): SearchOption<Value>[] {
  const normalizedQuery = normalizeText(query);
  const words = normalizedQuery.split(' ');
  const matches = options.filter(({ label, caption = '', keywords = '' }) => {
    const text = ` ${normalizeText(`${label} ${caption} ${keywords}`)}`;
    return words.every((word) => text.includes(` ${word}`));
  });
  return partition(matches, ({ label }) => normalizeText(label).startsWith(normalizedQuery)).flat();
}
