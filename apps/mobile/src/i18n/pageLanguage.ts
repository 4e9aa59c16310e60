/** A phone has no page whose language a screen reader would follow. */
export function markPageLanguage(_language: string): void {}
