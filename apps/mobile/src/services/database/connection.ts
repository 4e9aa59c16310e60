/** The app's one SQLite connection. */
import { openDatabaseAsync } from 'expo-sqlite';

import { claimDatabase } from './claimDatabase';
import type { Sql, SqlValue } from './sql';

export async function connect(): Promise<Sql> {
  await claimDatabase();
  const database = await openDatabaseAsync('interval.db');
  return {
    exec: (script) => database.execAsync(script),
    run: async (statement, ...values) => void (await database.runAsync(statement, values)),
    all: <Row>(query: string, ...values: SqlValue[]) => database.getAllAsync<Row>(query, values),
  };
}
