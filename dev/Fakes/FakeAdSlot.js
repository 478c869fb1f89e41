import { MouseIcon } from '@solar-icons/react-native/bold/mouse';

import { AdCard } from 'UI/Widgets';

/** @param {import('Services/interfaces').AdSlotProps} props */
export function FakeAdSlot({ onOpenPro }) {
    return (
        <AdCard
            icon={MouseIcon}
            gradient='selection'
            title='Featherlight 49 g mouse'
            sponsor='Sample sponsor'
            onOpenPro={onOpenPro}
        />
    );
}
