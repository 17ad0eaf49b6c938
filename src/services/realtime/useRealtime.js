import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectToken } from '../../redux/sessionSlice';
import { useServices } from '../ServicesContext';
import { openConnection } from './connection';

/** Keeps the cache in step with the server. Mounted once, for as long as the owner is signed in. */
export function useRealtime() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const { apiUrl, createSocket } = useServices();

  useEffect(
    () => openConnection({ apiUrl, createSocket, token, dispatch }),
    [apiUrl, createSocket, token, dispatch],
  );
}
