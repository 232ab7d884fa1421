import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import Overlay from '@/components/ui/overlay';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { useToast } from '@/stores/toast';

const ABOVE_TAB_BAR = 72;
const AT_ONCE = { type: 'timing', duration: 0 };

const bubble = (Icon, color) =>
	function Bubble({ text1 }) {
		return (
			<View
				role="status"
				className="mx-4 flex-row items-center gap-2.5 rounded-card bg-border px-4 py-3"
			>
				<Icon size={18} color={color} />
				<Text className="shrink text-sm">{text1}</Text>
			</View>
		);
	};

const BUBBLES = {
	success: bubble(CircleCheck, palette.good),
	error: bubble(TriangleAlert, palette.danger),
};

/** Mounts afresh for each toast, which is what lifts it above an open iOS sheet. */
export default function ToastHost() {
	const { toast, clear } = useToast();
	const isReduced = useReducedMotion();
	const { bottom } = useSafeAreaInsets();

	useEffect(() => {
		if (!toast) return;
		Toast.show({
			type: toast.type,
			text1: toast.text,
			visibilityTime: toast.type === 'error' ? 6000 : 2500,
			animationConfig: isReduced ? AT_ONCE : undefined,
			onHide: () => clear(toast),
		});
		AccessibilityInfo.announceForAccessibility(toast.text);
	}, [toast, clear, isReduced]);

	if (!toast) return null;
	return (
		<Overlay key={toast.id}>
			<Toast config={BUBBLES} position="bottom" bottomOffset={bottom + ABOVE_TAB_BAR} />
		</Overlay>
	);
}
