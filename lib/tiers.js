/** What each tier may do. The counts are for one local calendar day. */
const TIERS = {
	free: { hrv_hr: 3, hr_only: 3, manual_sync: 1, auto_sync: 1, historyDays: 7, insights: 1 },
	premium: {
		hrv_hr: Infinity,
		hr_only: Infinity,
		manual_sync: Infinity,
		auto_sync: Infinity,
		historyDays: Infinity,
		insights: Infinity,
	},
};

export const limitsOf = (isPremium) => (isPremium ? TIERS.premium : TIERS.free);

/** The chart ranges on offer, in days. Those past a tier's `historyDays` are locked for it. */
export const RANGES = [7, 30, 90, 365];
