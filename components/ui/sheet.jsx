import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { palette } from '@/constants/palette';
import { useGoBack } from '@/hooks/useGoBack';
import { describeError } from '@/lib/errors';
import Banner from './banner';
import DemoBadge from './demo-badge';
import IconButton from './icon-button';
import Screen from './screen';
import Text from './text';

/**
 * The frame of a route in app/(sheets): close, title and, with `onSave`, a tick. An `error` stays
 * in view above the scrolling body. `page` is as in Screen.
 */
export default function Sheet({ title, onSave, saving = false, error, page, children }) {
	const goBack = useGoBack();
	return (
		<SafeAreaView edges={['top']} style={{ flex: 1, backgroundColor: palette.background }}>
			<View className="flex-row items-center px-3 py-2">
				<IconButton label="Close" icon={CircleX} size={28} color={palette.muted} onPress={goBack} />
				<View className="min-w-0 flex-1 flex-row flex-wrap items-center justify-center gap-x-2">
					<Text variant="heading" capped className="shrink text-center text-[17px]">
						{title}
					</Text>
					<DemoBadge />
				</View>
				{onSave ? (
					<IconButton label="Save" icon={CircleCheck} size={28} busy={saving} onPress={onSave} />
				) : (
					<View className="w-11" />
				)}
			</View>
			{error ? (
				<View className="px-5 pb-2">
					<Banner tone="error" message={describeError(error)} />
				</View>
			) : null}
			<KeyboardAvoidingView
				enabled={Platform.OS === 'android'}
				behavior="padding"
				style={{ flex: 1 }}
			>
				<Screen padding={20} page={page}>
					{children}
				</Screen>
			</KeyboardAvoidingView>
		</SafeAreaView>
	);
}
