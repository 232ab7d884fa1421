import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import Button from '@/components/ui/button';
import ChipGroup from '@/components/ui/chip-group';
import Field from '@/components/ui/field';
import Segmented from '@/components/ui/segmented';
import Sheet from '@/components/ui/sheet';
import { useExport } from '@/hooks/useExport';
import { RANGES } from '@/lib/tiers';

const KINDS = [
	{
		value: 'summary',
		label: 'PDF summary',
		hint: 'Charts, habits and a day-by-day table with your notes, to hand to a coach.',
	},
	{
		value: 'readings',
		label: 'Readings CSV',
		hint: 'Every reading with its tags, note and beat intervals, without a wearable’s all-day heart rate.',
	},
	{ value: 'context', label: 'Context CSV', hint: 'Your sleep, activities and notes, by day.' },
	{ value: 'days', label: 'Daily CSV', hint: 'Each day’s score, morning values and baselines.' },
];
const PERIODS = RANGES.map((days) => ({ value: days, label: `${days} d`, spoken: `${days} days` }));
const CSV_PERIODS = [...PERIODS, { value: null, label: 'All' }];

export default function ExportSheet() {
	const [kind, setKind] = useState('summary');
	const [daysOf, setDaysOf] = useState({ pdf: 30, csv: null });
	const [pressed, setPressed] = useState(null);
	const { run, isPending, error, hasShareSheet } = useExport();
	const format = kind === 'summary' ? 'pdf' : 'csv';

	const sendBy = (via) => ({
		busy: isPending && pressed === via,
		disabled: isPending && pressed !== via,
		onPress() {
			setPressed(via);
			run({ kind, days: daysOf[format], via });
		},
	});

	return (
		<Sheet title="Export" error={error}>
			<ChipGroup
				label="File"
				options={KINDS}
				hint={KINDS.find(({ value }) => value === kind).hint}
				value={kind}
				onChange={(value) => setKind(value ?? kind)}
			/>
			<Field label="Period">
				<Segmented
					label="Period"
					options={format === 'pdf' ? PERIODS : CSV_PERIODS}
					value={daysOf[format]}
					onChange={(days) => setDaysOf({ ...daysOf, [format]: days })}
				/>
			</Field>
			{hasShareSheet ? (
				<>
					<Button label="Attach to an e-mail" icon={Mail} {...sendBy('mail')} />
					<Button label="Share" icon={Share} variant="secondary" {...sendBy('share')} />
				</>
			) : (
				<Button
					label={format === 'pdf' ? 'Print or save as PDF' : 'Download'}
					icon={Download}
					{...sendBy('share')}
				/>
			)}
		</Sheet>
	);
}
