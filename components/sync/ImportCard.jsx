import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { View } from 'react-native';
import Banner from '@/components/ui/banner';
import Button from '@/components/ui/button';
import ProgressBar from '@/components/ui/progress-bar';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { useImport } from '@/hooks/useImport';
import { describeError } from '@/lib/errors';
import { formatCount } from '@/lib/format';
import { MAX_EXPORT_GB } from '@/lib/health-export/limits';
import Steps from './Steps';

const STEPS = [
	'On the iPhone, open Health and tap your picture.',
	'Tap Export All Health Data, and save the file to this device.',
	`Choose that .zip, or the .xml inside it (up to ${MAX_EXPORT_GB}\u00a0GB).`,
];
const PHASES = { reading: 'Step 1 of 2: reading', saving: 'Step 2 of 2: saving' };

function Progress({ fileName, phase, fraction, cancel }) {
	return (
		<>
			<Text numberOfLines={1}>{fileName}</Text>
			<ProgressBar label={PHASES[phase]} fraction={fraction} />
			<View className="flex-row justify-between gap-3">
				<Text variant="secondary" className="shrink">
					{PHASES[phase]}
				</Text>
				<Text variant="secondary">{Math.floor(fraction * 100)}%</Text>
			</View>
			<Button label="Cancel import" variant="secondary" onPress={cancel} />
		</>
	);
}

function Outcome({ error, added, unreadable }) {
	if (error)
		return <Banner tone="error" title="Nothing was imported" message={describeError(error)} />;
	const total = Object.values(added).reduce((sum, count) => sum + count, 0);
	return (
		<Banner
			icon={CircleCheck}
			title={
				total > 0 ? `Imported ${formatCount(total, 'new sample')}` : 'Nothing new in this export'
			}
			message={
				unreadable > 0
					? `Left out ${formatCount(unreadable, 'record')} with an unreadable time, value or unit.`
					: null
			}
			action={{ label: 'Go to the dashboard', onPress: () => router.dismissTo('/') }}
		/>
	);
}

/** With `isAside`, live sync is the screen's main action and the import stands back. */
export default function ImportCard({ isAside = false }) {
	const { running, outcome, start } = useImport();
	return (
		<Widget title="Import from Apple Health">
			{running ? (
				<Progress {...running} />
			) : (
				<>
					{outcome ? <Outcome {...outcome} /> : null}
					{outcome?.added ? null : <Steps steps={STEPS} />}
					<Button
						label="Choose export file"
						icon={FileUp}
						variant={isAside || outcome?.added ? 'secondary' : 'primary'}
						onPress={start}
					/>
					<Text variant="caption">
						The file is read on this device and never uploaded. An import counts as a manual sync.
					</Text>
				</>
			)}
		</Widget>
	);
}
