import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from 'Assets/theme';
import { BANNER_PRESETS } from 'Constants/profile';
import { FieldLabel } from 'UI/Components';
import { ProfileBanner } from '../ProfileBanner';
import { PresetGrid, usePresetWidth } from './PresetGrid';
import { styles } from './styles';

const PRESET_HEIGHT = 46;

/** @param {{ value: string, onChange: (banner: string) => void }} props */
export function BannerPicker({ value, onChange }) {
    const { t } = useTranslation();
    const presetStyle = { width: usePresetWidth(), height: PRESET_HEIGHT, borderRadius: radii.chip };

    return (
        <View style={styles.field}>
            <FieldLabel label={t('profileForm.banner')} hint={t(`profileForm.banners.${value}`)} />
            <PresetGrid
                label={t('profileForm.banner')}
                presets={BANNER_PRESETS}
                value={value}
                onChange={onChange}
                getLabel={(banner) => t(`profileForm.banners.${banner}`)}
                renderPreset={(banner) => <ProfileBanner banner={banner} style={presetStyle} />}
                radius={radii.chip}
            />
        </View>
    );
}
