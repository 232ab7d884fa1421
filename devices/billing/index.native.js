import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { phoneServices } from '@/modules/phone-services';
import { createStoreBilling } from './store';

const STORE = Platform.select({
	ios: { storeName: 'the App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' },
	android: {
		storeName: 'Google Play',
		manageUrl: 'https://play.google.com/store/account/subscriptions',
	},
});

// `__DEV__` is false in a release bundle, so the bundler drops the `require` and the file behind it.
export const billing =
	__DEV__ && process.env.EXPO_PUBLIC_BILLING !== 'store'
		? require('./local').createLocalBilling({ storage: AsyncStorage })
		: createStoreBilling(phoneServices, STORE);
