const MAX_PAGE_ROW_COUNT = 50;
const MAX_PAGE_LENGTH = 64_000;

/**
 * Packs rows into pages of bounded size, one storage value each, so that a launch reads few keys
 * and a changed row rewrites only its page. A page is a JSON array of `[id, row]`.
 *
 * @param {Map<string, unknown>[]} pages The stored pages by index.
 */
export function createPagedTable(pages) {
  const pageIndexById = new Map();
  const dirtyIndexes = new Set();
  let openIndex = 0;
  pages.forEach((page, index) => page.forEach((row, id) => pageIndexById.set(id, index)));

  function findOpenIndex() {
    const hasRoom = page => page?.size < MAX_PAGE_ROW_COUNT;
    if (!hasRoom(pages[openIndex])) {
      const index = pages.findIndex(hasRoom);
      openIndex = index === -1 ? pages.push(new Map()) - 1 : index;
    }
    return openIndex;
  }

  function putRow(index, id, row) {
    pages[index].set(id, row);
    pageIndexById.set(id, index);
    dirtyIndexes.add(index);
  }

  /** Sets the row of id; an undefined row removes it. */
  function setRow(id, row) {
    const index = pageIndexById.get(id);
    if (row !== undefined) {
      putRow(index ?? findOpenIndex(), id, row);
    } else if (index !== undefined) {
      pages[index].delete(id);
      pageIndexById.delete(id);
      dirtyIndexes.add(index);
    }
  }

  /** Moves half of the rows to a new page until the page fits, or holds a single row. */
  function serializePage(index) {
    const rows = [...pages[index]];
    const text = JSON.stringify(rows);
    if (text.length <= MAX_PAGE_LENGTH || rows.length === 1) {
      return text;
    }
    const newIndex = pages.push(new Map()) - 1;
    for (const [id, row] of rows.slice(Math.ceil(rows.length / 2))) {
      pages[index].delete(id);
      putRow(newIndex, id, row);
    }
    return serializePage(index);
  }

  /** Returns `[index, text]` for each page that changed since the last call of markSaved. */
  function serializeDirtyPages() {
    const serializedPages = [];
    // A split adds its new page to the set, and the iteration then reaches it.
    for (const index of dirtyIndexes) {
      serializedPages.push([index, serializePage(index)]);
    }
    return serializedPages;
  }

  return {
    setRow,
    serializeDirtyPages,
    markDirty: index => dirtyIndexes.add(index),
    markSaved: () => dirtyIndexes.clear(),
  };
}
