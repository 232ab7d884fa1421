const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes `contents` to `file`, a path from the generated android/app/src. */
module.exports = function withAndroidFile(config, { file, contents }) {
	return withDangerousMod(config, [
		'android',
		async (mod) => {
			const target = path.join(mod.modRequest.platformProjectRoot, 'app/src', file);
			await fs.mkdir(path.dirname(target), { recursive: true });
			await fs.writeFile(target, contents);
			return mod;
		},
	]);
};
