import { Redirect, useLocalSearchParams } from 'expo-router';

/** Links made by version 1.0 hold these parameters in the path, as in /reading/ID. */
const PATH_PARAMS = new Map([
	['reading', 'id'],
	['day', 'date'],
	['impact', 'tag'],
	['series-trend', 'kind'],
]);

export default function NotFoundRoute() {
	const { 'not-found': [screen, value] = [], ...params } = useLocalSearchParams();
	const name = PATH_PARAMS.get(screen);
	const href = name ? { pathname: `/${screen}`, params: { ...params, [name]: value } } : '/';
	return <Redirect href={href} />;
}
