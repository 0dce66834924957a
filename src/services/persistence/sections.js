import { COLLECTIONS } from '../../api/sync';
import { EMPTY_BUCKETS, listEntryChanges, setEntries } from '../../store/buckets';

/**
 * A part of the state that is stored as one small header and a table of rows.
 *
 * @typedef {object} Section
 * @property {string} name
 * @property {(state: object) => object} selectValue
 * @property {(value: object) => object} getHeader
 * @property {(previous: object | undefined, next: object) => [string, unknown][]} listChangedRows
 * @property {(stored: { header: object, rows: [string, unknown][], isCorrupt: boolean }) => object} buildValue
 */

/** The slice's `byId` object, if it has one, is stored as rows and may grow without bound. */
function defineSliceSection(name, getHeader = slice => ({ ...slice, byId: undefined })) {
  return {
    name,
    selectValue: state => state[name],
    getHeader,
    listChangedRows({ byId: previousRows = {} } = {}, { byId: nextRows = {} }) {
      const ids = previousRows === nextRows ? [] : Object.keys({ ...previousRows, ...nextRows });
      return ids.filter(id => previousRows[id] !== nextRows[id]).map(id => [id, nextRows[id]]);
    },
    buildValue: ({ header, rows }) =>
      rows.length > 0 ? { ...header, byId: Object.fromEntries(rows) } : header,
  };
}

function defineCollectionSection(name) {
  return {
    name,
    selectValue: state => state.records[name],
    getHeader: ({ cursor, hasLoaded }) => ({ cursor, hasLoaded }),
    listChangedRows: (previous, next) =>
      listEntryChanges(previous?.buckets ?? EMPTY_BUCKETS, next.buckets).map(change => [
        change.id,
        change.next,
      ]),
    buildValue: ({ header, rows, isCorrupt }) => ({
      buckets: setEntries(EMPTY_BUCKETS, rows),
      cursor: null,
      hasLoaded: false,
      // Without its cursor, the next pull fetches the records of a corrupt page again.
      ...(isCorrupt ? {} : header),
    }),
  };
}

/** @type {Section[]} */
export const DEVICE_SECTIONS = [defineSliceSection('preferences')];

/** @type {Section[]} */
export const USER_SECTIONS = [
  defineSliceSection('session', ({ user }) => ({ user })),
  defineSliceSection('sync', ({ clockOffsetMs, hasLostData }) => ({ clockOffsetMs, hasLostData })),
  ...['alerts', 'captures', 'research', 'usage'].map(name => defineSliceSection(name)),
  ...COLLECTIONS.map(defineCollectionSection),
];
