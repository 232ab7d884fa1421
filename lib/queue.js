/** A function that runs the tasks given to it one at a time, in order. A failure stops none. */
export function createQueue() {
	let tail = Promise.resolve();
	return (task) => {
		const result = tail.then(task);
		tail = result.catch(() => {});
		return result;
	};
}
