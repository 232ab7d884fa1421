import { Blob } from 'node:buffer';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { files } from '../index';
import { openPicked as openInBrowser } from '../open-picked.web';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));

const BYTES = Uint8Array.of(10, 11, 12, 13, 14);
const ASSET = { name: 'export.zip', uri: 'content://downloads/document/7', size: BYTES.length };
const IOS_COPY =
	'file:///private/var/mobile/Containers/Data/Application/1A/tmp/com.example.hrvtracker-Inbox/export.zip';

function pick(open, { uri = ASSET.uri, onDelete } = {}) {
	getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...ASSET, uri }] });
	File.mockImplementation((at) => ({ open, delete: () => onDelete(at) }));
	return files.pickExport();
}

/** A handle whose descriptor is collected after `readsLeft` reads. */
function createHandle(readsLeft = Infinity) {
	const handle = {
		size: BYTES.length,
		offset: 0,
		readBytes(length) {
			if (readsLeft-- <= 0)
				throw new Error('Unable to read from a file handle: Bad file descriptor');
			return BYTES.slice(handle.offset, (handle.offset += length));
		},
		close: jest.fn(),
	};
	return handle;
}

test('reads the chosen document in place, read-only, from any offset', async () => {
	const handle = createHandle();
	const open = jest.fn(() => handle);
	const file = await pick(open);

	expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false, base64: false });
	expect(File).toHaveBeenCalledWith(ASSET.uri);
	expect(open).toHaveBeenCalledWith('r');
	expect(file).toMatchObject({ name: 'export.zip', size: 5 });
	expect([...(await file.read(3, 9))]).toEqual([13, 14]);
	expect([...(await file.read(0, 2))]).toEqual([10, 11]);
	file.close();
	expect(handle.close).toHaveBeenCalled();
});

test('deletes the copy that iOS makes, once it is closed', async () => {
	const onDelete = jest.fn();
	const file = await pick(() => createHandle(), { uri: IOS_COPY, onDelete });
	expect(onDelete).not.toHaveBeenCalled();
	file.close();
	expect(onDelete.mock.calls).toEqual([[IOS_COPY]]);
});

test('a copy that iOS has already cleared away is no failure', async () => {
	const onDelete = jest.fn(() => {
		throw new Error('Unable to delete file or directory: path does not exist');
	});
	const file = await pick(() => createHandle(), { uri: IOS_COPY, onDelete });
	expect(file.close).not.toThrow();
	expect(onDelete).toHaveBeenCalled();
});

test.each([
	ASSET.uri,
	'file:///private/var/mobile/Library/Mobile%20Documents/com~apple~CloudDocs/tmp/my-Inbox/export.zip',
])("never deletes the user's own document at %s", async (uri) => {
	const onDelete = jest.fn();
	(await pick(() => createHandle(), { uri, onDelete })).close();
	expect(onDelete).not.toHaveBeenCalled();
});

test('goes on when Android closes the document between two reads', async () => {
	const file = await pick(() => createHandle(1));
	expect([...(await file.read(0, 2)), ...(await file.read(2, 3))]).toEqual([...BYTES]);
});

test('gives up on a document that can never be read', async () => {
	const file = await pick(() => createHandle(0));
	await expect(file.read(0, 2)).rejects.toThrow('Bad file descriptor');
});

test('a handle without a size is not taken for an empty file', async () => {
	expect(await pick(() => ({ size: null }))).toMatchObject({ size: 5 });
});

test('says so when the document cannot be opened', async () => {
	const refuse = () => {
		throw new Error('Could not open file descriptor');
	};
	await expect(pick(refuse)).rejects.toMatchObject({ code: 'export_unreadable_file' });
});

test('gives null when the user backs out', async () => {
	getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
	expect(await files.pickExport()).toBeNull();
});

test('a browser reads slices of the file', async () => {
	const file = openInBrowser({ uri: 'blob:1', file: new Blob([BYTES]) });
	expect(file.size).toBe(5);
	expect([...(await file.read(1, 2))]).toEqual([11, 12]);
	expect([...(await file.read(3, 1))]).toEqual([13]);
	expect([...(await file.read(0, 2))]).toEqual([10, 11]);
	expect([...(await file.read(3, 9))]).toEqual([13, 14]);
});
