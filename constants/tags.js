/** The built-in activity tags, in display order. The user's own tags are stored as their text. */
const TAG_LABELS = {
	workout: 'Workout',
	alcohol: 'Alcohol',
	caffeine: 'Caffeine',
	late_meal: 'Late meal',
	travel: 'Travel',
	stress: 'Stress',
	illness: 'Illness',
	meditation: 'Meditation',
};

export const TAGS = Object.keys(TAG_LABELS);

export const tagLabel = (tag) => (TAGS.includes(tag) ? TAG_LABELS[tag] : tag);

/** What a heart-rate reading was taken during. */
export const SITUATION_LABELS = {
	resting: 'Resting',
	standing: 'Standing',
	after_exercise: 'After exercise',
	stressed: 'Stressed',
};
