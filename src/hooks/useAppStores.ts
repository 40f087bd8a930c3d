import { createContext, useContext } from 'react';
import type { AppStores } from '../stores/createStores';

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) {
    throw new Error('useAppStores was called outside AppStoresContext.');
  }
  return stores;
}
