import { describeResearchFailure, listWebSources } from '../../src/domain/research';

const listSources = (url, title = 'Guide') => listWebSources([{ title, url }]);

test.each([
  ['https://www.bikes.example/brakes?page=2', 'bikes.example'],
  ['HTTP://Bikes.Example', 'bikes.example'],
  ['https://blog.example/@author/brakes', 'blog.example'],
  ['https://bank.example@other.example/', 'other.example'],
  ['https://other.example\\@bank.example/', 'other.example'],
])('the source %s shows the host %s', (url, expectedHost) => {
  expect(listSources(url)).toEqual([{ title: 'Guide', url, host: expectedHost }]);
});

test.each([
  'voicedo://record',
  'tel:5550100',
  'file:///guide.html',
  'intent://open?url=https://bikes.example',
  'https://',
  '',
])('the source "%s" is left out', url => {
  expect(listSources(url)).toEqual([]);
});

test('a source without a title is titled by its host', () => {
  expect(listSources('https://bikes.example', ' ')[0].title).toBe('bikes.example');
});

test.each(['no_sources', 'search_unavailable', 'ai_invalid_output', 'rate_limited', 'internal'])(
  'the failure %s says that the run was not counted',
  code => {
    expect(describeResearchFailure({ code }).message).toMatch(/wasn't counted/);
  },
);

test.each(['network', 'timeout', 'interrupted'])(
  'the failure %s says that the result may still arrive',
  code => {
    expect(describeResearchFailure({ code }).message).toMatch(/If it still finishes/);
  },
);
