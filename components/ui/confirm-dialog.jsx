import * as AlertDialog from '@rn-primitives/alert-dialog';
import { View } from 'react-native';
import Button from './button';
import Overlay from './overlay';
import Text from './text';

/** Asks before something that cannot be undone. */
export default function ConfirmDialog({
	open,
	title,
	message,
	confirmLabel,
	cancelLabel = 'Cancel',
	busy = false,
	onConfirm,
	onCancel,
}) {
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
								<AlertDialog.Description asChild>
									<Text variant="secondary">{message}</Text>
								</AlertDialog.Description>
								<Button
									label={confirmLabel}
									variant="destructive"
									className="mt-3"
									busy={busy}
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
