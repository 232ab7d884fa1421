import ListRow from '@/components/ui/list-row';
import Widget from '@/components/ui/widget';
import { factorLabel } from '@/lib/impact/factors';
import { percentOf } from '@/lib/impact/wording';
import { openTag } from './open-tag';

/** The habits that a tag usually comes with, each leading to its own screen. */
export default function Companions({ companions, rangeDays }) {
	if (companions.length === 0) return null;
	return (
		<Widget title="Usually comes with" flush>
			{companions.map(({ tag, share, shareOtherwise }) => (
				<ListRow
					key={tag}
					title={factorLabel(tag)}
					detail={`On ${percentOf(share)} of these days, and ${percentOf(shareOtherwise)} of others`}
					onPress={() => openTag(tag, rangeDays)}
				/>
			))}
		</Widget>
	);
}
