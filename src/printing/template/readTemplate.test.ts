import { readDefaultTemplateRecord } from '../../../test/printing/templates';
import { readTemplate } from './readTemplate';

const record = readDefaultTemplateRecord('orderLabel');

function readChangedBody(changes: object) {
  const body = JSON.stringify({ ...JSON.parse(record.body), ...changes });
  return readTemplate({ ...record, body });
}

test('custom commands become byte arrays', () => {
  const commandBytes = { ...record.commandBytes, afterPage: [29, 86] };

  const { commands } = readTemplate({ ...record, commandBytes });

  expect(commands.afterPage).toEqual(Uint8Array.of(29, 86));
});

test('a newer format version is refused', () => {
  expect(() => readChangedBody({ formatVersion: 2 })).toThrow(
    'formatVersion is 2',
  );
});

test('an unknown element type is refused', () => {
  const footer = [{ heightMm: 5, elements: [{ type: 'chart' }] }];

  expect(() => readChangedBody({ footer })).toThrow('"chart" is unsupported');
});

test('a truncated body is refused', () => {
  expect(() => readTemplate({ ...record, body: '{"format' })).toThrow(
    SyntaxError,
  );
});
