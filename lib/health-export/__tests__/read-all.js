import { memoryFile } from '@/test/health-export';
import { createExportSource } from '../index';

export async function readPages(file) {
	const source = createExportSource(file);
	const pages = [await source.readSince(null)];
	while (pages.at(-1).hasMore) pages.push(await source.readSince(pages.at(-1).nextAnchor));
	return pages;
}

export const readSamples = async (content) =>
	(await readPages(memoryFile(content))).flatMap((page) => page.samples);
