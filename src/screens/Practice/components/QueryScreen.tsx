import type { ComponentProps, ReactNode } from 'react';

import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';

type QueryScreenProps<Data> = ComponentProps<typeof QueryView<Data>> & {
  header: ReactNode;
};

/** The loading and error states under `header`. With data, `children` renders the whole screen. */
export function QueryScreen<Data>({
  header,
  ...viewProps
}: QueryScreenProps<Data>) {
  const { query, children } = viewProps;
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  return (
    <Screen header={header}>
      <QueryView {...viewProps} />
    </Screen>
  );
}
