import NetInfo from '@react-native-community/netinfo';

// Left to itself NetInfo polls a web address. The system's own word on the connection is enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
	/** False only when the system says there is no connection; not knowing counts as online. */
	isOnline: async () => (await NetInfo.refresh()).isConnected !== false,
};
