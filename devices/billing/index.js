import AsyncStorage from '@react-native-async-storage/async-storage';
import { createLocalBilling } from './local';

/** A browser has no store, so it gets the sandbox. Phones get index.native.js. */
export const billing = createLocalBilling({ storage: AsyncStorage });
