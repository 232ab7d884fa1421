import { QueryObserver } from '@tanstack/react-query';
import { createTestApp } from '@/test/app';
import { watchApp } from '../query-client';

const settled = () => new Promise((resolve) => setTimeout(resolve, 0));

test.each([
	['stays in view', false],
	['is covered meanwhile', true],
])('a read that a write overtakes is made again when its screen %s', async (_, isCovered) => {
	const app = await createTestApp();
	const { queryClient, stop } = watchApp(app);
	let finishFirstRead;
	const queryFn = jest
		.fn(async () => 'after the write')
		.mockReturnValueOnce(new Promise((resolve) => (finishFirstRead = resolve)));
	const observer = new QueryObserver(queryClient, { queryKey: ['slow'], queryFn });
	const leave = observer.subscribe(() => {});

	if (isCovered) leave();
	await app.db.write(() => {});
	await settled();
	finishFirstRead('before the write');
	await settled();
	observer.subscribe(() => {});
	await settled();

	const shown = queryClient.getQueryData(['slow']);
	stop();
	expect(shown).toBe('after the write');
});
