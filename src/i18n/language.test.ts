import { matchLanguage } from './language';

test.each([
  [['zh-Hant-TW', 'en-US'], 'zh-Hant'],
  [['zh-TW'], 'zh-Hant'],
  [['en-GB', 'zh-TW'], 'en'],
  [['vi-VN', 'zh-TW'], 'zh-Hant'],
  [['th-TH'], 'en'],
])('matches %j to %s', (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});
