import type {Settings} from '@domain/settings';
import type {RootState} from '@store/createAppStore';
import {useSelector} from 'react-redux';

export function useSettings(): Settings {
  return useSelector((state: RootState) => state.settings);
}
