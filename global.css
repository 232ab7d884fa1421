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
