import { useState } from 'react';

/**
 * Holds the version of a resource that an edit form was filled from. A refetch must not replace it,
 * or saving would overwrite another member's edit. Only the error `conflictCode` does, with the
 * newer version in its `details[detailsKey]`.
 */
export function useEditedVersion(initialResource, { conflictCode, detailsKey }) {
  const [newerResource, setNewerResource] = useState(null);
  const [originalResource] = useState(initialResource);

  function handleSaveError({ code, details }) {
    if (code === conflictCode) setNewerResource(details[detailsKey]);
  }

  return {
    resource: newerResource ?? originalResource,
    hasConflict: newerResource !== null,
    handleSaveError,
  };
}
