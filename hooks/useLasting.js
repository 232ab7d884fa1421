import { useEffect, useState } from 'react';

/** Whether `flag` is set and has been for `delayMs`. */
export function useLasting(flag, delayMs) {
	const [hasLasted, setLasted] = useState(false);
	useEffect(() => {
		if (!flag) return;
		const timer = setTimeout(() => setLasted(true), delayMs);
		return () => {
			clearTimeout(timer);
			setLasted(false);
		};
	}, [flag, delayMs]);
	return flag && hasLasted;
}
