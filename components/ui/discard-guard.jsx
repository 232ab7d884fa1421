import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useBrowserExitGuard } from '@/hooks/useBrowserExitGuard';
import ConfirmDialog from './confirm-dialog';

/**
 * While `active`, asks before the screen is left by its close button, a swipe or a back button.
 * To leave without the question after a save, turn `active` off and navigate in an effect
 * (useAfterSave does).
 */
export default function DiscardGuard({
	active,
	title = 'Discard your changes?',
	message = 'What you entered has not been saved.',
}) {
	const navigation = useNavigation();
	const [heldAction, setHeldAction] = useState(null);
	usePreventRemove(active, ({ data }) => setHeldAction(data.action));
	useBrowserExitGuard(active);

	return (
		<ConfirmDialog
			open={heldAction !== null}
			title={title}
			message={message}
			confirmLabel="Discard"
			cancelLabel="Keep"
			onCancel={() => setHeldAction(null)}
			onConfirm={() => {
				setHeldAction(null);
				navigation.dispatch(heldAction);
			}}
		/>
	);
}
