import { Children, Fragment } from 'react';

import { Card, Divider } from 'UI/Primitives';

/**
 * A card of rows. Other props go to `Card`.
 *
 * @param {object} props
 * @param {boolean} [props.hasDividers] Defaults to true.
 * @param {import('react').ReactNode} props.children One row per child. Null and false are skipped.
 */
export function ListGroup({ hasDividers = true, children, ...cardProps }) {
    return (
        <Card padding={0} {...cardProps}>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={row.key}>
                    {hasDividers && index > 0 ? <Divider /> : null}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}
