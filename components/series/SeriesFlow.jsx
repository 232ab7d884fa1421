import { View } from 'react-native';
import Capture from '@/components/measure/Capture';
import DiscardGuard from '@/components/ui/discard-guard';
import Sheet from '@/components/ui/sheet';
import Text from '@/components/ui/text';
import { useSeriesRun } from '@/hooks/useSeries';
import { SERIES } from '@/lib/series';
import SeriesIntro from './SeriesIntro';
import SeriesSummary from './SeriesSummary';
import StepWait from './StepWait';
import UnsavedStep from './UnsavedStep';

/** A guided series from its introduction to its summary. Each step is saved as it finishes. */
export default function SeriesFlow({ kind }) {
	const run = useSeriesRun(kind);
	const { phase, readings, saveError } = run;
	const { title, steps } = SERIES[kind];

	return (
		<Sheet title={title} error={saveError} page={phase.name}>
			{phase.name === 'intro' && (
				<SeriesIntro kind={kind} onStart={run.start} onResume={run.resume} />
			)}
			{phase.name !== 'intro' && readings.length < steps.length && (
				<View aria-live="polite">
					<Text variant="secondary" className="text-center">
						{`Step ${readings.length + 1} of ${steps.length}: ${steps[readings.length].label}`}
					</Text>
				</View>
			)}
			{phase.name === 'waiting' && (
				<StepWait
					kind={kind}
					readings={readings}
					dueAtMs={phase.dueAtMs}
					waitMs={phase.waitMs}
					onMeasure={run.measure}
				/>
			)}
			{phase.name === 'measuring' && <Capture kind="hr_only" onReading={run.keep} />}
			{phase.name === 'saving' && (
				<UnsavedStep draft={phase.step.draft} isSaving={!saveError} onRetry={run.retrySave} />
			)}
			{phase.name === 'summary' && <SeriesSummary kind={kind} readings={readings} />}
			<DiscardGuard
				active={phase.name === 'saving'}
				title="Discard this reading?"
				message="It has not been saved. Earlier steps are kept."
			/>
		</Sheet>
	);
}
