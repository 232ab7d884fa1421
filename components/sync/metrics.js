import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';

/** How the synced metrics are shown, in order. `noun` is what one added sample is called. */
export const METRIC_LOOKS = [
	{ id: 'hrv', title: 'HRV', icon: Activity, unit: 'ms', noun: 'HRV reading' },
	{
		id: 'resting_hr',
		title: 'Resting heart rate',
		icon: Heart,
		unit: 'bpm',
		noun: 'resting heart rate',
	},
	{ id: 'sleep', title: 'Sleep', icon: Moon, unit: null, noun: 'sleep record' },
	{ id: 'hr', title: 'Heart rate', icon: HeartPulse, unit: 'bpm', noun: 'heart rate sample' },
];
