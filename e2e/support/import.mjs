export const importButton = (page) => page.getByRole('button', { name: 'Choose export file' });

export async function openChooser(page) {
	const [chooser] = await Promise.all([
		page.waitForEvent('filechooser'),
		importButton(page).click(),
	]);
	return chooser;
}

/** Hands a file to the sync screen's file picker. */
export async function pick(page, name, content) {
	const chooser = await openChooser(page);
	await chooser.setFiles({
		name,
		mimeType: 'application/octet-stream',
		buffer: Buffer.from(content),
	});
}
