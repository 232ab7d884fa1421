import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Banner from '@/components/ui/banner';
import Text from '@/components/ui/text';
import { useApp } from '@/hooks/useApp';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useLiveReading } from '@/hooks/useLiveReading';
import { cn } from '@/lib/cn';
import { READING_MS } from '@/lib/pulse';
import { LIVE_HINTS } from '@/lib/pulse/hints';
import CountdownRing from './CountdownRing';
import PlacementHelp from './PlacementHelp';
import SignalMeter from './SignalMeter';
import Waveform from './Waveform';

const PREVIEW = { width: 56, height: 56 };
const HOPELESS = 'This reading can no longer pass';

function adviceFor({ hint, isSearching }) {
	if (hint) return LIVE_HINTS[hint];
	return isSearching
		? 'Looking for your pulse. This lens turns red when covered.'
		: 'Keep still and breathe normally.';
}

/** The running camera, with placement help until the countdown starts. */
export default function LiveReading({ kind, lens, onEnd, onRestart }) {
	const { camera } = useApp();
	const { shown, wave, onFrame, onError } = useLiveReading(kind, onEnd);
	const advice = adviceFor(shown);
	// Nobody scrolls with a finger on the lens, so where not all fits the advice comes first.
	const isCramped = useIsCramped();

	const spoken = shown.hopeless ? HOPELESS : advice;
	useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

	return (
		<View className="grow gap-4">
			{shown.hopeless && (
				<Banner
					tone="warning"
					title={HOPELESS}
					message="The pulse was lost for too long."
					action={{ label: 'Start again', onPress: onRestart }}
				/>
			)}
			<View className={cn('grow gap-4', isCramped && 'flex-col-reverse')}>
				<View className="grow items-center justify-center">
					{shown.isSearching ? (
						<PlacementHelp hasTorch={lens.hasTorch} />
					) : (
						<CountdownRing
							seconds={READING_MS[kind] / 1000}
							secondsLeft={shown.secondsLeft}
							heartRateBpm={shown.heartRateBpm}
						/>
					)}
				</View>
				<View className="overflow-hidden rounded-widget border border-border bg-card">
					<View className="min-h-[96px] flex-row items-center gap-3 border-b border-border px-4 py-3">
						<View className="overflow-hidden rounded-full border-2 border-border bg-background">
							<camera.Session
								lens={lens}
								isLocked={shown.fingerSettled}
								onFrame={onFrame}
								onError={onError}
								style={PREVIEW}
							/>
						</View>
						<View className="min-w-0 flex-1 gap-1">
							<SignalMeter level={shown.signal} />
							<Text variant="secondary" className={shown.hint && 'text-foreground'}>
								{advice}
							</Text>
						</View>
					</View>
					<Waveform wave={wave} isLive={shown.heartRateBpm !== null} />
				</View>
			</View>
		</View>
	);
}
