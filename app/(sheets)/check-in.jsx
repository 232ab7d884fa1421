import CheckInSheet from '@/components/context/CheckInSheet';

export default function CheckInRoute() {
	return <CheckInSheet />;
}
