import Lock from 'lucide-react-native/icons/lock';
import Button from '@/components/ui/button';
import { usePaywall } from '@/hooks/usePaywall';

export default function UnlockButton() {
	const openPaywall = usePaywall();
	const unlock = () => openPaywall({ reason: 'Lifestyle results are part of Premium.' });
	return <Button label="Unlock results" icon={Lock} onPress={unlock} />;
}
