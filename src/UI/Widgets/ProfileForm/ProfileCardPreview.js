import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from 'UI/Components';
import { PlayerRow } from '../PlayerRow';
import { styles } from './styles';

/**
 * The user's own Find Duo card, drawn from unsaved values.
 *
 * @param {{ player: Partial<import('Api/schema').components['schemas']['UserProfile']> }} props
 */
export function ProfileCardPreview({ player }) {
    const { t } = useTranslation();
    const handle = player.handle || t('profileForm.previewHandle');

    return (
        <View style={styles.preview}>
            <SectionTitle title={t('profileForm.previewTitle')} />
            <PlayerRow player={{ ...player, handle, last_active_at: Date.now() }} />
        </View>
    );
}
