const DRIFT_MS = 400;
const SMOOTHING_MS = 40;
const GAIN_MS = 1500;
/** Brightness levels. Anything smaller is sensor noise, and is drawn small. */
const MIN_SWING = 0.05;

/**
 * Returns a function that turns each frame's brightness into a point to draw, from -1 to 1 with
 * beats upward. It is for the eye only: it lags, so no beat is timed on it.
 */
export function createWaveform() {
	let priorMs = null;
	let baseline = 0;
	let wave = 0;
	let swing = MIN_SWING;

	return (timeMs, brightness) => {
		if (priorMs === null) baseline = brightness;
		const elapsedMs = timeMs - (priorMs ?? timeMs);
		const pull = (timeConstantMs) => 1 - Math.exp(-elapsedMs / timeConstantMs);
		priorMs = timeMs;

		// The baseline is dragged along by a step in level, so the trace is back within a beat or two.
		const reach = 5 * swing;
		baseline += (brightness - baseline) * pull(DRIFT_MS);
		baseline = Math.min(brightness + reach, Math.max(brightness - reach, baseline));
		wave += (baseline - brightness - wave) * pull(SMOOTHING_MS);
		swing = Math.max(MIN_SWING, swing + (Math.abs(wave) - swing) * pull(GAIN_MS));
		return Math.tanh(wave / (2.2 * swing));
	};
}
