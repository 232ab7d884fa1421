/** Every colour in the app. Tailwind's classes, navigation, charts and the calendar all read this. */
export const palette = {
	background: '#1C1C1E',
	card: '#2C2C2E',
	border: '#3A3A3C',
	foreground: '#FFFFFF',
	muted: '#A1A1A6',
	link: '#409CFF',
	accent: '#0A84FF',
	primary: '#0071E3',
	danger: '#FF6961',
	destructive: '#D70015',
	// The score's bands.
	low: '#FF6961',
	moderate: '#FF9F0A',
	good: '#30D158',
	optimal: '#64D2FF',
};

/** Each weight is a font family of its own, since Android cannot pick weights of a loaded font. */
export const fonts = {
	normal: 'Inter_400Regular',
	medium: 'Inter_500Medium',
	semibold: 'Inter_600SemiBold',
};
