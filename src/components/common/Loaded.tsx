import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Placeholder } from './Placeholder';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

interface Query {
  data: unknown;
  error: Error | null;
  refetch(): unknown;
}

type DataOf<Queries extends readonly Query[]> = {
  [Index in keyof Queries]: Exclude<Queries[Index]['data'], undefined>;
};

interface Props<Queries extends readonly Query[]> {
  queries: Queries;
  /** Given where the children are a whole screen, so that the wait has a header too. */
  title?: string;
  children(...data: DataOf<Queries>): ReactNode;
}

/** Shows a skeleton or the error until every query has its data. */
export function Loaded<const Queries extends readonly Query[]>({ queries, title, children }: Props<Queries>) {
  const { t } = useTranslation();
  const data = queries.map((query) => query.data);
  const failed = queries.filter((query) => query.error);
  if (!data.includes(undefined)) return children(...(data as unknown as DataOf<Queries>));

  const state = failed[0] ? (
    <Placeholder
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.readFailed')}
      body={failed[0].error?.message}
    >
      <Button label={t('common.retry')} onPress={() => failed.forEach((query) => query.refetch())} />
    </Placeholder>
  ) : (
    <Skeleton />
  );
  return title ? <Screen title={title}>{state}</Screen> : state;
}

/** In place of a screen whose subject was deleted. */
export function Gone({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <Placeholder icon="trash-outline" title={t('common.gone')} />
    </Screen>
  );
}
