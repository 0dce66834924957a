import { COLLECTIONS } from '../../src/api/sync';
import { buildUsage, buildUser } from './builders';

const TEST_PASSWORD = 'correct horse battery';

/** What FakeServer holds for one user. Each write is announced on the user's sockets. */
export class FakeAccount {
  sockets = new Set();
  tokens = new Set();
  /** The error code by record id, for writes that the server rejects. */
  rejectionCodes = new Map();
  pageSize = 2000;
  feedUrl = 'https://api.example.com/feed/first.ics';
  #version = 0;
  /** `{ record, version }` by id; the record of a purged id is null. */
  #tables = Object.fromEntries(COLLECTIONS.map(collection => [collection, new Map()]));

  constructor({ user, usage, password = TEST_PASSWORD } = {}) {
    this.user = buildUser(user);
    this.usage = buildUsage({ tier: this.user.tier, ...usage });
    this.password = password;
  }

  publish(topic) {
    this.sockets.forEach(socket => socket.receive({ type: 'changed', topic }));
  }

  updateUser(changes) {
    this.user = { ...this.user, ...changes };
    this.publish('account');
  }

  setUsage(usedCounts) {
    this.usage = buildUsage({ tier: this.user.tier, ...usedCounts });
    this.publish('usage');
  }

  endSessions() {
    this.tokens.clear();
    this.sockets.forEach(socket => socket.endSession());
  }

  /** Returns the stored records, deleted ones included. */
  listRecords(collection) {
    return [...this.#tables[collection].values()].flatMap(({ record }) => record ?? []);
  }

  /** Stores records whatever their stamps, as the server's own writes do. */
  putRecords(collection, records) {
    records.forEach(record => this.#putRow(collection, record.id, record));
    if (records.length > 0) {
      this.publish(collection);
    }
  }

  purgeRecord(collection, id) {
    this.#putRow(collection, id, null);
    this.rejectionCodes.set(id, 'purged');
  }

  pullRecords(collection, cursor) {
    const rows = [...this.#tables[collection].values()].filter(row => row.version > cursor);
    const pageRows = rows.slice(0, this.pageSize);
    return {
      records: pageRows.flatMap(({ record }) => record ?? []),
      purgedIds: pageRows.filter(({ record }) => !record).map(({ id }) => id),
      cursor: pageRows.at(-1)?.version ?? cursor,
      hasMore: rows.length > pageRows.length,
    };
  }

  pushRecords(collection, records) {
    const getStoredRecord = ({ id }) => this.#tables[collection].get(id)?.record;
    const isRejected = ({ id }) => this.rejectionCodes.has(id);
    const validRecords = records.filter(record => !isRejected(record));
    this.putRecords(
      collection,
      validRecords.filter(record => record.updatedAt > (getStoredRecord(record)?.updatedAt ?? '')),
    );
    return {
      records: validRecords.map(getStoredRecord),
      rejected: records.filter(isRejected).map(({ id }) => ({
        id,
        code: this.rejectionCodes.get(id),
        message: 'The record is rejected',
      })),
    };
  }

  #putRow(collection, id, record) {
    this.#version += 1;
    // Deleting first keeps the map in version order.
    this.#tables[collection].delete(id);
    this.#tables[collection].set(id, { id, record, version: this.#version });
  }
}
