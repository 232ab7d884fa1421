import { AppError } from '@/lib/errors';
import { MAX_ELEMENT_MB, MAX_EXPORT_GB, MAX_SAMPLES } from './limits';

const PICK_EXPORT = 'Choose the export.zip from the Health app, or the export.xml inside it.';
const EXPORT_AGAIN = 'Export it from the Health app again.';

const MESSAGES = {
	empty: `This file is empty. ${EXPORT_AGAIN}`,
	too_large: `This export is larger than the limit of ${MAX_EXPORT_GB} GB.`,
	too_many_samples: `This export has more than the limit of ${MAX_SAMPLES / 1e6} million heart and sleep records.`,
	wrong_file: `This file is not an Apple Health export. ${PICK_EXPORT}`,
	clinical_file: `This is the clinical copy (export_cda.xml), which has no HRV or sleep. ${PICK_EXPORT}`,
	wrong_zip: `This zip holds no Apple Health export. ${PICK_EXPORT}`,
	locked_zip:
		'This zip has a password or an unusual compression. Unpack it, and choose the export.xml inside.',
	cut_off: `This file is cut off: it ends before the export does. Copy it again, or export it from the Health app again.`,
	damaged: `This file is damaged. ${EXPORT_AGAIN}`,
	element_too_large: `This file has an entry larger than the limit of ${MAX_ELEMENT_MB} MB. ${EXPORT_AGAIN}`,
	no_samples: 'This export has no HRV, heart rate or sleep in it.',
	only_in_bed: 'This export has only time in bed, and no HRV, heart rate or time asleep.',
	unreadable_records: `None of the heart or sleep records in this export can be read. ${EXPORT_AGAIN}`,
	unreadable_file: 'This file could not be opened. Save it on this device, and choose it again.',
};

/** An AppError with the code `export_<kind>`. `detail` is shown after the message's first sentence. */
export function exportProblem(kind, { detail, cause } = {}) {
	const message = MESSAGES[kind].replace(/\.( |$)/, (stop) =>
		detail ? ` (${detail})${stop}` : stop
	);
	return new AppError(`export_${kind}`, message, { cause });
}
