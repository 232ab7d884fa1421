import { Directory, File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

const EXPORT_FOLDER = 'exports';
const PRINT_FOLDER = 'Print';
const FILE_TYPES = {
	csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
	pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};
// A4 in points. iOS takes its margins from here, Android from the page's own CSS.
const PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

async function clear() {
	for (const name of [EXPORT_FOLDER, PRINT_FOLDER]) {
		const folder = new Directory(Paths.cache, name);
		if (folder.exists) folder.delete();
	}
}

// The receiving app may read the file after its sheet has closed, so a file is removed before the
// next export and not after its own.
async function writeToCache({ name, format, content }) {
	await clear();
	const folder = new Directory(Paths.cache, EXPORT_FOLDER);
	folder.create();
	const file = new File(folder, name);
	if (format === 'pdf') {
		const printed = await Print.printToFileAsync({ html: content, ...PAGE });
		await new File(printed.uri).move(file);
	} else {
		file.create();
		await file.write(content);
	}
	return file.uri;
}

async function share(file) {
	const uri = await writeToCache(file);
	await Sharing.shareAsync(uri, { ...FILE_TYPES[file.format], dialogTitle: file.name });
}

async function mail(file, { subject, body }) {
	if (!(await MailComposer.isAvailableAsync())) return share(file);
	await MailComposer.composeAsync({ subject, body, attachments: [await writeToCache(file)] });
}

/** `Sharing` (see index.js) on a phone. Neither sheet says reliably whether anything was sent. */
export const sharing = { hasShareSheet: true, mail, share, clear };
