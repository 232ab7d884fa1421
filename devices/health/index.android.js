import { openURL } from 'expo-linking';
import * as client from 'react-native-health-connect';
import { createHealthConnectSource } from './health-connect/source';

export const health = createHealthConnectSource({ client, openUrl: openURL });
