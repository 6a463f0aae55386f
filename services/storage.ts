import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  /** Every key that starts with the prefix, with its text. */
  readAll(prefix: string): Promise<[key: string, text: string][]>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export const deviceStorage: KeyValueStorage = {
  async readAll(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return (await AsyncStorage.multiGet(keys)).map(([key, text]) => [key, text ?? '']);
  },
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
};
