import { useLocalSearchParams } from 'expo-router';
import LogTagsOffer from '@/components/measure/LogTagsOffer';
import { useRead } from '@/hooks/useRead';
import { readReading } from '@/services/readings/stored-reading';
export default function I() {
	const { data } = useRead(readReading, useLocalSearchParams().id);
	return data ? <LogTagsOffer reading={data} /> : null;
}
