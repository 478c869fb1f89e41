import { useHandleAvailability } from 'Queries/ownProfile';
import { useDebouncedValue } from 'UI/Components';
import { HANDLE_SCHEMA } from './profileSchema';

/**
 * Asks the server about a well-formed handle once typing pauses.
 *
 * @returns {'checking' | 'available' | 'taken' | null} Null for a malformed or unchanged handle, and when the check
 *     fails. Saving checks again in every case.
 */
export function useHandleStatus(handle, savedHandle) {
    const debouncedHandle = useDebouncedValue(handle);
    const needsCheck = handle !== savedHandle && HANDLE_SCHEMA.isValidSync(handle);
    const query = useHandleAvailability(needsCheck && handle === debouncedHandle ? handle : null);

    if (!needsCheck || query.isError || query.isPaused) {
        return null;
    }
    if (query.isPending) {
        return 'checking';
    }
    return query.data.is_available ? 'available' : 'taken';
}
