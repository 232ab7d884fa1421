/** @jest-environment jsdom */
import { sharing } from '../index.js';

afterEach(() => jest.useRealTimers());

test('downloads a CSV, then lets go of it', async () => {
	jest.useFakeTimers();
	global.URL = { createObjectURL: jest.fn(() => 'blob:one'), revokeObjectURL: jest.fn() };
	const click = jest.spyOn(window.HTMLAnchorElement.prototype, 'click').mockImplementation();
	await sharing.mail({ name: 'readings.csv', format: 'csv', content: 'a,b' }, {});
	expect(click.mock.contexts[0]).toMatchObject({ download: 'readings.csv', href: 'blob:one' });
	expect(URL.createObjectURL.mock.calls[0][0].size).toBe(3);
	jest.runAllTimers();
	expect(URL.revokeObjectURL).toHaveBeenCalledWith('blob:one');
});

test('prints a PDF from a frame that runs no scripts, and removes it when cleared', async () => {
	const print = jest.fn();
	jest.spyOn(window.HTMLIFrameElement.prototype, 'contentWindow', 'get').mockReturnValue({ print });
	await sharing.share({ name: 'summary.pdf', format: 'pdf', content: '<p>Hi</p>' });
	const frame = document.querySelector('iframe');
	expect(print).toHaveBeenCalledTimes(1);
	expect(frame.srcdoc).toBe('<p>Hi</p>');
	expect(frame.getAttribute('sandbox')).not.toContain('scripts');
	await sharing.clear();
	expect(document.querySelector('iframe')).toBeNull();
});
