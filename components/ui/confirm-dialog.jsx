import * as AlertDialog from '@rn-primitives/alert-dialog';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Button from './button';
import Overlay from './overlay';
import Text from './text';

/** Asks before something that cannot be undone. A long message scrolls, so both buttons stay in view. */
export default function ConfirmDialog({
	open,
	title,
	message,
	confirmLabel,
	cancelLabel = 'Cancel',
	onConfirm,
	onCancel,
}) {
	const { height } = useWindowDimensions();
	if (!open) return null;
	return (
		<AlertDialog.Root open onOpenChange={onCancel} style={{ position: 'absolute' }}>
			<AlertDialog.Portal>
				<Overlay modal>
					<View className="absolute inset-0 items-center justify-center bg-black/60 p-6 web:fixed">
						<AlertDialog.Content aria-modal>
							<View className="w-[272px] gap-2 rounded-widget border border-border bg-card p-5">
								<AlertDialog.Title asChild>
									<Text variant="heading" className="text-[17px]">
										{title}
									</Text>
								</AlertDialog.Title>
								<ScrollView alwaysBounceVertical={false} style={{ maxHeight: 0.3 * height }}>
									<AlertDialog.Description asChild>
										<Text variant="secondary">{message}</Text>
									</AlertDialog.Description>
								</ScrollView>
								<Button
									label={confirmLabel}
									variant="destructive"
									className="mt-3"
									onPress={onConfirm}
								/>
								<Button label={cancelLabel} variant="secondary" onPress={onCancel} />
							</View>
						</AlertDialog.Content>
					</View>
				</Overlay>
			</AlertDialog.Portal>
		</AlertDialog.Root>
	);
}
