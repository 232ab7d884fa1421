import ConnectionCard from './ConnectionCard';
import DisconnectButton from './DisconnectButton';
import HrvSourceCard from './HrvSourceCard';
import ImportCard from './ImportCard';
import LastSyncCard from './LastSyncCard';
import MetricsCard from './MetricsCard';
import MissingHrvNotice from './MissingHrvNotice';

export default function SyncOverview({ status }) {
	const { state, metrics, missingHrv, hrvSources, lastSyncAt, canImport } = status;
	const hasData = Object.values(metrics).some(({ latest }) => latest !== null);
	const isImportOnly = state === 'unavailable';
	return (
		<>
			<ConnectionCard status={status} />
			{canImport && isImportOnly && <ImportCard />}
			{missingHrv && <MissingHrvNotice {...missingHrv} hidesDenial={status.hidesDenial} />}
			{lastSyncAt !== null && <LastSyncCard lastSyncAt={lastSyncAt} metrics={metrics} />}
			{(hasData || state === 'connected') && <MetricsCard metrics={metrics} />}
			{hrvSources.options.length > 1 && <HrvSourceCard {...hrvSources} />}
			{canImport && !isImportOnly && <ImportCard isAside />}
			{status.canDisconnect && <DisconnectButton storeName={status.storeName} />}
		</>
	);
}
