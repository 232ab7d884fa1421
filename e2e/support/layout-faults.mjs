/**
 * Runs in the page, and lists what does not fit: anything past the screen's sides, text that is cut,
 * split inside a word, outside its box or over other text, and controls too small for a thumb.
 */
export function findLayoutFaults() {
	const THUMB_PX = 44;
	const CONTROLS = 'input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]';
	const boxOf = (node) => node.getBoundingClientRect();

	// A screen beneath the one in view stays in the page, hidden only from assistive technology.
	const root = document.querySelector('[role=alertdialog]') ?? document.querySelector('#root');
	const elements = [...root.querySelectorAll('*')].filter(
		(element) =>
			element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
			boxOf(element).height > 0 &&
			!element.closest('#root [aria-hidden=true]:has([role=heading]), [role=status]')
	);
	const texts = elements.filter((element) => element.matches('div[dir=auto], [role=heading]'));

	// A scroll view clips what sticks out of its side, so the page's own width would not show it.
	const isOffScreen = (element) =>
		boxOf(element).left < -1 || boxOf(element).right > innerWidth + 1;

	function isCut(text) {
		const { textOverflow } = getComputedStyle(text);
		return textOverflow !== 'ellipsis' && text.scrollWidth > text.clientWidth + 1;
	}

	function splitsAWord(text) {
		const nodes = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
		const word = document.createRange();
		while (nodes.nextNode()) {
			for (const { index, 0: letters } of nodes.currentNode.data.matchAll(/[\p{L}\d]+/gu)) {
				word.setStart(nodes.currentNode, index);
				word.setEnd(nodes.currentNode, index + letters.length);
				if (word.getClientRects().length > 1) return true;
			}
		}
		return false;
	}

	function leavesItsBox(text) {
		const own = boxOf(text);
		const box = boxOf(text.closest(CONTROLS) ?? text.parentElement);
		return own.bottom > box.bottom + 1 || own.left < box.left - 1 || own.right > box.right + 1;
	}

	function overlaps(text, index) {
		const own = boxOf(text);
		// A line's box is taller than its letters, so neighbours may share a few pixels.
		return texts.slice(index + 1).some((other) => {
			const { left, right, top, bottom } = boxOf(other);
			return (
				Math.min(right, own.right) - Math.max(left, own.left) > 1 &&
				Math.min(bottom, own.bottom) - Math.max(top, own.top) > 5 &&
				scrollerOf(other) === scrollerOf(text)
			);
		});
	}

	function scrollerOf({ parentElement: parent }) {
		return parent && (getComputedStyle(parent).overflowY === 'auto' ? parent : scrollerOf(parent));
	}

	const isSmall = (control) =>
		Math.min(boxOf(control).width, boxOf(control).height) < THUMB_PX - 0.5;

	const found = {
		'is off the screen': elements.filter(isOffScreen),
		'is cut': texts.filter(isCut),
		'splits a word': texts.filter(splitsAWord),
		'leaves its box': texts.filter(leavesItsBox),
		'overlaps other text': texts.filter(overlaps),
		'is too small to press': elements.filter((one) => one.matches(CONTROLS) && isSmall(one)),
	};
	return Object.entries(found).flatMap(([fault, culprits]) =>
		culprits
			.slice(0, 3)
			.map((one) => `"${(one.ariaLabel ?? one.textContent).slice(0, 50)}" ${fault}`)
	);
}
