import { useState } from 'react';
import Button from '@/components/ui/button';
import QueryView from '@/components/ui/query-view';
import Sheet from '@/components/ui/sheet';
import { useLogDay } from '@/hooks/useContextLog';
import { useToday } from '@/stores/today';
import LogForm from './LogForm';

function LogDay({ date, carried, onOpenDay }) {
	const day = useLogDay(date);
	const today = useToday();
	if (day.data) return <LogForm {...day.data} carried={carried} onOpenDay={onOpenDay} />;
	return (
		<Sheet title="Log context">
			<QueryView query={day} />
			{day.error && date !== today ? (
				<Button label="Log today" variant="link" onPress={() => onOpenDay({ date: today })} />
			) : null}
		</Sheet>
	);
}

/** The log of one day. Each day gets a form of its own, filled from what is stored for it. */
export default function LogSheet({ initialDate }) {
	const today = useToday();
	const [shown, setShown] = useState({ date: initialDate || today });
	return <LogDay key={shown.date} {...shown} onOpenDay={setShown} />;
}
