/** A browser makes no backups, so the database stays where expo-sqlite puts it. */
export const databaseDirectory = () => undefined;
