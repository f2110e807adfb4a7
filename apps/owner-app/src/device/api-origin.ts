import Constants from 'expo-constants';

const DEMO_PORT = 3000;

// In development the demo runs on the computer that serves the bundle.
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const apiOrigin: string = process.env.EXPO_PUBLIC_API_URL || `http://${bundlerHost}:${DEMO_PORT}`;
