const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidFile = require('./with-android-file');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join(
	'\n'
);

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` no longer stops a phone-to-phone transfer. This does. */
module.exports = function withNoTransfer(config) {
	const withRules = withAndroidFile(config, {
		file: 'main/res/xml/data_extraction_rules.xml',
		contents: RULES,
	});
	return withAndroidManifest(withRules, (mod) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
		application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
		return mod;
	});
};
