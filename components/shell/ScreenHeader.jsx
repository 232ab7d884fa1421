import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DemoBadge from '@/components/ui/demo-badge';
import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import { useGoBack } from '@/hooks/useGoBack';
import { cn } from '@/lib/cn';

/** The header of a tab or, with `back`, of a pushed screen. `right()` draws its action. */
function ScreenHeader({ title, right, back = false }) {
	const { top } = useSafeAreaInsets();
	const goBack = useGoBack();
	return (
		<View className="bg-background" style={{ paddingTop: top }}>
			<View className={cn('min-h-14 flex-row items-center gap-1 pr-3', back ? 'pl-1' : 'pl-4')}>
				{back && <IconButton label="Back" icon={ChevronLeft} size={28} onPress={goBack} />}
				<Text variant="title" capped className="min-w-0 flex-1" numberOfLines={2}>
					{title}
				</Text>
				<DemoBadge />
				{right?.()}
			</View>
		</View>
	);
}

export default memo(ScreenHeader);
