import Watch from 'lucide-react-native/icons/watch';
import Button from '@/components/ui/button';
import QueryView from '@/components/ui/query-view';
import { useDemo } from '@/hooks/useDemo';
import { useConnectHealth, useConnection } from '@/hooks/useSync';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { describeError } from '@/lib/errors';
import Step from './Step';

function explanationFor({ data: store, error }) {
	if (!store) {
		return [
			describeError(error),
			'You can measure with the camera now, and connect later in Settings.',
		];
	}
	const { availability, name } = store;
	if (availability === 'available') {
		return [
			`With your permission, the app reads HRV, heart rate, resting heart rate and sleep from ${name}.`,
			'It only reads, and keeps what it reads on this device.',
		];
	}
	const why =
		availability === 'install'
			? `${name} needs installing or updating first.`
			: 'This device has no health store.';
	return [
		`On a phone, the app can read HRV, heart rate, resting heart rate and sleep from your wearable. ${why}`,
		'You can measure with the camera now, and import an Apple Health export later.',
	];
}

export default function HealthStep({ index }) {
	const connection = useConnection();
	const demo = useDemo();
	const settings = useUpdateSettings();
	const finish = () => settings.run({ onboarded: true });
	const connect = useConnectHealth({ onSuccess: finish });

	if (connection.isPending) return <QueryView query={connection} />;

	// A store that cannot be asked must not keep the user out of the app.
	const isAvailable = connection.data?.availability === 'available';
	return (
		<Step
			index={index}
			icon={Watch}
			title="Bring in your wearable"
			paragraphs={explanationFor(connection)}
		>
			{isAvailable && (
				<Button label="Continue" busy={connect.isPending} onPress={() => connect.run()} />
			)}
			{demo.isOffered && (
				<Button
					label="Try the demo"
					variant={isAvailable ? 'secondary' : 'primary'}
					onPress={demo.enter}
				/>
			)}
			<Button label="Not now" variant="link" onPress={finish} />
		</Step>
	);
}
