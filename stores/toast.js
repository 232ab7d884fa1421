import { create } from 'zustand';

let lastId = 0;

export const useToast = create((set) => ({
	toast: null,
	clear: (shown) => set(({ toast }) => ({ toast: toast === shown ? null : toast })),
}));

/** @param {'success' | 'error'} type */
export function showToast(text, type = 'success') {
	lastId += 1;
	useToast.setState({ toast: { id: lastId, text, type } });
}
