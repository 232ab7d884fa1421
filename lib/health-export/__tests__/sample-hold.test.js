import { exportXml, simulateExport } from '@/test/health-export';
import { createSampleHold } from '../sample-hold';
import { readSamples } from './read-all';

const simulated = (options) => readSamples(exportXml(...simulateExport(options).records()));

test('gives back exactly what it was given, across batches', async () => {
	const samples = await simulated({ dayCount: 20, heartRatesPerDay: 240 });
	samples[3] = { ...samples[3], offsetMinutes: -210, origin: 'ring', originName: 'Ring' };
	const hold = createSampleHold();
	samples.forEach(hold.add);
	expect(hold.batchCount()).toBe(2);
	expect([...hold.samplesOf(0), ...hold.samplesOf(1)]).toEqual(samples);
});

test('drops a repeat within a batch, and refuses more than its limit', async () => {
	const [sample] = await simulated({ dayCount: 1 });
	const hold = createSampleHold(2);
	[sample, sample].forEach(hold.add);
	expect(hold.samplesOf(0)).toEqual([sample]);
	expect(() => hold.add(sample)).toThrow('more than the limit');
});
