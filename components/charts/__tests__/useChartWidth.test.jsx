import { act, renderHook } from '@testing-library/react-native';
import { ScreenPadding } from '@/components/ui/screen';
import { useChartWidth } from '../useChartWidth';

function mountChart({ padding, width }) {
	const wrapper = ({ children }) => <ScreenPadding value={padding}>{children}</ScreenPadding>;
	const { result } = renderHook(useChartWidth, { wrapper });
	const firstWidth = result.current.width;
	const measure = jest.fn(() => ({ width }));
	act(() => result.current.ref({ getBoundingClientRect: measure }));
	return { result, firstWidth, measure };
}

test('only the first chart in a room is measured on mount', () => {
	expect(mountChart({ padding: 16, width: 324 }).result.current.width).toBe(324);
	expect(mountChart({ padding: 20, width: 316 }).result.current.width).toBe(316);

	const later = mountChart({ padding: 16, width: 324 });
	expect(later.firstWidth).toBe(324);
	expect(later.measure).not.toHaveBeenCalled();
});

test('layout corrects a width that was taken from another chart', () => {
	mountChart({ padding: 24, width: 308 });
	const { result } = mountChart({ padding: 24, width: 200 });
	act(() => result.current.onLayout({ nativeEvent: { layout: { width: 200 } } }));
	expect(result.current.width).toBe(200);
});
