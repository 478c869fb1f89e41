import { GalleryIcon } from '@solar-icons/react-native/outline/gallery';
import { useTranslation } from 'react-i18next';

import { Button } from 'UI/Components';
import { PhotoAccessBanner, useMediaPicker } from '../PhotoAccessBanner';

/** @param {{ onPick: (file: import('Services/interfaces').LocalFile) => void }} props */
export function PhotoButton({ onPick }) {
    const { t } = useTranslation();
    const { pickFiles, isDenied, isPicking } = useMediaPicker();

    async function pickPhoto() {
        const [file] = await pickFiles('image');
        if (file) {
            onPick(file);
        }
    }

    return (
        <>
            <Button
                variant='tonal'
                icon={GalleryIcon}
                label={t('profileForm.choosePhoto')}
                isLoading={isPicking}
                disabled={isDenied}
                onPress={pickPhoto}
            />
            {isDenied ? <PhotoAccessBanner /> : null}
        </>
    );
}
