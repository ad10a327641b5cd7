export type Language = 'en' | 'zh-Hant';

/** `system` follows the phone. */
export type LanguagePreference = Language | 'system';

/** Returns the first supported language among BCP 47 `languageTags`, else English. */
export function matchLanguage(languageTags: string[]): Language {
  const firstSupportedTag = languageTags.find(tag => /^(en|zh)\b/.test(tag));
  return firstSupportedTag?.startsWith('zh') ? 'zh-Hant' : 'en';
}
