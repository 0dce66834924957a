/**
 * An immutable hash table of a collection's entries, so that an edit copies, and a comparison
 * visits, one small bucket however many records there are.
 *
 * @typedef {{ record: { id: string }, isUnsent: boolean }} Entry
 * @typedef {Map<string, Entry>[]} Buckets
 */

const BUCKET_COUNT = 256;
const HASH_MODULUS = 1_000_003;

/** @type {Buckets} */
export const EMPTY_BUCKETS = new Array(BUCKET_COUNT).fill(new Map());

function getBucketIndex(id) {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash % BUCKET_COUNT;
}

export function getEntry(buckets, id) {
  return buckets[getBucketIndex(id)].get(id);
}

/**
 * Returns buckets with the updates applied.
 * @param {[id: string, entry: Entry | undefined][]} updates An undefined entry removes the id.
 */
export function setEntries(buckets, updates) {
  if (updates.length === 0) {
    return buckets;
  }
  const nextBuckets = buckets.slice();
  for (const [id, entry] of updates) {
    const index = getBucketIndex(id);
    if (nextBuckets[index] === buckets[index]) {
      nextBuckets[index] = new Map(buckets[index]);
    }
    if (entry) {
      nextBuckets[index].set(id, entry);
    } else {
      nextBuckets[index].delete(id);
    }
  }
  return nextBuckets;
}

/** @returns {{ id: string, previous?: Entry, next?: Entry }[]} */
export function listEntryChanges(previousBuckets, nextBuckets) {
  const changes = [];
  if (previousBuckets === nextBuckets) {
    return changes;
  }
  nextBuckets.forEach((nextBucket, index) => {
    const previousBucket = previousBuckets[index];
    if (previousBucket === nextBucket) {
      return;
    }
    nextBucket.forEach((next, id) => {
      const previous = previousBucket.get(id);
      if (previous !== next) {
        changes.push({ id, previous, next });
      }
    });
    previousBucket.forEach((previous, id) => {
      if (!nextBucket.has(id)) {
        changes.push({ id, previous });
      }
    });
  });
  return changes;
}
