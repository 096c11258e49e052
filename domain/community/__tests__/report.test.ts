import { groupReports, parseTargetPath } from '../report';

function createReport(targetPath, body = 'Original') {
  return { targetPath, content: { body } };
}

test('the most reported target comes first', () => {
  const groups = groupReports([createReport('posts/a'), createReport('posts/b'), createReport('posts/b')]);

  expect(groups.map(({ targetPath, reports }) => [targetPath, reports.length])).toEqual([
    ['posts/b', 2],
    ['posts/a', 1],
  ]);
});

test('a group holds each version that was reported, once', () => {
  const [group] = groupReports([
    createReport('posts/a'),
    createReport('posts/a'),
    createReport('posts/a', 'Edited'),
  ]);

  expect(group.versions).toEqual([{ body: 'Original' }, { body: 'Edited' }]);
});

test('the path of a comment names the item that it is under', () => {
  expect(parseTargetPath('works/loop/comments/first')).toEqual({
    targetType: 'comment',
    targetId: 'first',
    item: { type: 'track', id: 'loop' },
  });
});
