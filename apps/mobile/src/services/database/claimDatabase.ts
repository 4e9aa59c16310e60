/** A phone runs one copy of the app, so the database is always free. */
export function claimDatabase(): Promise<void> {
  return Promise.resolve();
}
