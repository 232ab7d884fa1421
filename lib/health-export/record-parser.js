import { SaxesParser } from 'saxes';
import { MAX_DEPTH, MAX_ELEMENT_CHARS } from './limits';
import { exportProblem } from './problems';

// Faults that iOS writes, or that lose nothing. An entity that a file declares stays as plain text.
const HARMLESS_FAULT =
	/^(disallowed character\.|duplicate attribute|undefined entity|malformed character entity)/;
// More than this between two tags is a block of garbage, with records lost under it.
const MAX_FAULTS_IN_A_ROW = 100;

/**
 * A streaming reader of an export's XML. `onRecord(attributes, zoneName)` is called at the end of
 * each Record of one of `types`. `write` and `end` throw an AppError when the file cannot be trusted.
 */
export function createRecordParser(types, onRecord) {
	const decoder = new TextDecoder();
	const parser = new SaxesParser({ position: false });
	// Most of an export is steps and energy. Blanking those tags first is several times faster.
	const otherRecords = new RegExp(
		`<Record type="(?!(?:${types.join('|')})")\\w+" [^<>\\n]*/>`,
		'g'
	);

	let depth = 0;
	let hasRoot = false;
	let lastTagAt = 0;
	let writtenChars = 0;
	let faults = 0;
	let record = null;

	const atLine = () => ({ detail: `line ${parser.line}` });

	function checkElementSize(position) {
		if (position - lastTagAt > MAX_ELEMENT_CHARS)
			throw exportProblem('element_too_large', atLine());
	}

	function passTag() {
		checkElementSize(parser.position);
		lastTagAt = parser.position;
		faults = 0;
	}

	parser.on('error', ({ message }) => {
		// Nothing before the root matters, and some versions of iOS wrote a broken DTD.
		const isHarmless = !hasRoot || HARMLESS_FAULT.test(message);
		if (!isHarmless || ++faults > MAX_FAULTS_IN_A_ROW) throw exportProblem('damaged', atLine());
	});

	parser.on('opentag', ({ name, attributes }) => {
		passTag();
		if (!hasRoot && name !== 'HealthData') throw exportProblem('wrong_file');
		hasRoot = true;
		if (++depth > MAX_DEPTH) throw exportProblem('damaged', atLine());
		if (name === 'Record' && types.includes(attributes.type)) {
			if (record) throw exportProblem('damaged', atLine());
			record = { attributes, zoneName: null };
		} else if (record && name === 'MetadataEntry' && attributes.key === 'HKTimeZone') {
			record.zoneName = attributes.value;
		}
	});

	parser.on('closetag', ({ attributes }) => {
		passTag();
		depth--;
		if (attributes !== record?.attributes) return;
		onRecord(attributes, record.zoneName);
		record = null;
	});

	return {
		write(bytes) {
			const text = decoder.decode(bytes, { stream: true }).replace(otherRecords, '<_/>');
			parser.write(text);
			writtenChars += text.length;
			checkElementSize(writtenChars);
		},
		end() {
			if (!hasRoot || depth > 0) throw exportProblem('cut_off');
		},
	};
}
