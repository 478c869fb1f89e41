import { EyeIcon } from '@solar-icons/react-native/bold/eye';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from 'Queries/currentUser';
import { useSaveDuoListing } from 'Queries/players';
import { ListRow, Switch } from 'UI/Components';
import { useErrorToast } from '../ErrorToast';

/** The switch that lists the user in Find Duo, as a row of a `ListGroup`. */
export function DuoListingRow() {
    const { t } = useTranslation();
    const isListed = useCurrentUser().is_listed_in_duo_search;
    const { mutate, isPending, variables } = useSaveDuoListing({ onError: useErrorToast() });
    const title = t('duoListingRow.title');

    return (
        <ListRow
            icon={EyeIcon}
            title={title}
            subtitle={t('duoListingRow.subtitle')}
            trailing={
                <Switch
                    label={title}
                    value={isPending ? variables : isListed}
                    onValueChange={(value) => mutate(value)}
                />
            }
        />
    );
}
