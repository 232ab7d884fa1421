import * as kit from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';
import { createHealthKitSource } from './healthkit/source';

export const health = createHealthKitSource({ kit, openUrl: openURL });
