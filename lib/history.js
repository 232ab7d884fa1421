/** History's filters, each with the types of row that it shows. */
export const HISTORY_FILTERS = {
	all: { label: 'All', types: ['hrv_hr', 'hr_only', 'resting_hr', 'background', 'entry', 'sleep'] },
	hrv: { label: 'HRV', types: ['hrv_hr'] },
	heart_rate: { label: 'Heart rate', types: ['hr_only', 'background'] },
	resting: { label: 'Resting', types: ['resting_hr'] },
	log: { label: 'Log', types: ['entry', 'sleep'] },
};
