import { z } from 'zod';

const CHANNELS = ['timeMs', 'red', 'green', 'blue'];

const framesSchema = z
	.object(
		Object.fromEntries(
			CHANNELS.map((name) => {
				const error = `"frames.${name}" must be a list of numbers.`;
				return [name, z.array(z.number(error), error)];
			})
		),
		'A recording needs "frames", with timeMs, red, green and blue.'
	)
	.refine(
		(frames) => CHANNELS.every((name) => frames[name].length === frames.timeMs.length),
		'The lists in "frames" must be equally long.'
	);

/** A camera recording as a file: each frame's time and mean brightness, 0 to 255. */
export const recordingSchema = z.object(
	{
		kind: z.enum(['hrv_hr', 'hr_only'], '"kind" must be "hrv_hr" or "hr_only".').default('hrv_hr'),
		frames: framesSchema,
	},
	'A recording is a JSON object with "kind" and "frames".'
);
