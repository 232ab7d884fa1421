import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';
import Badge from '@/components/ui/badge';
import ListRow from '@/components/ui/list-row';
import QueryView from '@/components/ui/query-view';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { useAllowances } from '@/hooks/useAllowances';
import { useLimits } from '@/hooks/useSettings';
import { READING_MS } from '@/lib/pulse';
import PlacementHelp from './PlacementHelp';

export const KIND_CHOICES = [
	{
		kind: 'hrv_hr',
		title: 'HRV + heart rate',
		icon: Activity,
		use: 'The first one between 04:00 and 11:00 sets your Recovery Score.',
	},
	{
		kind: 'hr_only',
		title: 'Heart rate only',
		icon: Heart,
		use: 'A quick check at rest, after exercise or under stress.',
	},
];

function describeLeft(left, limit) {
	if (left === Infinity) return 'Unlimited';
	return left === 0 ? 'None left today' : `${left} of ${limit} left today`;
}

/** The two kinds of reading, each with what is left of it today. */
export default function KindChooser({ onChoose }) {
	const allowances = useAllowances();
	const limits = useLimits();

	function renderChoice(choice, left) {
		const { kind, title, icon, use } = choice;
		return (
			<ListRow
				key={kind}
				card
				icon={icon}
				title={title}
				detail={use}
				onPress={() => onChoose(choice)}
			>
				<View className="mt-1.5 flex-row flex-wrap gap-1.5">
					<Badge label={`${READING_MS[kind] / 1000} s`} />
					<Badge
						label={describeLeft(left, limits[kind])}
						color={left === 0 ? palette.moderate : palette.foreground}
					/>
				</View>
			</ListRow>
		);
	}

	return (
		<QueryView query={allowances}>
			{(left) => (
				<>
					<View className="grow justify-center">
						<PlacementHelp />
					</View>
					<View className="gap-2">
						{KIND_CHOICES.map((choice) => renderChoice(choice, left[choice.kind]))}
					</View>
					<Text variant="caption" className="text-center">
						No picture is stored or sent. A discarded reading is never counted.
					</Text>
				</>
			)}
		</QueryView>
	);
}
