import { useDispatch, useSelector } from 'react-redux';

import type { RootState } from './createReducer';
import type { AppDispatch } from './createStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
