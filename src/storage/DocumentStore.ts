/** Text values of any size by key. AsyncStorage holds only 6 MB in all on Android. */
export interface DocumentStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
  clear(): Promise<void>;
}
