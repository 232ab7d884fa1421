const DOWNLOAD_GRACE_MS = 60_000;

let printFrame = null;

function clearPrintFrame() {
	printFrame?.remove();
	printFrame = null;
}

// expo-print ignores its HTML in a browser and prints the app, so the page gets a frame of its own.
function print({ name, content }) {
	clearPrintFrame();
	const frame = document.createElement('iframe');
	printFrame = frame;
	frame.title = name;
	frame.srcdoc = content;
	frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
	frame.setAttribute('style', 'position:fixed;width:0;height:0;border:0;visibility:hidden');
	return new Promise((resolve) => {
		frame.onload = resolve;
		document.body.appendChild(frame);
	}).then(() => frame.contentWindow.print());
}

function download({ name, content }) {
	const link = document.createElement('a');
	link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv;charset=utf-8' }));
	link.download = name;
	link.click();
	setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

const share = async (file) => (file.format === 'pdf' ? print(file) : download(file));

/**
 * `Sharing`: hands one file to the user. A browser prints a PDF and downloads a CSV;
 * index.native.js exports the phone's version.
 *
 * @typedef {{ name: string, format: 'csv' | 'pdf', content: string }} SharedFile A PDF's content
 *   is its HTML.
 * @typedef {object} Sharing
 * @property {boolean} hasShareSheet False in a browser.
 * @property {(file: SharedFile, draft: { subject: string, body: string }) => Promise<void>} mail
 *   Falls back to `share` where there is no mail account.
 * @property {(file: SharedFile) => Promise<void>} share
 * @property {() => Promise<void>} clear Removes what earlier exports left behind.
 */
export const sharing = {
	hasShareSheet: false,
	mail: share,
	share,
	clear: async () => clearPrintFrame(),
};
