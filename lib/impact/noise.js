// HRV wanders by itself, so neighbouring mornings are not independent evidence. The noise is taken
// as slow drift plus day-to-day carry-over plus white noise. A Kalman filter turns any series into
// its one-step surprises, which are independent, in one pass and across gaps.

const DRIFT_KEPT_PER_DAY = 0.97;
const CARRY_KEPT_PER_DAY = 0.5;

/** A mix is the variance of drift and of carry-over when white noise has 1. */
export const TYPICAL_MIX = { drift: 0.5, carry: 0.4 };

/** The candidates, from almost none of either to HRV that is mostly a slow rise or fall. */
export const NOISE_MIXES = [
	...[0.05, 0.4, 2].flatMap((drift) => [0.05, 0.5, 2].map((carry) => ({ drift, carry }))),
	{ drift: 10, carry: 0.5 },
];

/** How much drift and carry-over survive from each morning to the next. Days must ascend. */
export function decayBetween(dayNumbers) {
	const gaps = dayNumbers.map((day, i) => (i === 0 ? 0 : day - dayNumbers[i - 1]));
	return {
		driftKept: gaps.map((gap) => DRIFT_KEPT_PER_DAY ** gap),
		carryKept: gaps.map((gap) => CARRY_KEPT_PER_DAY ** gap),
	};
}

/**
 * The filter for one mix. Its gains depend only on the gaps, so they serve every series.
 * `whiten(series)` gives the surprises at unit variance, and `logDeterminant` is that of the
 * noise's covariance.
 */
export function createWhitener({ driftKept, carryKept }, mix) {
	const count = driftKept.length;
	const driftGains = [];
	const carryGains = [];
	const scales = [];
	let driftVariance = mix.drift;
	let carryVariance = mix.carry;
	let covariance = 0;
	let logDeterminant = 0;

	for (let i = 0; i < count; i++) {
		driftVariance = mix.drift + driftKept[i] * driftKept[i] * (driftVariance - mix.drift);
		carryVariance = mix.carry + carryKept[i] * carryKept[i] * (carryVariance - mix.carry);
		covariance *= driftKept[i] * carryKept[i];

		const surpriseVariance = driftVariance + carryVariance + 2 * covariance + 1;
		const driftGain = (driftVariance + covariance) / surpriseVariance;
		const carryGain = (carryVariance + covariance) / surpriseVariance;
		driftVariance -= driftGain * driftGain * surpriseVariance;
		carryVariance -= carryGain * carryGain * surpriseVariance;
		covariance -= driftGain * carryGain * surpriseVariance;

		driftGains.push(driftGain);
		carryGains.push(carryGain);
		scales.push(1 / Math.sqrt(surpriseVariance));
		logDeterminant += Math.log(surpriseVariance);
	}

	function whiten(series) {
		const surprises = new Array(count);
		let drift = 0;
		let carry = 0;
		for (let i = 0; i < count; i++) {
			drift *= driftKept[i];
			carry *= carryKept[i];
			const surprise = series[i] - drift - carry;
			drift += driftGains[i] * surprise;
			carry += carryGains[i] * surprise;
			surprises[i] = surprise * scales[i];
		}
		return surprises;
	}

	return { whiten, logDeterminant };
}
