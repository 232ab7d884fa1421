/** Shown with every discarded reading. */
export const DISCARD_HINT = 'Keep finger still and cover the lens.';

/** What to do about each `hint` of a live reading. */
export const LIVE_HINTS = {
	no_finger: 'No pulse yet. Cover the lens and the torch with a fingertip.',
	moving: 'Your finger is moving. Rest your hand and keep still.',
	too_dark: 'Too dark. Use the lens nearest the torch.',
	pressing: 'Your pulse is faint. Press more lightly.',
};

/** The more specific hint for each `reason` that a reading is discarded. */
export const REASON_HINTS = {
	bad_frames: 'The camera sent unusable frames. Close other camera apps and try again.',
	too_short: 'The reading ended too early. Keep your finger in place until the countdown ends.',
	low_frame_rate: 'The camera ran too slowly. Turn off battery saving and try again.',
	too_dark: 'The picture was too dark. Use the lens nearest the torch.',
	no_pulse: 'No pulse was found. Warm your hands, and rest a fingertip lightly on the lens.',
	pulse_lost: 'The pulse was lost for too long. Keep your finger on the lens until the end.',
	unsteady: 'Too many beats were unclear. Rest your hand on a table and try not to talk.',
	too_few_beats: 'Too few clear beats were counted. Keep still for the whole countdown.',
};
