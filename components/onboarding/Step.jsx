import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Button from '@/components/ui/button';
import Screen from '@/components/ui/screen';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { cn } from '@/lib/cn';

const STEP_COUNT = 5;

/**
 * One page of onboarding: a picture or `icon`, its words, where it stands, and `children` as its
 * buttons. A `consent` button goes under the words, where a double tap on Next cannot reach it.
 */
export default function Step({ index, picture, icon: Icon, title, paragraphs, consent, children }) {
	const across = Math.min(128, 0.15 * useWindowDimensions().height);
	return (
		<SafeAreaView edges={['top']} style={{ flex: 1 }}>
			<Screen padding={24} page={index}>
				<View className="grow items-center justify-center gap-4 py-4">
					<View aria-hidden className="mb-4 w-full items-center">
						{picture ?? (
							<View
								className="items-center justify-center rounded-full bg-card"
								style={{ width: across, height: across }}
							>
								<Icon size={0.44 * across} strokeWidth={1.25} color={palette.accent} />
							</View>
						)}
					</View>
					<Text variant="title" capped className="text-center text-2xl">
						{title}
					</Text>
					{paragraphs.map((text) => (
						<Text key={text} className="text-center text-muted">
							{text}
						</Text>
					))}
					{consent && <Button className="self-stretch" {...consent} />}
				</View>
				<View
					accessible
					role="img"
					aria-label={`Step ${index + 1} of ${STEP_COUNT}`}
					className="flex-row justify-center gap-2"
				>
					{Array.from({ length: STEP_COUNT }, (_, dot) => (
						<View
							key={dot}
							className={cn('h-2 rounded-full', dot === index ? 'w-5 bg-accent' : 'w-2 bg-border')}
						/>
					))}
				</View>
				<View className={cn('min-h-[104px] gap-2', consent && 'justify-end')}>{children}</View>
			</Screen>
		</SafeAreaView>
	);
}
