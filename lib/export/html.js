const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
	constructor(source) {
		this.source = source;
	}
}

function render(value) {
	if (value instanceof Markup) return value.source;
	if (Array.isArray(value)) return value.map(render).join('');
	if (value == null || value === false) return '';
	return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value but its own results, so text cannot become markup.
 * Arrays are joined, and null and false give nothing. Read the text from `.source`.
 */
export function markup(strings, ...values) {
	return new Markup(strings.map((text, index) => text + render(values[index])).join(''));
}
