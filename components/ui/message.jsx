import { View } from 'react-native';
import { palette } from '@/constants/palette';
import Button from './button';
import Text from './text';

/** A centred icon, title and text with an optional `action`: the empty, locked and error states. */
export default function Message({
	icon: Icon,
	color = palette.accent,
	title,
	text,
	action,
	children,
}) {
	return (
		<View className="items-center gap-3 px-4 py-8">
			{Icon && (
				<View className="h-16 w-16 items-center justify-center rounded-full border border-border bg-card">
					<Icon size={28} color={color} strokeWidth={1.5} />
				</View>
			)}
			<Text variant="heading" className="text-center">
				{title}
			</Text>
			{text ? (
				<Text variant="secondary" className="text-center">
					{text}
				</Text>
			) : null}
			{action ? <Button className="mt-1 px-6" {...action} /> : null}
			{children}
		</View>
	);
}
