export { randomUUID as createRandomId } from 'expo-crypto';
