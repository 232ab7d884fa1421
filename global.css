@tailwind base;
@tailwind components;
@tailwind utilities;

html {
	background: theme(colors.background);
}

/* As on a phone, an icon keeps its size beside long text. */
svg {
	flex-shrink: 0;
}

/* As on a phone, a double tap does not select a control's label. */
:is([role='button'], [role='radio'], [role='checkbox'], [role='tab']) {
	-webkit-user-select: none;
	user-select: none;
}
