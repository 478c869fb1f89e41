import { CloseIcon } from '@solar-icons/react-native/outline/close';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, SectionTitle } from 'UI/Components';
import { MatchCard } from 'UI/Widgets';

export function SharedMatch({ card, onRemove }) {
    const { t } = useTranslation();

    return (
        <View>
            <SectionTitle
                title={t('composer.match.title')}
                trailing={
                    <IconButton icon={CloseIcon} iconSize={20} label={t('composer.match.remove')} onPress={onRemove} />
                }
            />
            <MatchCard match={card} />
        </View>
    );
}
