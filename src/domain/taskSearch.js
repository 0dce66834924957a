const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Letters and punctuation that Unicode decomposition does not reduce to ASCII. */
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

const searchTextsByTask = new WeakMap();

function normalizeText(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character]);
}

function getSearchText(task) {
  let searchText = searchTextsByTask.get(task);
  if (searchText === undefined) {
    searchText = normalizeText(`${task.title}\n${task.notes ?? ''}`);
    searchTextsByTask.set(task, searchText);
  }
  return searchText;
}

/** Returns the tasks whose title or notes contain every word of query, ignoring case and accents. */
export function searchTasks(tasks, query) {
  const words = normalizeText(query).trim().split(/\s+/);
  return tasks.filter(task => {
    const searchText = getSearchText(task);
    return words.every(word => searchText.includes(word));
  });
}
