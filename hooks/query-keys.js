const ids = new Map();

/** The key of one service's result. Services are numbered, since a release build drops their names. */
export function queryKeyOf(service, input) {
	if (!ids.has(service)) ids.set(service, ids.size);
	return [ids.get(service), input ?? null];
}
