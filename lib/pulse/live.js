import { blockHasPulse, blocksEnded, blocksToSpare, readWindow } from './blocks';
import { createContact, isFaint } from './contact';
import { CHANNELS, emptyFrames, framesBetween, isWholeFrame } from './frames';
import { MIN_QUALITY, READING_MS } from './rules';
import { createWaveform } from './waveform';

const SEARCH_MS = 10000;
/** Just enough for three intervals at 42 bpm. */
const WINDOW_MS = 6500;
const LOOK_EVERY_MS = 250;
const MIN_LIVE_INTERVALS = 3;
/** Noise can pass one look by chance, but seldom this many in a row. */
const LOOKS_TO_TRUST = 3;
/** A new finger gets this long to show a pulse before it is blamed for the lack of one. */
const GRACE_MS = 6000;
/** A timestamp further back than this is a camera clock that restarted, not a frame out of order. */
const RESTART_MS = 1000;

/** Reads the last few seconds in one channel per look, and moves on from a channel that fails. */
function createTracker() {
	let channel = 0;
	let passes = 0;
	let latest = [];

	function look(recent) {
		const figures = readWindow(recent, CHANNELS[channel]);
		const hasEnough = figures?.rrIntervalsMs.length >= MIN_LIVE_INTERVALS;
		const quality = hasEnough ? figures.qualityScore : 0;
		passes = quality >= MIN_QUALITY ? passes + 1 : 0;
		if (passes === 0) channel = (channel + 1) % CHANNELS.length;
		latest = [...latest, quality].slice(-CHANNELS.length);
		return {
			isTrusted: passes >= LOOKS_TO_TRUST,
			heartRateBpm: figures?.heartRateBpm,
			quality: Math.max(...latest),
		};
	}
	return look;
}

/** Judges each block of the countdown as it ends, one channel per step. */
function createAudit(frames, startMs, kind) {
	let block = 0;
	let channel = 0;
	let lost = 0;

	function step() {
		const hasPulse = blockHasPulse(frames, startMs, block, CHANNELS[channel++]);
		if (!hasPulse && channel < CHANNELS.length) return;
		if (!hasPulse) lost++;
		block++;
		channel = 0;
	}
	return {
		step,
		isDue: (elapsedMs) => block < blocksEnded(elapsedMs, kind),
		isHopeless: () => lost > blocksToSpare(kind),
	};
}

/**
 * A reading in progress, timed only by its frames. No frame costs more than one channel's analysis
 * of a few seconds.
 *
 * - `push({ timeMs, red, green, blue })` returns the next point of the waveform, from -1 to 1. A frame
 *   that is broken, out of order or past the end is ignored.
 * - `status()` returns the same object until the next frame. `fingerSettled` and `hopeless` stay true
 *   once set, and `analyzePulse` discards every reading that was `hopeless`.
 * - `frames()` returns the countdown's frames, for `analyzePulse`.
 */
export function createLiveReading(kind) {
	const frames = emptyFrames();
	const contact = createContact();
	const draw = createWaveform();
	const look = createTracker();
	let audit = null;
	let startMs = null;
	let lookedMs = -Infinity;
	let clockShiftMs = 0;
	let point = 0;
	let pulse = { heartRateBpm: null, quality: null, hint: null };
	let status = {
		phase: 'searching',
		remainingMs: READING_MS[kind],
		...pulse,
		fingerSettled: false,
		hopeless: false,
	};

	function hintWithoutPulse(nowMs) {
		if (contact.coveredMs() === null) return 'no_finger';
		if (contact.coveredMs() < GRACE_MS) return null;
		return isFaint(frames, nowMs) ? 'pressing' : 'moving';
	}

	function followPulse(nowMs) {
		lookedMs = nowMs;
		if (contact.isDark()) return { heartRateBpm: null, quality: 0, hint: 'too_dark' };
		const { isTrusted, heartRateBpm, quality } = look(framesBetween(frames, nowMs - WINDOW_MS));
		// The window still holds beats for some seconds after a finger that had a pulse is lifted.
		const isLifted = pulse.heartRateBpm !== null || pulse.isLifted;
		if (isLifted && contact.coveredMs() === null && quality >= MIN_QUALITY) {
			return { heartRateBpm: null, quality: 0, hint: 'no_finger', isLifted };
		}
		if (isTrusted) {
			contact.notePulse();
			return { heartRateBpm, quality, hint: null };
		}
		if (quality >= MIN_QUALITY)
			return { ...pulse, quality: pulse.heartRateBpm === null ? pulse.quality : quality };
		const hint = hintWithoutPulse(nowMs);
		return { heartRateBpm: null, quality: hint === null ? null : quality, hint };
	}

	/** The frame's time on a clock that always rises, or null for a frame that is out of order. */
	function risingTime(timeMs) {
		const lastMs = frames.timeMs[frames.timeMs.length - 1] ?? -Infinity;
		if (timeMs + clockShiftMs < lastMs - RESTART_MS) clockShiftMs = lastMs - timeMs;
		return timeMs + clockShiftMs > lastMs ? timeMs + clockShiftMs : null;
	}

	function push(frame) {
		if (status.phase === 'finished' || !isWholeFrame(frame)) return point;
		const nowMs = risingTime(frame.timeMs);
		if (nowMs === null) return point;
		const { red, green, blue } = frame;
		frames.timeMs.push(nowMs);
		for (const channel of CHANNELS) frames[channel].push(frame[channel]);
		contact.push({ timeMs: nowMs, red, green, blue });

		if (audit?.isDue(nowMs - startMs)) audit.step();
		else if (nowMs - lookedMs >= LOOK_EVERY_MS) pulse = followPulse(nowMs);

		const hasPulse = pulse.heartRateBpm !== null;
		if (!audit && (hasPulse || nowMs - frames.timeMs[0] >= SEARCH_MS)) {
			startMs = nowMs;
			audit = createAudit(frames, startMs, kind);
		}
		const remainingMs = Math.max(0, READING_MS[kind] - (audit ? nowMs - startMs : 0));
		const countdownPhase = remainingMs > 0 ? 'measuring' : 'finished';
		status = {
			phase: audit ? countdownPhase : 'searching',
			remainingMs,
			heartRateBpm: pulse.heartRateBpm,
			quality: pulse.quality,
			hint: pulse.hint,
			fingerSettled: status.fingerSettled || hasPulse || contact.isSteady(),
			hopeless: audit?.isHopeless() ?? false,
		};
		point = draw(nowMs, red + green + blue);
		return point;
	}

	return { push, status: () => status, frames: () => framesBetween(frames, startMs ?? Infinity) };
}
