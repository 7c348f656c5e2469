import {useCallback, useEffect, useState} from 'react';
import {ServicesContext} from '../hooks/useServices';
import {createServices} from '../services';
import LoadState from './base/LoadState';

export default function ServicesProvider({libraries, children}) {
  const [{services, error}, setState] = useState({});

  const loadServices = useCallback(async () => {
    setState({});
    try {
      setState({services: await createServices(libraries)});
    } catch (loadError) {
      setState({error: loadError});
    }
  }, [libraries]);

  useEffect(() => {
    loadServices();
  }, [loadServices]);

  useEffect(() => {
    if (services) {
      const {actions, membership, appState} = services;
      actions.deleteExportedBackups();
      membership.refresh();
      const subscription = appState.addEventListener(
        'change',
        state => state === 'active' && membership.refresh(),
      );
      return () => subscription.remove();
    }
  }, [services]);

  if (!services) {
    return <LoadState error={error} reload={loadServices} />;
  }
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
