import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';

/**
 * Calls `loadData` whenever the screen gains focus or the function changes.
 * `data` is undefined until it resolves, and after it rejects with `error`.
 * `reload` resolves to the new `data`.
 */
export default function useLoadedData(loadData) {
  const [state, setState] = useState({});
  const latestRequestIdRef = useRef(0);

  const reload = useCallback(async () => {
    const requestId = ++latestRequestIdRef.current;
    setState(({data}) => ({data}));
    const nextState = await loadData().then(
      data => ({data}),
      error => ({error}),
    );
    if (requestId === latestRequestIdRef.current) {
      setState(nextState);
    }
    return nextState.data;
  }, [loadData]);

  useFocusEffect(
    useCallback(() => {
      reload();
    }, [reload]),
  );

  return {...state, reload};
}
