import {useEffect, useSyncExternalStore} from 'react';
import {ServicesContext} from '../hooks/useServices';
import {getStartup} from '../startup';
import LoadState from './base/LoadState';
import MigrationProgress from './MigrationProgress';

export default function ServicesProvider({libraries, children}) {
  const {start, subscribe, getState} = getStartup(libraries);
  const {services, progress, error} = useSyncExternalStore(subscribe, getState);

  useEffect(start, [start]);

  if (services) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  if (progress !== undefined) {
    return <MigrationProgress fraction={progress} />;
  }
  return <LoadState error={error} reload={start} />;
}
