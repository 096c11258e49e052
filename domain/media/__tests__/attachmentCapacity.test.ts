import { getAttachmentCapacity } from '../attachmentCapacity';

test.each([
  ['track', [], { imageCount: 9, canAddVideo: true, canAddAudio: true }],
  ['track', ['image', 'audio'], { imageCount: 8, canAddVideo: false, canAddAudio: false }],
  ['track', Array(9).fill('image'), { imageCount: 0, canAddVideo: true, canAddAudio: true }],
  ['post', [], { imageCount: 9, canAddVideo: true, canAddAudio: false }],
  ['post', ['image'], { imageCount: 8, canAddVideo: false, canAddAudio: false }],
  ['post', ['video'], { imageCount: 0, canAddVideo: false, canAddAudio: false }],
])('a %s with %j has the capacity %j', (owner, kinds, expectedCapacity) => {
  const attachments = kinds.map((kind) => ({ kind }));

  expect(getAttachmentCapacity(attachments, owner)).toEqual(expectedCapacity);
});
