import { randomUUID } from 'expo-crypto';
import { buildTimeOrderedId } from '../domain/ids';

export const createId = () => buildTimeOrderedId(Date.now(), randomUUID());
