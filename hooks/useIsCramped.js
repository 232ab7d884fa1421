import { useWindowDimensions } from 'react-native';

/** Rows are drawn for phones from 320 px wide, and have a little to spare. */
const NARROWEST_PX = 300;

/** Whether the text is so large for this screen that what stands side by side must be stacked. */
export function useIsCramped() {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < NARROWEST_PX;
}
