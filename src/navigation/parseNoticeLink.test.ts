import {parseNoticeLink} from './parseNoticeLink';

const noticeId = '0b9f6f0e-3c1d-4a55-9d55-6f1f6a1c2b3d';

test.each([
  `vitrina://n/${noticeId}`,
  `https://vitrina.example/n/${noticeId}`,
  `https://vitrina.example/n/${noticeId}/?utm_source=chat`,
  `https://vitrina.example/n/${noticeId.toUpperCase()}`,
])('%s yields the notice id', url => {
  expect(parseNoticeLink(url)).toBe(noticeId);
});

test.each(['vitrina://', 'vitrina://n/../me', `vitrina://n/${noticeId}0`])(
  '%s yields no id',
  url => {
    expect(parseNoticeLink(url)).toBeNull();
  },
);
