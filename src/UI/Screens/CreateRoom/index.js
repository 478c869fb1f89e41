import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { REGIONS } from 'Constants/profile';
import { MAX_ROOM_CAPACITIES, MAX_ROOM_NAME_LENGTH, ROOM_TOPICS, ROOM_TYPES } from 'Constants/rooms';
import { useIsOnline } from 'Queries/connectivity';
import {
    Button,
    ChipGroup,
    ConfirmSheet,
    FieldError,
    FieldLabel,
    FormScrollView,
    Screen,
    ScreenHeader,
    SegmentedControl,
    StatusBanner,
    TextField
} from 'UI/Components';
import { Text } from 'UI/Primitives';
import { LanguagePicker, OfflineBanner, RankRangeSlider, ROOM_TYPE_ICONS } from 'UI/Widgets';
import { getErrorMessage } from 'Utils/errors';

import { CapacityField } from './CapacityField';
import { styles } from './styles';
import { useRoomForm } from './useRoomForm';

const REGION_OPTIONS = REGIONS.map((region) => ({ value: region, label: region }));

/** Labels a `picker`. Other props go to the picker. */
function ChoiceField({ picker: Picker, ...pickerProps }) {
    return (
        <View style={styles.field}>
            <FieldLabel label={pickerProps.label} />
            <Picker {...pickerProps} />
        </View>
    );
}

export function CreateRoomScreen() {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { formik, creation, switchWarning, selectType, discardSheetProps } = useRoomForm();
    const { values, errors } = formik;
    const bindField = (name) => ({ value: values[name], onChange: (value) => formik.setFieldValue(name, value) });
    // A field's own error may be scrolled out of view.
    const hasInvalidField = formik.submitCount > 0 && !formik.isValid;

    const footer = (
        <>
            {switchWarning ? <StatusBanner title={switchWarning} /> : null}
            <FieldError
                message={
                    hasInvalidField ? t('createRoom.invalid') : creation.isError && getErrorMessage(creation.error)
                }
            />
            <Button
                label={t('rooms.createRoom')}
                isLoading={creation.isPending}
                disabled={!isOnline}
                onPress={formik.submitForm}
            />
        </>
    );

    return (
        <Screen>
            <ScreenHeader title={t('rooms.createRoom')} backButton='close' />
            <OfflineBanner message={t('createRoom.offline')} />
            <FormScrollView footer={footer}>
                <TextField
                    label={t('createRoom.name')}
                    placeholder={t('createRoom.namePlaceholder')}
                    characterLimit={MAX_ROOM_NAME_LENGTH}
                    returnKeyType='done'
                    value={values.name}
                    onChangeText={formik.handleChange('name')}
                    error={(formik.submitCount > 0 || values.name.trim() !== '') && errors.name}
                />
                <ChoiceField
                    picker={SegmentedControl}
                    label={t('createRoom.type')}
                    options={ROOM_TYPES.map((type) => ({
                        value: type,
                        label: t(`rooms.types.${type}`),
                        icon: ROOM_TYPE_ICONS[type].icon
                    }))}
                    value={values.type}
                    onChange={selectType}
                />
                <CapacityField
                    max={MAX_ROOM_CAPACITIES[values.type]}
                    error={errors.capacity}
                    {...bindField('capacity')}
                />
                <ChoiceField
                    picker={ChipGroup}
                    label={t('createRoom.topic')}
                    options={ROOM_TOPICS.map((topic) => ({ value: topic, label: t(`rooms.topics.${topic}`) }))}
                    {...bindField('topic')}
                />
                <View>
                    <RankRangeSlider {...values.rankRange} onChange={bindField('rankRange').onChange} />
                    <FieldError message={errors.rankRange} />
                </View>
                <ChoiceField
                    picker={ChipGroup}
                    label={t('rooms.filters.region')}
                    options={REGION_OPTIONS}
                    {...bindField('region')}
                />
                <ChoiceField picker={LanguagePicker} label={t('rooms.filters.language')} {...bindField('language')} />
                <Text variant='small' color='textSecondary'>
                    {t('createRoom.hostNote')}
                </Text>
            </FormScrollView>
            <ConfirmSheet
                isDestructive
                title={t('createRoom.discard.title')}
                message={t('createRoom.discard.message')}
                confirmLabel={t('createRoom.discard.confirm')}
                cancelLabel={t('createRoom.discard.cancel')}
                {...discardSheetProps}
            />
        </Screen>
    );
}
