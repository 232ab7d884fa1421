import { screen } from 'expo-router/testing-library';
import { EXPORT_HEAD, memoryFile } from '../health-export';
import { createScreenApp, goTo, press, settle, show, type } from '../screens';

test('Delete all data stops a running import instead of waiting for it', async () => {
	const file = memoryFile(EXPORT_HEAD + '<Me/>\n'.repeat(2_000_000));
	const { read } = file;
	// A megabyte a second, so the whole file takes twelve.
	file.read = (offset, length) =>
		new Promise((resolve) => setTimeout(() => resolve(read(offset, length)), length / 1000));
	await show(await createScreenApp({ files: { pickExport: async () => file } }), '/sync');
	await press('Choose export file');

	await goTo('/delete-data');
	await type('Type DELETE to confirm', 'DELETE');
	await press('Delete everything');
	await settle(5000);
	expect(file.isClosed).toBe(true);
	expect(screen).toHavePathname('/sync');
});
