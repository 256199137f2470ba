import { createContext, useContext } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Device } from '../device/types';
import type { AppDispatch, AppStore, RootState } from './types';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppStore = useStore.withTypes<AppStore>();

export const DeviceContext = createContext<Device | null>(null);

export function useDevice() {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice needs a StoreProvider above it');
  return device;
}
