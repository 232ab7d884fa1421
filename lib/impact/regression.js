import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { median, medianAbsoluteDeviation, sumSimple } from 'simple-statistics';
import { createWhitener, decayBetween, NOISE_MIXES } from './noise';

const LEVEL_PRIOR_SD = 10;
// One imagined morning of this much noise keeps intervals open when the data has none.
const PRIOR_NOISE_SD = 0.1;
const MIN_ROBUST_SD = 0.02;
const MAD_TO_SD = 1.4826;
const CLIP_AT_SDS = 1.5;
// A term that showed nothing in the rough fit is still allowed about this much.
const QUIET_PRIOR_SD = 0.03;
const NEGLIGIBLE_WEIGHT = 0.01;

function dot(a, b) {
	let total = 0;
	for (let i = 0, count = a.length; i < count; i++) total += a[i] * b[i];
	return total;
}

/** The terms as one noise mix sees them, with the products of every pair. */
function whitenTerms(whitener, columns) {
	const whitened = columns.map(whitener.whiten);
	const products = whitened.map(() => []);
	whitened.forEach((column, i) => {
		for (let j = 0; j <= i; j++) products[i][j] = products[j][i] = dot(column, whitened[j]);
	});
	return { ...whitener, whitened, products };
}

/** Ridge regression under one mix. `noiseVariance` sets how hard the priors pull. */
function fitMix(mix, values, priorSds, noiseVariance) {
	const surprises = mix.whiten(values);
	const total = dot(surprises, surprises);
	const variance = noiseVariance ?? (total + PRIOR_NOISE_SD ** 2) / values.length;
	const penalties = priorSds.map((sd) => variance / (sd * sd));
	const cholesky = new CholeskyDecomposition(Matrix.diag(penalties).add(mix.products));
	const inverse = cholesky.solve(Matrix.eye(penalties.length)).to2DArray();

	const projections = mix.whitened.map((column) => dot(column, surprises));
	const estimates = inverse.map((row) => dot(row, projections));
	const spreads = inverse.map((row, i) => row[i]);
	const misfit = total - dot(estimates, projections) + PRIOR_NOISE_SD ** 2;
	const shrinkage = sumSimple(estimates.map((estimate, i) => penalties[i] * estimate * estimate));
	const freedom = values.length + 1 - (penalties.length - dot(penalties, spreads));
	const pivots = cholesky.lowerTriangularMatrix.diag();
	const complexity = sumSimple(pivots.map((pivot, i) => Math.log((pivot * pivot) / penalties[i])));

	return {
		mix,
		estimates,
		spreads,
		penalties,
		freedom,
		noiseVariance: (misfit - shrinkage) / freedom,
		logEvidence: -(values.length * Math.log(misfit) + mix.logDeterminant + complexity) / 2,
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

/** Weighs the fits by how well each explains the data. `average(pick)` is their weighted mean. */
function weighFits(allFits) {
	const best = Math.max(...allFits.map((fit) => fit.logEvidence));
	const fits = allFits.filter((fit) => Math.exp(fit.logEvidence - best) > NEGLIGIBLE_WEIGHT);
	const weights = fits.map((fit) => Math.exp(fit.logEvidence - best));
	return { fits, average: (pick) => dot(fits.map(pick), weights) / sumSimple(weights) };
}

/** Pulls freak mornings in to `CLIP_AT_SDS` from the fit (Huber's pseudo-observations). */
function clipOutliers(values, columns, estimates) {
	const residuals = [...values];
	columns.forEach((column, term) => {
		const estimate = estimates[term];
		for (let i = 0; i < residuals.length; i++) residuals[i] -= estimate * column[i];
	});
	const centre = median(residuals);
	const limit =
		CLIP_AT_SDS * Math.max(MAD_TO_SD * medianAbsoluteDeviation(residuals), MIN_ROBUST_SD);
	const excesses = residuals.map(
		(residual) => residual - Math.min(centre + limit, Math.max(centre - limit, residual))
	);
	return {
		clipped: values.map((value, i) => value - excesses[i]),
		shareUntouched: excesses.filter((excess) => excess === 0).length / values.length,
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
	const priorSds = [...terms.map((term) => term.priorSd), LEVEL_PRIOR_SD];
	const decay = decayBetween(dayNumbers);
	const mixes = NOISE_MIXES.map((mix) => whitenTerms(createWhitener(decay, mix), columns));

	const rough = weighFits(mixes.map((mix) => fitMix(mix, centred, priorSds)));
	const roughEstimates = columns.map((_, i) => rough.average((fit) => fit.estimates[i]));
	const { clipped, shareUntouched } = clipOutliers(centred, columns, roughEstimates);
	// Adjusting in full for habits that do nothing only adds noise, so the second fit gives each
	// term as much room as it used in the first. Each is then read off under its own full prior.
	const earnedSds = terms.map((_, i) => Math.hypot(QUIET_PRIOR_SD, roughEstimates[i]));
	const { average } = weighFits(
		rough.fits.map((fit) =>
			fitMix(fit.mix, clipped, [...earnedSds, LEVEL_PRIOR_SD], fit.noiseVariance)
		)
	);

	const freedom = average((fit) => fit.freedom);
	return terms.map(({ priorSd }, i) => {
		const estimate = average((fit) => withOwnPrior(fit, i, priorSd).estimate);
		const variance = average((fit) => {
			const own = withOwnPrior(fit, i, priorSd);
			return own.variance + (own.estimate - estimate) ** 2;
		});
		// Clipping hides some of the scatter, and dividing by the untouched share puts it back.
		return { estimate, sd: Math.sqrt(variance) / shareUntouched, freedom };
	});
}
