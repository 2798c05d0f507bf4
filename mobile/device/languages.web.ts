/** expo-localization's web module also loads number formats for each language, which delays the first screen. */
export function getDeviceLanguageTags(): readonly string[] {
  return navigator.languages;
}
