import { use, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScreenPadding } from '@/components/ui/screen';

const knownWidths = new Map();

/**
 * A chart's `width`, and the `ref` and `onLayout` of the view that it fills. onLayout alone would
 * leave the first frame blank, and measuring on mount lays the screen out twice. So only the first
 * chart is measured on mount, and later ones in the same room start from its width.
 */
export function useChartWidth() {
	const room = useWindowDimensions().width - 2 * use(ScreenPadding);
	const [width, setWidth] = useState(knownWidths.get(room) ?? 0);

	function learn(size) {
		knownWidths.set(room, size.width);
		setWidth(size.width);
	}
	return {
		width,
		ref(view) {
			if (view && width === 0) learn(view.getBoundingClientRect());
		},
		onLayout: ({ nativeEvent }) => learn(nativeEvent.layout),
	};
}
