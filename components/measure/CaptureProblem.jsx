import CameraOff from 'lucide-react-native/icons/camera-off';
import Hand from 'lucide-react-native/icons/hand';
import Lock from 'lucide-react-native/icons/lock';
import Button from '@/components/ui/button';
import Message from '@/components/ui/message';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { useApp } from '@/hooks/useApp';
import { describeError } from '@/lib/errors';
import { DISCARD_HINT, REASON_HINTS } from '@/lib/pulse/hints';

const TITLES = {
	camera_denied: 'Camera access is off',
	camera_missing: 'No camera',
	camera_no_torch: 'No torch',
	camera_in_use: 'The camera is busy',
};

function Denied({ error, retry }) {
	const { links } = useApp();
	const settings = { label: 'Open Settings', onPress: links.openAppSettings };
	const where = links.canOpenAppSettings
		? 'Settings'
		: "this site's settings, beside the address bar";
	return (
		<Message
			icon={CameraOff}
			title={TITLES.camera_denied}
			text={`${error.message} Allow the camera in ${where}, then try again.`}
			action={links.canOpenAppSettings ? settings : retry}
		>
			{links.canOpenAppSettings && <Button variant="link" {...retry} />}
		</Message>
	);
}

/** Why there is no result, and the way on: a discard's `reason`, or else an `error`. */
export default function CaptureProblem({ reason, error, onRetry }) {
	const retry = { label: 'Try again', onPress: onRetry };

	if (!error) {
		return (
			<Message icon={Hand} color={palette.moderate} title="Reading discarded">
				<Text role="alert" className="text-center">
					{DISCARD_HINT}
				</Text>
				<Text variant="secondary" className="text-center">
					{REASON_HINTS[reason]}
				</Text>
				<Button className="mt-1 px-6" {...retry} />
			</Message>
		);
	}
	if (error.code === 'premium_required') {
		return (
			<Message
				icon={Lock}
				title="No readings left today"
				text={`${error.message} They come back at midnight.`}
				action={{ ...retry, label: 'See Premium' }}
			/>
		);
	}
	if (error.code === 'camera_denied') return <Denied error={error} retry={retry} />;
	return (
		<Message
			icon={CameraOff}
			color={palette.moderate}
			title={TITLES[error.code] ?? 'The reading stopped'}
			text={describeError(error)}
			action={error.code === 'camera_no_torch' ? undefined : retry}
		/>
	);
}
