/** Tells the browser's screen reader which language to speak. */
export function markPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
