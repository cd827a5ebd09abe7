import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getLiveData, QueryFallback } from './QueryFallback';
import { Screen, ScrollContent } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import type { SkeletonShape } from './Skeleton';

interface QueryScreenProps<Data> extends Omit<ScreenHeaderProps, 'actions'> {
  query: UseQueryResult<Data>;
  skeleton: SkeletonShape[];
  /** Renders the whole screen, header included, once the data is available. */
  children(data: Data): ReactElement;
}

/** Shows a screen with the query's loading, offline, deleted or error state until it has data. */
export function QueryScreen<Data>({
  query,
  skeleton,
  children,
  ...headerProps
}: QueryScreenProps<Data>): ReactElement {
  const data = getLiveData(query);
  if (data !== undefined) {
    return children(data);
  }
  return (
    <Screen {...headerProps}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
    </Screen>
  );
}
