/**
 * `Sharing` (see index.js) that keeps what it was given: everything in `sent`, and in `cached` what
 * a phone would still hold on disk.
 */
export function createLocalSharing() {
	const local = {
		hasShareSheet: true,
		sent: [],
		cached: [],
		mail: async (file, draft) => keep(file, { via: 'mail', ...draft }),
		share: async (file) => keep(file, { via: 'share' }),
		async clear() {
			local.cached = [];
		},
	};

	function keep(file, delivery) {
		local.cached = [file];
		local.sent.push({ ...file, ...delivery });
	}

	return local;
}
