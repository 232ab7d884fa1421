import { router } from 'expo-router';
import Button from '@/components/ui/button';
export default function I() {
	return <Button label="Measure" onPress={() => router.push('/measure')} />;
}
