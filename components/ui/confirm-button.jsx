import { useState } from 'react';
import Button from './button';
import ConfirmDialog from './confirm-dialog';

/** A red button that asks first. `question` is the dialog's `{ title, message, confirmLabel }`. */
export default function ConfirmButton({ question, onConfirm, ...button }) {
	const [isAsking, setAsking] = useState(false);
	return (
		<>
			<Button variant="danger" onPress={() => setAsking(true)} {...button} />
			<ConfirmDialog
				{...question}
				open={isAsking}
				onCancel={() => setAsking(false)}
				onConfirm={() => {
					setAsking(false);
					onConfirm();
				}}
			/>
		</>
	);
}
