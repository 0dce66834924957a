/** Returns text on one line, without outer spaces. */
export function normalizeTitle(text) {
  return text.replace(/\s+/g, ' ').trim();
}

export function normalizeNotes(text) {
  return text.trim() || null;
}

/** Returns a title of at most maxTitleLength characters. If text is longer, notes has all of it. */
export function splitTaskText(text, maxTitleLength) {
  const characters = [...normalizeTitle(text)];
  if (characters.length <= maxTitleLength) {
    return { title: characters.join(''), notes: null };
  }
  return { title: `${characters.slice(0, maxTitleLength - 1).join('')}…`, notes: text.trim() };
}
