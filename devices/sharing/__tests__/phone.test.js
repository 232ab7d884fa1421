import { disk } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import * as Sharing from 'expo-sharing';

import { sharing } from '../index.native';

jest.mock('expo-file-system', () => {
	const files = new Map();
	const folders = new Set();
	class Entry {
		constructor(...parts) {
			this.uri = parts.map((part) => part.uri ?? part).join('/');
		}
	}
	class Directory extends Entry {
		get exists() {
			return folders.has(this.uri);
		}
		create() {
			if (this.exists) throw new Error('It already exists');
			folders.add(this.uri);
		}
		delete() {
			if (!folders.delete(this.uri)) throw new Error('It does not exist');
			for (const uri of files.keys()) if (uri.startsWith(`${this.uri}/`)) files.delete(uri);
		}
	}
	class File extends Entry {
		create() {
			if (files.has(this.uri)) throw new Error('It already exists');
			if (!folders.has(this.uri.replace(/\/[^/]+$/, ''))) throw new Error('No such folder');
			files.set(this.uri, '');
		}
		write(content) {
			files.set(this.uri, content);
		}
		async move(destination) {
			destination.create();
			destination.write(files.get(this.uri));
			files.delete(this.uri);
		}
	}
	return { Directory, File, Paths: { cache: 'file:///cache' }, disk: files };
});
jest.mock('expo-print', () => ({
	async printToFileAsync({ html }) {
		const { Directory, File, Paths } = require('expo-file-system');
		const folder = new Directory(Paths.cache, 'Print');
		folder.create();
		const file = new File(folder, 'random.pdf');
		file.write(`PDF of ${html}`);
		return { uri: file.uri, numberOfPages: 1 };
	},
}));
jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV = { name: 'readings.csv', format: 'csv', content: 'a,b' };
const PDF = { name: 'summary.pdf', format: 'pdf', content: '<p>Hi</p>' };
const DRAFT = { subject: 'My summary', body: 'Attached.' };

beforeEach(() => jest.clearAllMocks());

test('attaches the PDF to a draft under its own name', async () => {
	MailComposer.isAvailableAsync.mockResolvedValue(true);
	await sharing.mail(PDF, DRAFT);
	const uri = 'file:///cache/exports/summary.pdf';
	expect(MailComposer.composeAsync).toHaveBeenCalledWith({ ...DRAFT, attachments: [uri] });
	expect([...disk]).toEqual([[uri, 'PDF of <p>Hi</p>']]);
});

test('opens the share sheet when there is no mail account', async () => {
	MailComposer.isAvailableAsync.mockResolvedValue(false);
	await sharing.mail(CSV, DRAFT);
	expect(MailComposer.composeAsync).not.toHaveBeenCalled();
	const [uri, options] = Sharing.shareAsync.mock.calls[0];
	expect(disk.get(uri)).toBe('a,b');
	expect(options.mimeType).toBe('text/csv');
});

test('holds one export at a time, and none once cleared', async () => {
	for (const file of [PDF, PDF, CSV, CSV]) await sharing.share(file);
	expect([...disk.keys()]).toEqual(['file:///cache/exports/readings.csv']);
	await sharing.clear();
	await sharing.clear();
	expect(disk.size).toBe(0);
});
