// A browser has no text size setting, so this does what a phone does: it reports a `fontScale`, and
// multiplies the font size and line height of each Text and TextInput, and nothing else.

/** react-native-web fixes `fontScale` at 1, so the bundle is served with that left open. */
export async function allowTextScaling(page) {
	await page.route(/\/entry[^/]*\.(js|bundle)/, async (route) => {
		const response = await route.fetch();
		const source = await response.text();
		const body = source.replaceAll(/fontScale: ?1\b/g, 'fontScale:globalThis.fontScale??1');
		await route.fulfill({ response, body });
	});
}

async function scaleInPage(fontScale) {
	/** The limit is a prop of the component that drew the element, and never reaches the page. */
	function limitOf(element) {
		const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
		for (let fiber = element[key].return; typeof fiber.type !== 'string'; fiber = fiber.return) {
			const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
			if (allowFontScaling === false) return 1;
			if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
		}
		return Infinity;
	}

	// A phone's text gives way in a row only where it is told to, and a browser's always does.
	const AS_ON_A_PHONE = `:where(div[dir=auto], [role=heading]) {
		flex-shrink: 0;
		min-width: 0;
		max-width: 100%;
	}`;
	const sheet = (globalThis.scaledText ??= new CSSStyleSheet());
	document.adoptedStyleSheets = [sheet];
	function resize() {
		sheet.replaceSync(AS_ON_A_PHONE);
		if (fontScale === 1) return;
		const texts = document.querySelectorAll('[dir=auto], [dir=auto] span');
		const rules = [...texts].map((element, index) => {
			const { fontSize, lineHeight } = getComputedStyle(element);
			const scale = Math.min(fontScale, limitOf(element));
			const line = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
			element.dataset.text = index;
			return `[data-text="${index}"] {
				font-size: calc(${fontSize} * ${scale}) !important;
				line-height: ${line} !important;
			}`;
		});
		sheet.replaceSync([AS_ON_A_PHONE, ...rules].join('\n'));
	}

	globalThis.fontScale = fontScale;
	visualViewport.dispatchEvent(new Event('resize'));
	// Screens and lists draw again for the new size, and what they add must be scaled too.
	for (let pass = 0; pass < 3; pass += 1) {
		for (let frame = 0; frame < 2; frame += 1) await new Promise(requestAnimationFrame);
		resize();
	}
}

/** Sets the text size of the screen in view, as a multiple of the usual size. */
export const scaleText = (page, fontScale) => page.evaluate(scaleInPage, fontScale);
