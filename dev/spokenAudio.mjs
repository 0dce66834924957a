/**
 * Writes and reads .m4a files of silent AAC audio whose comment tag holds the words that
 * FakeRecorder "heard".
 */

const COMMENT_PREFIX = 'Spoken words: ';
const SAMPLE_RATE = 8000;
const SAMPLES_PER_FRAME = 1024;
const SILENT_AAC_FRAME = [0x00, 0xc8, 0x00, 0x80, 0x23, 0x80];
const AAC_LC_MONO_8_KHZ = [0x15, 0x88];
const BOX_HEADER_SIZE = 8;

/** The boxes that lead to the comment, each with the byte count that precedes its content. */
const COMMENT_PATH = [
  ['moov', 0],
  ['udta', 0],
  ['meta', 4],
  ['ilst', 0],
  ['©cmt', 0],
  ['data', 8],
];

const encodeType = type => [...type].map(character => character.charCodeAt(0));
const encodeUint16s = (...values) =>
  values.flatMap(value => [Math.floor(value / 256), value % 256]);
const encodeUint32s = (...values) =>
  values.flatMap(value => encodeUint16s(Math.floor(value / 65536), value % 65536));
const createZeros = count => new Array(count).fill(0);

const IDENTITY_MATRIX = encodeUint32s(0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000);

function createBox(type, ...parts) {
  const content = parts.flat();
  return [...encodeUint32s(BOX_HEADER_SIZE + content.length), ...encodeType(type), ...content];
}

function createDescriptor(tag, ...parts) {
  const content = parts.flat();
  return [tag, content.length, ...content];
}

function createHandlerBox(handlerType) {
  return createBox('hdlr', createZeros(8), encodeType(handlerType), createZeros(13));
}

function createSampleTableBox(frameCount, audioOffset) {
  const decoder = createDescriptor(
    4,
    [0x40, 0x15],
    createZeros(11),
    createDescriptor(5, AAC_LC_MONO_8_KHZ),
  );
  const stream = createDescriptor(3, createZeros(3), decoder, createDescriptor(6, [2]));
  const sampleEntry = createBox(
    'mp4a',
    encodeUint16s(0, 0, 0, 1, 0, 0, 0, 0, 1, 16, 0, 0, SAMPLE_RATE, 0),
    createBox('esds', createZeros(4), stream),
  );
  return createBox(
    'stbl',
    createBox('stsd', encodeUint32s(0, 1), sampleEntry),
    createBox('stts', encodeUint32s(0, 1, frameCount, SAMPLES_PER_FRAME)),
    createBox('stsc', encodeUint32s(0, 1, 1, frameCount, 1)),
    createBox('stsz', encodeUint32s(0, SILENT_AAC_FRAME.length, frameCount)),
    createBox('stco', encodeUint32s(0, 1, audioOffset)),
  );
}

function createTrackBox(frameCount, audioOffset) {
  const sampleCount = frameCount * SAMPLES_PER_FRAME;
  const header = encodeUint32s(3, 0, 0, 1, 0, sampleCount, 0, 0, 0, 0x1000000);
  const dataReference = createBox('dref', encodeUint32s(0, 1), createBox('url ', encodeUint32s(1)));
  return createBox(
    'trak',
    createBox('tkhd', header, IDENTITY_MATRIX, createZeros(8)),
    createBox(
      'mdia',
      createBox('mdhd', encodeUint32s(0, 0, 0, SAMPLE_RATE, sampleCount, 0x55c40000)),
      createHandlerBox('soun'),
      createBox(
        'minf',
        createBox('smhd', createZeros(8)),
        createBox('dinf', dataReference),
        createSampleTableBox(frameCount, audioOffset),
      ),
    ),
  );
}

function createCommentBox(comment) {
  const data = createBox('data', encodeUint32s(1, 0), [...new TextEncoder().encode(comment)]);
  const itemList = createBox('ilst', createBox('©cmt', data));
  return createBox('udta', createBox('meta', createZeros(4), createHandlerBox('mdir'), itemList));
}

/** Returns the bytes of an .m4a file that lasts about durationMs and carries words. */
export function createSpokenAudio(words, durationMs = 3000) {
  const frameCount = Math.max(
    1,
    Math.floor(((durationMs / 1000) * SAMPLE_RATE) / SAMPLES_PER_FRAME),
  );
  const fileType = createBox('ftyp', encodeType('M4A '), createZeros(4), encodeType('M4A isom'));
  const audio = createBox('mdat', new Array(frameCount).fill(SILENT_AAC_FRAME).flat());
  const movieHeader = createBox(
    'mvhd',
    encodeUint32s(0, 0, 0, SAMPLE_RATE, frameCount * SAMPLES_PER_FRAME, 0x10000, 0x1000000, 0, 0),
    IDENTITY_MATRIX,
    createZeros(24),
    encodeUint32s(2),
  );
  const movie = createBox(
    'moov',
    movieHeader,
    createTrackBox(frameCount, fileType.length + BOX_HEADER_SIZE),
    createCommentBox(COMMENT_PREFIX + words),
  );
  return Uint8Array.from([...fileType, ...audio, ...movie]);
}

/** Returns the content of the first box of the given type in bytes, or null. */
function findBox(bytes, type) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = 0;
  while (offset + BOX_HEADER_SIZE <= bytes.length) {
    const size = view.getUint32(offset);
    if (size < BOX_HEADER_SIZE) {
      return null;
    }
    if (String.fromCharCode(...bytes.subarray(offset + 4, offset + BOX_HEADER_SIZE)) === type) {
      return bytes.subarray(offset + BOX_HEADER_SIZE, offset + size);
    }
    offset += size;
  }
  return null;
}

/** Returns the words in a Uint8Array from createSpokenAudio, or null for any other audio. */
export function readSpokenWords(bytes) {
  let content = bytes;
  for (const [type, prefixSize] of COMMENT_PATH) {
    content = findBox(content, type)?.subarray(prefixSize);
    if (!content) {
      return null;
    }
  }
  const comment = new TextDecoder().decode(content);
  return comment.startsWith(COMMENT_PREFIX) ? comment.slice(COMMENT_PREFIX.length) : null;
}
