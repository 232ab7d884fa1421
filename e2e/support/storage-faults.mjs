// Slows or breaks the page's database, by standing between the page and expo-sqlite's worker.

function interceptStatements() {
	const send = Worker.prototype.postMessage;
	Worker.prototype.postMessage = function postMessage(message) {
		const fault = JSON.parse(sessionStorage.getItem('storage-fault'));
		if (!fault || !message.data.source?.trim().startsWith(fault.on))
			return send.call(this, message);
		if (!fault.error) return void setTimeout(() => this.postMessage(message), 20);
		const data = { id: message.id, error: fault.error };
		this.dispatchEvent(new MessageEvent('message', { data }));
	};
}

export const SLOW_READS = { on: 'SELECT' };
export const FAILING_READS = { on: 'SELECT', error: 'disk I/O error' };
export const FULL_DISK = { on: 'COMMIT', error: 'database or disk is full' };

/**
 * Resolves to `setFault({ on, error })`. Statements that start with `on` then fail with `error`, or
 * without one wait. That holds across reloads, until it is called with null.
 */
export async function allowStorageFaults({ page, goTo }) {
	await page.addInitScript(interceptStatements);
	await goTo('/terms');
	await page.getByRole('heading').first().waitFor();
	return (fault) =>
		page.evaluate((text) => sessionStorage.setItem('storage-fault', text), JSON.stringify(fault));
}
