import { AppError } from '@/lib/errors';
import { phoneServices } from '@/modules/phone-services';

/**
 * The path of a folder that backups and phone-to-phone transfers leave out. Throws when there is
 * none, because any other folder would copy health data to a cloud.
 */
export function databaseDirectory() {
	try {
		return phoneServices().getNoBackupDirectory();
	} catch (cause) {
		throw new AppError(
			'no_private_storage',
			'The private folder for your readings could not be opened. Free some space and try again.',
			{ cause }
		);
	}
}
