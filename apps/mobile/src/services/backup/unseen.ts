/** Whether replacing the cloud file with this phone's would lose something that the user made elsewhere. */
import type { BackupContents } from '@interval/records';

function lacks<Row>(here: readonly Row[], there: readonly Row[], key: keyof Row): boolean {
  const keys = new Set(here.map((row) => row[key]));
  return there.some((row) => !keys.has(row[key]));
}

export function holdsUnseen(cloud: BackupContents, phone: BackupContents): boolean {
  const changedAt = new Map(phone.entries.map(({ id, updatedAt }) => [id, updatedAt]));
  return (
    cloud.entries.some(
      ({ id, updatedAt, deleted }) => !deleted && updatedAt > (changedAt.get(id) ?? -Infinity),
    ) ||
    lacks(phone.sessions, cloud.sessions, 'id') ||
    lacks(phone.triggers, cloud.triggers, 'id') ||
    lacks(phone.dayAnswers, cloud.dayAnswers, 'day')
  );
}
