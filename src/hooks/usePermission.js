import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { requestPermission } from '../store/permissions/thunks.js';

export function usePermission(name) {
  const dispatch = useDispatch();
  const status = useSelector((state) => state.permissions[name]);
  const requestAccess = useCallback(() => dispatch(requestPermission(name)), [dispatch, name]);
  return { status, isGranted: status === 'granted', requestAccess };
}
