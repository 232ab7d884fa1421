import { dayChart } from '@/lib/charts/days';
import { layoutChart } from '@/lib/charts/layout';
import { summariseSeries } from '@/lib/trends/wording';
import { markup } from './html';

const SIZE = { width: 700, height: 170 };

function drawLayer({ type, dashed, path, dots }) {
	const marks = dashed ? [] : dots.map(({ x, y }) => markup`<circle cx="${x}" cy="${y}" r="2.5"/>`);
	return markup`<path class="${dashed ? 'baseline' : type}" d="${path}"/>${marks}`;
}

/** One series of `trendSeries` as a titled SVG. Null when it has no values. */
export function reportChart(series, range) {
	const summary = summariseSeries(series);
	if (summary === null) return null;
	const { frame, xTicks, yTicks, layers } = layoutChart({
		...SIZE,
		...dayChart({ ...range, layers: series.layers }),
		yTicks: series.yTicks,
	});
	const key = layers.map(
		({ label, dashed }) => label && ` ${dashed ? 'Dotted' : 'Shaded'}: ${label.toLowerCase()}.`
	);
	const grid = yTicks.map(
		({ y, label }) => markup`<line x1="${frame.left}" x2="${frame.right}" y1="${y}" y2="${y}"/>
			<text x="${frame.left - 8}" y="${y + 4}" text-anchor="end">${label}</text>`
	);
	const dates = xTicks.map(
		({ x, label }) =>
			markup`<text x="${x}" y="${SIZE.height - 6}" text-anchor="middle">${label}</text>`
	);
	return markup`<section class="whole">
		<h2>${series.title}</h2>
		<p class="muted">${summary}.${key}</p>
		<svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" role="img" aria-label="${summary}">
			${grid}${dates}${layers.map(drawLayer)}
		</svg>
	</section>`;
}
