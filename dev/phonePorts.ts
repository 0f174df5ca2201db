import { nativeDevice } from '@eightcount/client/src/adapters/device';
import type { Ports } from '@eightcount/client/src/ports';
import Constants from 'expo-constants';
import { Alert } from 'react-native';
import { createFakeBilling, OUTCOME_LABELS, type PaymentOutcome } from './billing.fake';
import { createFakePush } from './push.fake';

function askForOutcome(): Promise<PaymentOutcome> {
  return new Promise((resolve) => {
    const buttons = OUTCOME_LABELS.map(([outcome, text]) => ({ text, onPress: () => resolve(outcome) }));
    Alert.alert('Test card', 'No money moves.', buttons);
  });
}

// The API runs on the computer that serves the bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0];

export const ports: Ports = {
  apiUrl: `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`,
  billing: createFakeBilling(askForOutcome),
  push: createFakePush(),
  ...nativeDevice,
};
