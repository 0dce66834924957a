import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { ANDROID_DIRECTORY, IOS_DIRECTORY, listFiles, readFile } from './support/projectFiles';

registerDynamicLanguage({ kotlin, swift });

/** tree-sitter marks unexpected text as ERROR and inserts an empty leaf for a missing token. */
function listErrorLines(node) {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node.range().start.line + 1] : node.children().flatMap(listErrorLines);
}

describe.each([
  ['swift', listFiles(IOS_DIRECTORY, /\.swift$/)],
  ['kotlin', listFiles(ANDROID_DIRECTORY, /\.kt$/)],
])('%s', (language, filePaths) => {
  test.each(filePaths)('%s parses', filePath => {
    expect(listErrorLines(parse(language, readFile(filePath)).root())).toEqual([]);
  });

  test('an unclosed brace is detected', () => {
    expect(listErrorLines(parse(language, 'class Alarm {\n').root())).not.toEqual([]);
  });
});
