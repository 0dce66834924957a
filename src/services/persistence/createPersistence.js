import { COLLECTIONS } from '../../api/sync';
import { selectSessionStatus, selectUser } from '../../store/session';
import { createSerialQueue } from '../serialQueue';
import { openSectionFile } from './sectionFile';
import { DEVICE_SECTIONS, USER_SECTIONS } from './sections';

const FORMAT_VERSION = 1;
const DEVICE_PREFIX = `v${FORMAT_VERSION}/device/`;
const USER_PREFIX = `v${FORMAT_VERSION}/user/`;

/** Holds the id of the user whose data is stored. Without it, that data is the rest of a wipe. */
const OWNER_KEY = `v${FORMAT_VERSION}/owner`;

/** Older Android versions allow 999 parameters in one SQLite statement. */
const MAX_KEYS_PER_CALL = 500;

function splitKeys(keys) {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

function openFiles(sections, keyPrefix, storedTexts) {
  return sections.map(section => openSectionFile(section, keyPrefix, storedTexts));
}

function buildStoredState(deviceFiles, userFiles, ownerId) {
  const state = { records: {} };
  for (const { name, storedValue } of [...deviceFiles, ...userFiles]) {
    const parent = COLLECTIONS.includes(name) ? state.records : state;
    parent[name] = storedValue;
  }
  if (userFiles.some(file => file.isCorrupt)) {
    state.sync = { ...state.sync, hasLostData: true };
  }
  // If the account itself was corrupt, its id keeps the data for the same user's next sign-in.
  state.session = { user: state.session.user ?? (ownerId ? { id: ownerId } : null) };
  return state;
}

/**
 * Stores the persistent parts of the state. Each save is one `setMany`, which is a transaction, so
 * a cursor is never stored ahead of its records.
 *
 * @param {import('../../adapters/device').Storage} storage
 */
export function createPersistence(storage) {
  const queue = createSerialQueue();
  let deviceFiles;
  let userFiles;
  /** The user whose data userFiles track: null for none, undefined while a wipe is due. */
  let ownerId;
  let isOwnerSaved = false;

  async function loadState() {
    const keyGroups = splitKeys(await storage.getAllKeys());
    const textGroups = await Promise.all(keyGroups.map(keys => storage.getMany(keys)));
    const storedTexts = Object.assign({}, ...textGroups);
    ownerId = storedTexts[OWNER_KEY];
    isOwnerSaved = ownerId !== undefined;
    deviceFiles = openFiles(DEVICE_SECTIONS, DEVICE_PREFIX, storedTexts);
    userFiles = openFiles(USER_SECTIONS, USER_PREFIX, isOwnerSaved ? storedTexts : {});
    return buildStoredState(deviceFiles, userFiles, ownerId);
  }

  async function deleteUserData() {
    ownerId = undefined;
    isOwnerSaved = false;
    await storage.removeItem(OWNER_KEY);
    const userKeys = (await storage.getAllKeys()).filter(key => key.startsWith(USER_PREFIX));
    await Promise.all(splitKeys(userKeys).map(keys => storage.removeMany(keys)));
    userFiles = openFiles(USER_SECTIONS, USER_PREFIX, {});
  }

  async function writeChanges(state) {
    if (selectSessionStatus(state) === 'restoring') {
      throw new Error('The state cannot be saved before it is restored');
    }
    const userId = selectUser(state)?.id ?? null;
    if (userId !== ownerId) {
      await deleteUserData();
      ownerId = userId;
    }
    const files = userId ? [...deviceFiles, ...userFiles] : deviceFiles;
    const writes = files.flatMap(file => file.listWrites(state));
    if (userId && !isOwnerSaved) {
      writes.push([OWNER_KEY, userId]);
    }
    if (writes.length > 0) {
      await storage.setMany(Object.fromEntries(writes));
      files.forEach(file => file.markSaved());
      isOwnerSaved = userId !== null;
    }
  }

  return { loadState, saveState: getState => queue.enqueue(() => writeChanges(getState())) };
}
