import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { mean, median, standardDeviation, sumSimple } from 'simple-statistics';
import { createWhitener, decayBetween, NOISE_MIXES, TYPICAL_MIX } from './noise';

const LEVEL_PRIOR_SD = 10;
// A term that showed nothing in the rough fit is still allowed about this much.
const QUIET_PRIOR_SD = 0.02;
// Part of every rough estimate is noise, so a term earns only this share of it.
const EARNED_SHARE = 0.7;
// One imagined morning of this much noise keeps intervals open when the data has none.
const PRIOR_MISFIT = 0.1 ** 2;
const CLIP_AT_SDS = 1.25;
const MIN_CLIP = 0.03;
const NEGLIGIBLE_WEIGHT = 0.01;

function dot(a, b) {
	let total = 0;
	for (let i = 0, count = a.length; i < count; i++) total += a[i] * b[i];
	return total;
}

/** Ridge regression under one noise mix. `variance`, a guess at the noise, scales the priors. */
function fitMix({ whiten, logDeterminant }, values, columns, priorSds, variance) {
	const surprises = whiten(values);
	const whitened = columns.map(whiten);
	const penalties = priorSds.map((sd) => variance / (sd * sd));
	const products = whitened.map(() => []);
	whitened.forEach((column, i) => {
		for (let j = 0; j <= i; j++) products[i][j] = products[j][i] = dot(column, whitened[j]);
		products[i][i] += penalties[i];
	});
	const cholesky = new CholeskyDecomposition(products);
	const inverse = cholesky.solve(Matrix.eye(columns.length)).to2DArray();

	const projections = whitened.map((column) => dot(column, surprises));
	const estimates = inverse.map((row) => dot(row, projections));
	const spreads = inverse.map((row, i) => row[i]);
	const misfit = dot(surprises, surprises) - dot(estimates, projections) + PRIOR_MISFIT;
	const shrinkage = sumSimple(estimates.map((estimate, i) => penalties[i] * estimate * estimate));
	const freedom = values.length + 1 - (columns.length - dot(penalties, spreads));
	const pivots = cholesky.lowerTriangularMatrix.diag();
	const complexity = sumSimple(pivots.map((pivot, i) => Math.log((pivot * pivot) / penalties[i])));

	return {
		estimates,
		spreads,
		penalties,
		freedom,
		noiseVariance: (misfit - shrinkage) / freedom,
		logEvidence: -(values.length * Math.log(misfit) + logDeterminant + complexity) / 2,
	};
}

/** How well a mix explains `series` with no terms at all, which is far cheaper than a fit. */
function screenMix(whitener, series) {
	const surprises = whitener.whiten(series);
	const misfit = dot(surprises, surprises) + PRIOR_MISFIT;
	const logEvidence = -(series.length * Math.log(misfit) + whitener.logDeterminant) / 2;
	return { whitener, misfit, logEvidence };
}

/** Each candidate's weight, from its `logEvidence`; the best has 1. */
function weightsOf(candidates) {
	const best = Math.max(...candidates.map(({ logEvidence }) => logEvidence));
	return candidates.map(({ logEvidence }) => Math.exp(logEvidence - best));
}

/** Pulls freak mornings in to `CLIP_AT_SDS` from the fit (Huber's pseudo-observations). */
function clipOutliers(values, columns, estimates) {
	const raw = [...values];
	columns.forEach((column, term) => {
		const estimate = estimates[term];
		for (let i = 0, count = raw.length; i < count; i++) raw[i] -= estimate * column[i];
	});
	const centre = mean(raw);
	const limit = Math.max(CLIP_AT_SDS * standardDeviation(raw), MIN_CLIP);
	const residuals = raw.map((value) => Math.min(centre + limit, Math.max(centre - limit, value)));
	return {
		residuals,
		clipped: values.map((value, i) => value - raw[i] + residuals[i]),
		shareUntouched: residuals.filter((residual, i) => residual === raw[i]).length / values.length,
	};
}

/** One term of a fit, with its own prior swapped for `priorSd` and the others' left as they are. */
function withOwnPrior({ estimates, spreads, penalties, noiseVariance }, term, priorSd) {
	const precision = 1 / spreads[term] - penalties[term] + noiseVariance / (priorSd * priorSd);
	return {
		estimate: estimates[term] / spreads[term] / precision,
		variance: noiseVariance / precision,
	};
}

/**
 * Regresses `values` on all `terms` at once, allowing for drift, carry-over and freak mornings.
 * Needs one value or more. Terms may be constant or identical: their priors keep the fit finite.
 * @param {number[]} dayNumbers ascending, one for each value
 * @param {{ column: number[], priorSd: number }[]} terms
 * @returns {{ estimate: number, sd: number, freedom: number }[]} one for each term
 */
export function regress(dayNumbers, values, terms) {
	const level = median(values);
	const centred = values.map((value) => value - level);
	const columns = [...terms.map((term) => term.column), values.map(() => 1)];
	const decay = decayBetween(dayNumbers);

	// A rough fit finds the freak mornings, the likely noise mixes and the terms that matter.
	const typical = createWhitener(decay, TYPICAL_MIX);
	const priorSds = [...terms.map((term) => term.priorSd), LEVEL_PRIOR_SD];
	const roughVariance = screenMix(typical, centred).misfit / values.length;
	const rough = fitMix(typical, centred, columns, priorSds, roughVariance);
	const { residuals, clipped, shareUntouched } = clipOutliers(centred, columns, rough.estimates);
	const screened = NOISE_MIXES.map((mix) => screenMix(createWhitener(decay, mix), residuals));
	const screenWeights = weightsOf(screened);

	// Adjusting in full for habits that do nothing only adds noise, so the final fits give each
	// term room by what it used in the rough one. Each is then read off under its own full prior.
	const earnedSds = [
		...terms.map((_, i) => Math.hypot(QUIET_PRIOR_SD, EARNED_SHARE * rough.estimates[i])),
		LEVEL_PRIOR_SD,
	];
	const fits = screened
		.filter((_, i) => screenWeights[i] > NEGLIGIBLE_WEIGHT)
		.map(({ whitener, misfit }) =>
			fitMix(whitener, clipped, columns, earnedSds, misfit / rough.freedom)
		);
	const weights = weightsOf(fits);
	const average = (numbers) => dot(numbers, weights) / sumSimple(weights);

	const freedom = average(fits.map((fit) => fit.freedom));
	return terms.map(({ priorSd }, i) => {
		const owns = fits.map((fit) => withOwnPrior(fit, i, priorSd));
		const estimate = average(owns.map((own) => own.estimate));
		const variance = average(owns.map((own) => own.variance + (own.estimate - estimate) ** 2));
		// Clipping hides some of the scatter, and dividing by the untouched share puts it back.
		return { estimate, sd: Math.sqrt(variance) / shareUntouched, freedom };
	});
}
