import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { FatalError } from '../components/common/FatalError';
import type { Services } from '../services';
import { NewerDatabaseError } from '../storage/database';
import { requiredContext } from './context';
import { openRuntime } from './runtime';
import { useSettingsStore } from './SettingsProvider';

const [ServicesContext, useServices] =
  requiredContext<Awaited<ReturnType<typeof openRuntime>>>('ServicesProvider');

export { useServices };

export function ServicesProvider({ services, children }: PropsWithChildren<{ services: Services }>) {
  const settings = useSettingsStore();
  const { data, error, refetch } = useQuery({
    queryKey: ['runtime'],
    queryFn: () => openRuntime(services, settings),
  });
  if (error)
    return (
      <FatalError
        kind={error instanceof NewerDatabaseError ? 'newer' : 'storage'}
        error={error}
        onRetry={refetch}
      />
    );
  return (
    data && (
      <ServicesContext value={data}>
        <Provider store={data.store}>{children}</Provider>
      </ServicesContext>
    )
  );
}
