import { useCallback } from 'react';

import { useToast } from 'UI/Components';
import { getErrorMessage } from 'Utils/errors';

/** Returns a stable function that shows an ApiError or a ServiceError as a toast, for a mutation's `onError`. */
export function useErrorToast() {
    const { showToast } = useToast();
    return useCallback((error) => showToast({ message: getErrorMessage(error), tone: 'error' }), [showToast]);
}
