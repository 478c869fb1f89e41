import { TabHeader } from 'UI/Components';

/** The header of a home tab. It takes TabHeader's `title` and `subtitle`. */
export function HomeHeader(props) {
    return <TabHeader {...props} />;
}
