import Badge from '@/components/ui/badge';
import { palette } from '@/constants/palette';
import { needsCheck } from '@/lib/readings';

export default function CheckBadge({ reading }) {
	return needsCheck(reading) ? <Badge label="Check reading" color={palette.moderate} /> : null;
}
