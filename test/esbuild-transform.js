// Logic tests need only ES modules turned into CommonJS, which esbuild does far faster than Babel.
const { transformSync } = require('esbuild');

module.exports = {
	process(source, sourcefile) {
		const { code, map } = transformSync(source, { format: 'cjs', sourcemap: true, sourcefile });
		return { code, map };
	},
};
