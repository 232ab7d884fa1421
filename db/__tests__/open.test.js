test('a browser too full to make the database says so', async () => {
	const refusal = new Error('QuotaExceededError: No space available for this operation');
	jest.doMock('expo-sqlite', () => ({ openDatabaseAsync: () => Promise.reject(refusal) }));
	const { openDatabase } = require('../open');

	await expect(openDatabase('hrv.db')).rejects.toMatchObject({ code: 'disk_full' });
});
