import { FormScreen, QueryState } from '..';
import { FormSkeleton } from '../skeletons';

/** Renders `children(data)`, a whole form screen, once `query` has data; until then its state. */
export function FormLoader({ title, query, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <FormScreen title={title}>
      <QueryState query={query} skeleton={<FormSkeleton />} />
    </FormScreen>
  );
}
