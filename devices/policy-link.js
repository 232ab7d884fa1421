/** Health Connect's link to the privacy policy. Only Android has one: see policy-link.android.js. */
export const policyLink = {
	subscribe: () => () => {},
};
