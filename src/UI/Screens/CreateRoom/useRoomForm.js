import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { HIGHEST_TIER, UNRANKED_TIER } from 'Constants/ranks';
import { useCurrentUser } from 'Queries/currentUser';
import { useCreateRoom } from 'Queries/rooms';
import { useVoiceSwitchWarning } from 'UI/Widgets';

import { buildRoomSchema } from './roomSchema';

const DEFAULT_CAPACITIES = { voice: '5', text: '50' };

export function useRoomForm() {
    const navigation = useNavigation();
    const { profile } = useCurrentUser();
    const creation = useCreateRoom();
    const voiceSwitchWarning = useVoiceSwitchWarning();
    // One id for all attempts, so that a request whose response was lost creates no second room.
    const [roomId] = useState(createUuid);
    const [blockedAction, setBlockedAction] = useState(null);

    const formik = useFormik({
        initialValues: {
            name: '',
            type: 'voice',
            topic: 'general',
            rankRange: { minTier: UNRANKED_TIER, maxTier: HIGHEST_TIER },
            region: profile.region,
            language: profile.languages[0],
            capacity: DEFAULT_CAPACITIES.voice
        },
        validationSchema: buildRoomSchema(profile.rank_tier),
        onSubmit({ name, rankRange, capacity, ...choices }) {
            creation.mutate({
                ...choices,
                id: roomId,
                name: name.trim(),
                min_tier: rankRange.minTier,
                max_tier: rankRange.maxTier,
                capacity: Number(capacity),
                leaves_voice_room: voiceSwitchWarning !== null
            });
        }
    });

    const hasName = formik.values.name.trim() !== '';
    usePreventRemove(hasName && !creation.isSuccess, ({ data }) => setBlockedAction(data.action));

    // In an effect, so that the screen no longer prevents its removal.
    useEffect(() => {
        if (creation.isSuccess) {
            navigation.replace('Room', { roomId });
        }
    }, [creation.isSuccess, navigation, roomId]);

    return {
        formik,
        creation,
        switchWarning: formik.values.type === 'voice' && !creation.isSuccess ? voiceSwitchWarning : null,
        selectType: (type) => formik.setValues({ ...formik.values, type, capacity: DEFAULT_CAPACITIES[type] }),
        discardSheetProps: {
            isOpen: blockedAction !== null,
            onClose: () => setBlockedAction(null),
            onConfirm() {
                setBlockedAction(null);
                navigation.dispatch(blockedAction);
            }
        }
    };
}
