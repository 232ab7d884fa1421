import { useEffect, useEffectEvent } from 'react';

/** Calls `leave(result)` once `write` has succeeded and a DiscardGuard has had time to stand down. */
export function useAfterSave(write, leave) {
	const onSaved = useEffectEvent(() => leave(write.data));
	useEffect(() => {
		if (write.isSuccess) onSaved();
	}, [write.isSuccess]);
}
