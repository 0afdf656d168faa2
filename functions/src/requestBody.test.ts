import { replaceUndecodableBody } from './requestBody';

const INT64_TYPE = 'type.googleapis.com/google.protobuf.Int64Value';

it.each([
  null,
  { friendId: 'bia', presetId: 1, done: true, requestId: null },
  { presetId: { '@type': INT64_TYPE, value: '3' } },
])('keeps the data %j', (data) => {
  expect(replaceUndecodableBody({ data })).toEqual({ data });
});

it.each([
  { '@type': 'unknown' },
  { presetId: { '@type': INT64_TYPE, value: 'three' } },
  { code: [[]] },
  undefined,
])('replaces the data %j', (data) => {
  expect(replaceUndecodableBody({ data })).toEqual({ data: false });
});
