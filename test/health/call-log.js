/** Records a mock library's calls, and makes chosen reads fail. */
export function createCallLog() {
	const calls = [];
	const failures = new Map();
	let reads = 0;
	return {
		calls,
		note: (name, ...args) => void calls.push({ name, args }),
		callsTo: (name) => calls.filter((call) => call.name === name).map((call) => call.args),
		/** Rejects `times` reads with `error`, after letting `after` more through. */
		failRead(error, { after = 0, times = 1 } = {}) {
			for (let i = 1; i <= times; i += 1) failures.set(reads + after + i, error);
		},
		clearFailures: () => failures.clear(),
		read(name, ...args) {
			calls.push({ name, args });
			reads += 1;
			if (failures.has(reads)) throw failures.get(reads);
		},
	};
}
