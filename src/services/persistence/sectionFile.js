import { createPagedTable } from './pagedTable';

/** Returns the result of parse, or null if text is missing or corrupt. */
function parseOrNull(text, parse) {
  try {
    return parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function parsePage(rows) {
  return Array.isArray(rows) ? new Map(rows) : null;
}

/**
 * Tracks the stored form of one section: the key `<keyPrefix><name>` holds its header, and
 * `<keyPrefix><name>/<index>` each page.
 *
 * @param {import('./sections').Section} section
 * @param {Record<string, string>} storedTexts Everything in storage, by key.
 */
export function openSectionFile(section, keyPrefix, storedTexts) {
  const headerKey = keyPrefix + section.name;
  const getPageKey = index => `${headerKey}/${index}`;
  const pageKeys = Object.keys(storedTexts).filter(key => key.startsWith(`${headerKey}/`));
  const pageCount = Math.max(0, ...pageKeys.map(key => Number(key.split('/').pop()) + 1));
  const storedPages = Array.from({ length: pageCount }, (_, index) =>
    parseOrNull(storedTexts[getPageKey(index)], parsePage),
  );
  const header = parseOrNull(storedTexts[headerKey], value => value);
  const isCorrupt = storedPages.includes(null) || (headerKey in storedTexts && header === null);

  const pages = storedPages.map(page => page ?? new Map());
  const rows = pages.flatMap(page => [...page]);
  const storedValue = section.buildValue({ header: header ?? {}, rows, isCorrupt });
  const table = createPagedTable(pages);
  storedPages.forEach((page, index) => page === null && table.markDirty(index));

  let stagedValue = storedValue;
  let stagedHeaderText = storedTexts[headerKey];
  let savedHeaderText = stagedHeaderText;

  /** Returns the `[key, text]` pairs that make storage match state. */
  function listWrites(state) {
    const value = section.selectValue(state);
    if (value !== stagedValue || isCorrupt) {
      section.listChangedRows(stagedValue, value).forEach(([id, row]) => table.setRow(id, row));
      stagedHeaderText = JSON.stringify(section.getHeader(value));
      stagedValue = value;
    }
    const writes = table.serializeDirtyPages().map(([index, text]) => [getPageKey(index), text]);
    return stagedHeaderText === savedHeaderText
      ? writes
      : [...writes, [headerKey, stagedHeaderText]];
  }

  function markSaved() {
    table.markSaved();
    savedHeaderText = stagedHeaderText;
  }

  return { name: section.name, storedValue, isCorrupt, listWrites, markSaved };
}
