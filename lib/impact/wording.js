/** The size of a change, without its sign: -0.204 is "20%". */
export const percentOf = (change) => `${Math.round(Math.abs(change) * 100)}%`;

/** "A", "A and B", "A, B and C". */
export const joinWords = (words) =>
	words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}` : words[0];
