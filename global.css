@tailwind base;
@tailwind components;
@tailwind utilities;

html {
	background: theme(colors.background);
}
