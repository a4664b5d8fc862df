import {expect, test} from 'vitest';
import {getDefaultPhotoTag, getRetagFields} from '../src/photoTags.js';

test.each([
  ['new', 'before'],
  ['scheduled', 'before'],
  ['in_progress', 'detail'],
  ['completed', 'after'],
  ['cancelled', 'detail'],
])(
  'a photo of an order with status %s gets the tag %s',
  (status, expectedTag) => {
    expect(getDefaultPhotoTag({status})).toBe(expectedTag);
  },
);

test.each([
  ['before', true, 'dispute', false],
  ['detail', true, 'dispute', false],
  ['detail', false, 'after', true],
  ['before', false, 'after', false],
])(
  'a %s photo with visibility %s, retagged as %s, has visibility %s',
  (tag, isVisible, newTag, expectedVisibility) => {
    expect(getRetagFields({tag, is_client_visible: isVisible}, newTag)).toEqual(
      {tag: newTag, is_client_visible: expectedVisibility},
    );
  },
);

test('choosing the same tag changes nothing', () => {
  expect(
    getRetagFields({tag: 'detail', is_client_visible: true}, 'detail'),
  ).toEqual({});
});
