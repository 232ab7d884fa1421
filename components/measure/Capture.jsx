import { ActivityIndicator, View } from 'react-native';
import Button from '@/components/ui/button';
import { palette } from '@/constants/palette';
import { useCapture } from '@/hooks/useCapture';
import CaptureProblem from './CaptureProblem';
import LiveReading from './LiveReading';

/**
 * One camera reading, as the body of a Sheet or Screen. It starts on mount: today's allowance (the
 * paywall when it is spent, going on after a purchase), the permission, placement help, the live
 * view, and a retry after a discard or a camera fault. Unmounting it releases the camera at any
 * point. Give it a new `key` to take another reading.
 *
 * @param props.kind 'hrv_hr' or 'hr_only'.
 * @param props.onReading Called once with a valid, unsaved draft, ready for `saveReading`.
 * @param [props.onCancel] Adds a Cancel button.
 */
export default function Capture({ kind, onReading, onCancel }) {
	const { step, restart, endRun } = useCapture(kind, onReading);

	function body() {
		if (step.name === 'live') {
			return <LiveReading kind={kind} lens={step.lens} onEnd={endRun} onRestart={restart} />;
		}
		if (step.name === 'discarded' || step.name === 'failed') {
			return <CaptureProblem reason={step.reason} error={step.error} onRetry={restart} />;
		}
		const label = step.name === 'preparing' ? 'Starting the camera' : 'Working out the result';
		return <ActivityIndicator aria-label={label} color={palette.muted} />;
	}

	return (
		<View className="grow gap-2">
			<View className="grow justify-center">{body()}</View>
			{onCancel && <Button label="Cancel" variant="link" onPress={onCancel} />}
		</View>
	);
}
