import { phoneServices } from '@/modules/phone-services';

const POLICY_ACTIONS = [
	'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
	// Android 14 and later.
	'android.intent.action.VIEW_PERMISSION_USAGE',
];

export const policyLink = {
	/**
	 * Calls `listener` once each time Health Connect's privacy link opens the app. If the link is what
	 * launched the app, that happens during this call, so subscribe once navigation is ready.
	 */
	subscribe(listener) {
		const native = phoneServices();
		function check() {
			if (POLICY_ACTIONS.includes(native.takeIntentAction())) listener();
		}
		const subscription = native.addListener('onIntent', check);
		check();
		return () => subscription.remove();
	},
};
