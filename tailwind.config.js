const { fonts, palette } = require('./constants/palette');

module.exports = {
	content: ['./app/**/*.jsx', './components/**/*.{js,jsx}'],
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	corePlugins: {
		// `font-medium` and `font-semibold` pick a family instead: see constants/palette.js.
		fontWeight: false,
		// React Native for Web resets its own elements, and a phone has no such reset either.
		preflight: false,
	},
	theme: {
		fontFamily: fonts,
		extend: {
			colors: palette,
			borderRadius: { button: '6px', widget: '8px', card: '10px' },
		},
	},
};
