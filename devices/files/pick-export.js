import { getDocumentAsync } from 'expo-document-picker';
import { openPicked } from './open-picked';

/**
 * Lets the user choose a file, and opens it. Null when they back out. The caller closes the file,
 * after which the app holds no copy of their health record.
 * @returns {Promise<{ name, size, read(offset, length): Promise<Uint8Array>, close() } | null>}
 */
export async function pickExport() {
	// No type filter: mail and cloud apps label zips in too many ways, and the content is checked.
	const { canceled, assets } = await getDocumentAsync({
		copyToCacheDirectory: false,
		base64: false,
	});
	if (canceled || assets.length === 0) return null;
	return { name: assets[0].name, ...openPicked(assets[0]) };
}
