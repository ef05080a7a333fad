import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesProvider';

/** The local link, polled while this screen shows. Undefined until it is first known. */
export function useNetworkStatus() {
  const { network } = useServices();
  const enabled = useIsFocused();
  return useQuery({
    queryKey: ['network'],
    queryFn: () => network.status(),
    staleTime: 0,
    refetchInterval: 1000,
    enabled,
  }).data;
}
