import Field from '@/components/ui/field';
import Segmented from '@/components/ui/segmented';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { useSettings } from '@/hooks/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

const UNITS = [
	{
		name: 'clockFormat',
		label: 'Clock',
		options: [
			{ value: '24h', label: '24-hour' },
			{ value: '12h', label: '12-hour' },
		],
	},
	{
		name: 'sleepFormat',
		label: 'Sleep',
		options: [
			{ value: 'decimal', label: '7.5 h' },
			{ value: 'hours_minutes', label: '7 h 30 min' },
		],
	},
];

export default function UnitsSection() {
	const settings = useSettings();
	const { run } = useUpdateSettings();
	return (
		<Widget title="Units">
			{UNITS.map(({ name, label, options }) => (
				<Field key={name} label={label}>
					<Segmented
						label={label}
						options={options}
						value={settings[name]}
						onChange={(value) => run({ [name]: value })}
					/>
				</Field>
			))}
			<Text variant="caption">HRV is always in ms, and heart rate in bpm.</Text>
		</Widget>
	);
}
