const seconds = (ms) => (ms / 1000).toString(36);

/**
 * From what was measured and when, so neither the export's offset nor a device's name counts. Ids
 * are stored: another form would duplicate everything that was imported before.
 */
export const deriveId = (type, start, end, value) =>
	`export:${type}:${seconds(start)}:${seconds(end - start)}:${value ?? ''}`;
